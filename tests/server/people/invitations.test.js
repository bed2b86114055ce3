import { getMembershipId } from "@threadmark/domain";
import { randomUUID } from "node:crypto";
import { getInstantInDays } from "../../support/documentBuilders.js";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

const WRONG_CODE = "0000-0000-0000";

let scenario;
let invitee;

beforeEach(async () => {
  scenario = await createScenario();
  invitee = { user_id: randomUUID(), email: `${randomUUID()}@threadmark.example` };
});

function invite(overrides) {
  return runCommandAs(scenario.admin, "createInvitation", {
    email: invitee.email,
    role: "operative",
    site_ids: [scenario.site.id],
    can_view_docs: false,
    can_edit_pins: true,
    last_access_date: null,
    ...overrides,
  });
}

function accept({ code }, options, user = invitee) {
  return runCommandAs(user, "acceptInvitation", { code, display_name: "Ada Byrne" }, options);
}

function readMembership(user = invitee) {
  return readDocument("memberships", getMembershipId(scenario.company.id, user.user_id));
}

test("accepting gives the invited role, sites and permissions", async () => {
  await accept(await invite());

  expect(await readMembership()).toMatchObject({
    display_name: "Ada Byrne",
    role: "operative",
    permissions: { site_ids: [scenario.site.id], can_view_docs: false, can_edit_pins: true },
    drawing_ids: [],
  });
});

test("a signed-out caller previews the company and role", async () => {
  const { code } = await invite();

  expect(await runCommandAs(null, "previewInvitation", { code })).toEqual({
    company_name: "Northgate Fire Services",
    email: invitee.email,
    role: "operative",
    invited_by_name: "Priya Shah",
    has_account: false,
    has_name: false,
  });
});

test("a user of another company joins under their existing name", async () => {
  const { admin: user } = await createScenario();

  await accept(await invite({ email: user.email.toUpperCase() }), {}, user);

  expect(await readMembership(user)).toMatchObject({ display_name: "Priya Shah" });
});

test("a guest's access ends at midnight after the last date, in the company's time zone", async () => {
  await accept(await invite({ role: "guest", last_access_date: "2099-07-01" }));

  expect(await readMembership()).toMatchObject({ access_ends_at: "2099-07-01T23:00:00.000Z" });
});

test("the invitation does not hold its code", async () => {
  const { code, invitation_id } = await invite();

  const storedText = JSON.stringify(await readDocument("invitations", invitation_id));

  expect(storedText.replaceAll("-", "")).not.toContain(code.replaceAll("-", ""));
});

test("a retried acceptance succeeds and adds the member once", async () => {
  const invitation = await invite();

  await accept(invitation);
  await accept(invitation);

  const filter = { company_id: scenario.company.id, action: "member.added" };
  expect(await listDocuments("auditEvents", filter)).toHaveLength(1);
});

test("a removed member cannot rejoin with the same code", async () => {
  const invitation = await invite();
  await accept(invitation);

  await runCommandAs(scenario.admin, "removeMember", { user_id: invitee.user_id });

  await expect(accept(invitation)).rejects.toMatchObject({ code: "invitation_used" });
});

test("a code works only for the invited e-mail", async () => {
  const invitation = await invite({ email: "someone.else@threadmark.example" });

  await expect(accept(invitation)).rejects.toMatchObject({ code: "invitation_email_mismatch" });
});

test("a code expires after 7 days", async () => {
  const result = accept(await invite(), { now: getInstantInDays(7.01) });

  await expect(result).rejects.toMatchObject({ code: "invitation_expired" });
});

test.each(["revokeInvitation", "reissueInvitation"])("%s ends the earlier code", async (name) => {
  const invitation = await invite();

  await runCommandAs(scenario.admin, name, invitation);

  await expect(accept(invitation)).rejects.toMatchObject({ code: "invitation_revoked" });
});

test("a reissued code works after the first has expired", async () => {
  const options = { now: getInstantInDays(10) };
  const reissued = await runCommandAs(scenario.admin, "reissueInvitation", await invite(), options);

  await accept(reissued, options);

  expect(await readMembership()).toMatchObject({ role: "operative" });
});

test("nobody joins a lapsed company", async () => {
  const invitation = await invite();

  await writeDocument("companies", { id: scenario.company.id, subscription_status: "lapsed" });

  await expect(accept(invitation)).rejects.toMatchObject({ code: "subscription_lapsed" });
});

test("a member cannot be invited", async () => {
  const result = invite({ email: scenario.admin.email });

  await expect(result).rejects.toMatchObject({ code: "already_member" });
});

test("an invitation cannot name another company's site", async () => {
  const { site } = await createScenario();

  await expect(invite({ site_ids: [site.id] })).rejects.toMatchObject({ code: "not_found" });
});

test("a guest's last date cannot be in the past", async () => {
  const result = invite({ role: "guest", last_access_date: "2020-01-01" });

  await expect(result).rejects.toMatchObject({ code: "access_end_passed" });
});

describe("after 10 wrong codes", () => {
  let invitation;

  beforeEach(async () => {
    invitation = await invite();
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
      await Promise.allSettled([accept({ code: WRONG_CODE })]);
    }
  });

  test("the right code is refused too", async () => {
    await expect(accept(invitation)).rejects.toMatchObject({ code: "too_many_attempts" });
  });

  test("the right code works 15 minutes later", async () => {
    const result = await accept(invitation, { now: getInstantInDays(15 / (24 * 60)) });

    expect(result).toEqual({ company_id: scenario.company.id });
  });
});
