import { pick } from "es-toolkit";

const SCOPE_FIELDS = ["company_id", "site_id", "building_id", "floor_id", "drawing_id"];

/** The ids that a document on or under a drawing copies from its parent. */
export function getScope(parent) {
  return pick(parent, SCOPE_FIELDS);
}

export function getMembershipId(companyId, userId) {
  return `${companyId}_${userId}`;
}
