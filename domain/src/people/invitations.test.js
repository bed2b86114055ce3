import fc from "fast-check";
import {
  formatInvitationCode,
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  isInvitationExpired,
  normalizeInvitationCode,
} from "./invitations.js";

test.each([
  ["lower case and spaces", " 7k4m 2qxd 9h10 "],
  ["letters for digits", "7K4M-2QXD-9HlO"],
  ["typographic dashes", "7K4M–2QXD–9H10"],
  ["a whole message", "Join Northgate with the code 7K4M-2QXD-9H10. It works once."],
])("a code is read from %s", (_description, text) => {
  expect(normalizeInvitationCode(text)).toBe("7K4M2QXD9H10");
});

test("every formatted code is read back", () => {
  const codes = fc.string({
    unit: fc.constantFrom(...INVITATION_CODE_ALPHABET),
    minLength: INVITATION_CODE_LENGTH,
    maxLength: INVITATION_CODE_LENGTH,
  });

  fc.assert(
    fc.property(codes, (code) => normalizeInvitationCode(formatInvitationCode(code)) === code),
    { seed: 1 },
  );
});

test("a guest's invitation expires with the access that it offers", () => {
  const invitation = {
    expires_at: "2027-01-17T09:00:00.000Z",
    access_ends_at: "2027-01-12T00:00:00.000Z",
  };

  expect(isInvitationExpired(invitation, "2027-01-13T09:00:00.000Z")).toBe(true);
});
