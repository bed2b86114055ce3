import {
  assertPermitted,
  canReadSite,
  idSchema,
  isCompanyAdmin,
  memberAccessSchema,
} from "@threadmark/domain";
import { partition } from "es-toolkit";
import { z } from "zod";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import {
  assertNotLastCompanyAdmin,
  deleteMembership,
  listMemberGrants,
  readMember,
} from "./memberRecords.js";
import { resolveMemberAccess } from "./resolveMemberAccess.js";

export const updateMember = {
  schema: memberAccessSchema.extend({ user_id: idSchema }),
  async run(context, input) {
    assertPermitted(isCompanyAdmin(context.membership), "change a member's access");
    const member = await readMember(context, input.user_id);
    const access = await resolveMemberAccess(context, input, member);
    if (!isCompanyAdmin(access)) await assertNotLastCompanyAdmin(context, member);

    // Rules trust `drawing_ids` without looking at `site_ids`, so a grant ends with its site.
    const [keptGrants, endedGrants] = partition(
      await listMemberGrants(context, member),
      (grant) => access.role === "operative" && canReadSite(access, grant),
    );
    for (const grant of endedGrants) context.store.delete("drawingAccess", grant.id);
    const keptIds = new Set(keptGrants.map((grant) => grant.drawing_id));
    const drawing_ids = member.drawing_ids.filter((drawingId) => keptIds.has(drawingId));

    updateAuditedDocument(context, {
      action: "member.updated",
      collection: "memberships",
      document: member,
      label: member.display_name,
      changes: drawing_ids.length < member.drawing_ids.length ? { ...access, drawing_ids } : access,
    });
  },
};

export const removeMember = {
  schema: z.object({ user_id: idSchema }),
  async run(context, { user_id }) {
    assertPermitted(isCompanyAdmin(context.membership), "remove a member");
    await deleteMembership(context, await readMember(context, user_id));
  },
};
