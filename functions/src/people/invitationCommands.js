import {
  assertInvitationPending,
  assertPermitted,
  getAccessValues,
  idSchema,
  invitationSchema,
  isCompanyAdmin,
} from "@threadmark/domain";
import { z } from "zod";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";
import { closeInvitation, issueInvitation } from "./invitationRecords.js";
import { resolveMemberAccess } from "./resolveMemberAccess.js";

const invitationIdSchema = z.object({ invitation_id: idSchema });

async function readPendingInvitation(context, invitationId) {
  assertPermitted(isCompanyAdmin(context.membership), "manage invitations");
  const invitation = await readCompanyDocument(context, "invitations", invitationId);
  assertInvitationPending(invitation);
  return invitation;
}

export const createInvitation = {
  schema: invitationSchema,
  async run(context, input) {
    assertPermitted(isCompanyAdmin(context.membership), "invite people");
    return issueInvitation(context, input.email, await resolveMemberAccess(context, input));
  },
};

export const reissueInvitation = {
  schema: invitationIdSchema,
  async run(context, { invitation_id }) {
    const invitation = await readPendingInvitation(context, invitation_id);
    const values = getAccessValues(invitation, context.company.time_zone);
    return issueInvitation(context, invitation.email, await resolveMemberAccess(context, values));
  },
};

export const revokeInvitation = {
  schema: invitationIdSchema,
  async run(context, { invitation_id }) {
    const invitation = await readPendingInvitation(context, invitation_id);
    closeInvitation(context, invitation, { state: "revoked" });
  },
};
