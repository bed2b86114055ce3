import { AppError } from "../errors/AppError.js";

export const INVITATION_LIFETIME_DAYS = 7;
export const INVITATION_CODE_LENGTH = 12;

/** Crockford's base 32, which has no I, L, O or U to misread. Twelve characters are 60 bits. */
export const INVITATION_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

const FORMATTED_CODE_PATTERN = /\b[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}\b/;

/** The bare code in `text`, which may be typed loosely or be the whole shared message. */
export function normalizeInvitationCode(text) {
  return (text.match(FORMATTED_CODE_PATTERN)?.[0] ?? text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

/** "7K4M-2QXD-9HTB". */
export function formatInvitationCode(code) {
  return code.match(/.{1,4}/g).join("-");
}

export function isInvitationExpired(invitation, now) {
  return [invitation.expires_at, invitation.access_ends_at].some((end) => end && end <= now);
}

export function assertInvitationPending(invitation) {
  if (invitation.state === "pending") return;
  const code = invitation.state === "accepted" ? "invitation_used" : "invitation_revoked";
  throw new AppError(code, `Invitation "${invitation.id}" has state "${invitation.state}"`);
}
