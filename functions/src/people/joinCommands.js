import {
  AppError,
  assertInvitationPending,
  getMembershipId,
  invitationCodeSchema,
  isInvitationExpired,
  isSubscriptionActive,
  nameSchema,
} from "@threadmark/domain";
import { pick } from "es-toolkit";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { runTransaction } from "../platform/documentStore.js";
import { findAuthUserId } from "./authUsers.js";
import { findInvitationId } from "./findInvitationId.js";
import { closeInvitation } from "./invitationRecords.js";
import { ACCESS_FIELDS } from "./memberRecords.js";

/** The company that `invitation` joins. Throws unless `caller` could accept it now. */
async function readInvitingCompany({ store, caller, now }, invitation) {
  assertInvitationPending(invitation);
  if (isInvitationExpired(invitation, now)) {
    throw new AppError("invitation_expired", `Invitation "${invitation.id}" has expired`);
  }
  if (caller.userId && caller.email?.toLowerCase() !== invitation.email) {
    throw new AppError("invitation_email_mismatch", "The caller's e-mail is not the invited one", {
      email: invitation.email,
    });
  }
  const company = await store.get("companies", invitation.company_id);
  if (!isSubscriptionActive(company)) {
    throw new AppError("subscription_lapsed", `Company "${company.id}" has a lapsed subscription`);
  }
  return company;
}

async function createMembership(context, invitation, displayName) {
  const { store, caller } = context;
  const company = await readInvitingCompany(context, invitation);
  const user = await store.get("users", caller.userId);
  const profile = { email: invitation.email, display_name: user?.display_name || displayName };
  const access = pick(invitation, ACCESS_FIELDS);
  const membership = {
    id: getMembershipId(company.id, caller.userId),
    company_id: company.id,
    user_id: caller.userId,
    ...profile,
    ...access,
    drawing_ids: [],
  };
  store.set("users", caller.userId, { preferences: {}, ...user, ...profile });
  store.create("memberships", membership.id, membership);

  const actor = { id: caller.userId, name: profile.display_name };
  const auditContext = { ...context, company, actor };
  closeInvitation(auditContext, invitation, { state: "accepted", accepted_by: caller.userId });
  writeAuditEvent(auditContext, {
    action: "member.added",
    collection: "memberships",
    document: membership,
    label: profile.display_name,
    after: access,
  });
}

/** What a code offers, before its holder signs in or creates an account. */
export const previewInvitation = {
  schema: invitationCodeSchema,
  audience: "public",
  isTransactional: false,
  async run(context, { code }) {
    const { store, caller } = context;
    const invitation = await store.get("invitations", await findInvitationId(context, code));
    const company = await readInvitingCompany(context, invitation);
    const userId = caller.userId ?? (await findAuthUserId(invitation.email));
    const user = userId && (await store.get("users", userId));
    return {
      ...pick(invitation, ["email", "role", "invited_by_name"]),
      company_name: company.name,
      has_account: Boolean(userId),
      has_name: Boolean(user?.display_name),
    };
  },
};

/** `display_name` is used only for an account that has no name yet. */
export const acceptInvitation = {
  schema: invitationCodeSchema.extend({ display_name: nameSchema.optional() }),
  audience: "user",
  isTransactional: false,
  async run(context, { code, display_name }) {
    const { userId } = context.caller;
    const invitationId = await findInvitationId(context, code);
    return runTransaction(async (store) => {
      const invitation = await store.get("invitations", invitationId);
      const { company_id, email } = invitation;
      const membership = await store.get("memberships", getMembershipId(company_id, userId));
      if (!membership) {
        await createMembership({ ...context, store }, invitation, display_name ?? email);
      } else if (invitation.accepted_by !== userId) {
        throw new AppError("already_member", `User "${userId}" already has a membership`, {
          email: membership.email,
        });
      }
      return { company_id };
    });
  },
};
