import { AppError, getMembershipId, isCompanyAdmin } from "@threadmark/domain";
import { pick } from "es-toolkit";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";

export const ACCESS_FIELDS = ["role", "permissions", "access_ends_at"];

export function readMember(context, userId) {
  return readCompanyDocument(context, "memberships", getMembershipId(context.company.id, userId));
}

export function listMemberGrants({ store }, member) {
  return store.list("drawingAccess", pick(member, ["company_id", "user_id"]));
}

export async function assertNotLastCompanyAdmin({ store, company }, member) {
  if (!isCompanyAdmin(member)) return;
  const admins = await store.list("memberships", { company_id: company.id, role: "company_admin" });
  if (admins.length === 1) {
    throw new AppError("last_company_admin", `"${member.id}" is the only company admin`, {
      company_name: company.name,
    });
  }
}

/** Ends `member`'s access. Their records each hold their name already. */
export async function deleteMembership(context, member) {
  await assertNotLastCompanyAdmin(context, member);
  const grants = await listMemberGrants(context, member);
  for (const grant of grants) context.store.delete("drawingAccess", grant.id);
  context.store.delete("memberships", member.id);
  writeAuditEvent(context, {
    action: "member.removed",
    collection: "memberships",
    document: member,
    label: member.display_name,
    before: pick(member, ACCESS_FIELDS),
  });
}
