import {
  AppError,
  calculateHash,
  DAY_MS,
  formatInvitationCode,
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_DAYS,
} from "@threadmark/domain";
import { randomInt } from "node:crypto";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";

function createInvitationCode() {
  const pickCharacter = () => INVITATION_CODE_ALPHABET[randomInt(INVITATION_CODE_ALPHABET.length)];
  return Array.from({ length: INVITATION_CODE_LENGTH }, pickCharacter).join("");
}

/** Moves a pending invitation to `changes.state`, which is "accepted" or "revoked". */
export function closeInvitation(context, invitation, changes) {
  updateAuditedDocument(context, {
    action: `invitation.${changes.state}`,
    collection: "invitations",
    document: invitation,
    label: invitation.email,
    changes,
  });
}

/**
 * Invites `email` with `access`, and revokes any earlier invitation to it. The invitation keeps
 * only a hash of the returned `code`.
 */
export async function issueInvitation(context, email, access) {
  const { store, company, actor, now } = context;
  const [members, pendingInvitations] = await Promise.all([
    store.list("memberships", { company_id: company.id, email }),
    store.list("invitations", { company_id: company.id, email, state: "pending" }),
  ]);
  if (members.length > 0) {
    throw new AppError("already_member", `"${email}" already has a membership`, { email });
  }
  for (const pending of pendingInvitations) closeInvitation(context, pending, { state: "revoked" });

  const code = createInvitationCode();
  const invitation = {
    id: store.createId(),
    company_id: company.id,
    email,
    ...access,
    code_hash: calculateHash(code),
    state: "pending",
    expires_at: new Date(Date.parse(now) + INVITATION_LIFETIME_DAYS * DAY_MS).toISOString(),
    invited_by_name: actor.name,
    accepted_by: null,
  };
  store.create("invitations", invitation.id, invitation);
  writeAuditEvent(context, {
    action: "invitation.created",
    collection: "invitations",
    document: invitation,
    label: email,
    after: access,
  });
  return {
    invitation_id: invitation.id,
    email,
    role: access.role,
    code: formatInvitationCode(code),
    expires_at: invitation.expires_at,
  };
}
