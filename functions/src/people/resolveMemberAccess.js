import { AppError, buildMemberAccess, isMembershipCurrent } from "@threadmark/domain";
import { difference } from "es-toolkit";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";

/** The access to store for `input`, after checking whatever differs from `currentMember`'s. */
export async function resolveMemberAccess(context, input, currentMember = null) {
  const access = buildMemberAccess(input, context.company.time_zone);
  const hasNewEnd = access.access_ends_at !== currentMember?.access_ends_at;
  if (hasNewEnd && !isMembershipCurrent(access, context.now)) {
    throw new AppError(
      "access_end_passed",
      `last_access_date ${input.last_access_date} has passed`,
    );
  }
  const addedSiteIds = difference(
    access.permissions.site_ids,
    currentMember?.permissions.site_ids ?? [],
  );
  await Promise.all(addedSiteIds.map((siteId) => readCompanyDocument(context, "sites", siteId)));
  return access;
}
