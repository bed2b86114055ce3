import * as api from "@threadmark/api";
import { getMembershipId, ROLES, TEMPLATE_LIMITS } from "@threadmark/domain";
import { range } from "es-toolkit";

// More than one `in` condition holds, so that the plans include a full one.
const SCOPE_SIZE = 31;
const SAMPLE_INSTANT = "2027-01-08T00:00:00.000Z";

/** The definitions that run as queries. One with an `id` parameter is read as a single document. */
export const QUERY_DEFINITIONS = Object.values(api).filter(
  (value) => value.collection && !value.parameters?.includes("id"),
);

/** A member of each role, with many sites and drawings. */
export const SAMPLE_MEMBERS = ROLES.map((role) => ({
  id: getMembershipId("company", role),
  company_id: "company",
  user_id: role,
  role,
  permissions: {
    site_ids: range(SCOPE_SIZE).map((index) => `site-${index}`),
    can_view_docs: true,
    can_edit_pins: true,
  },
  drawing_ids: range(SCOPE_SIZE).map((index) => `drawing-${index}`),
  access_ends_at: null,
}));

/** Has a value for any parameter: an id that the member may read, or else an instant. */
function createSampleParams(userId) {
  const ids = {
    site_id: "site-0",
    drawing_id: "drawing-0",
    pin_ids: range(api.MAX_PIN_IDS_PER_QUERY).map((index) => `pin-${index}`),
    code_keys: range(TEMPLATE_LIMITS.rate_link_count).map((index) => `RATE-${index}`),
    user_id: userId,
    assignee_id: userId,
  };
  return new Proxy(ids, { get: (_ids, field) => ids[field] ?? SAMPLE_INSTANT });
}

/**
 * Every `{ membership, plan, isDelta }` that `query` can give: for each role, about the member and
 * about a colleague, at the first read and after a cursor.
 */
export function listClientPlans(query) {
  const deltaFlags = query.isIncremental ? [false, true] : [false];
  const isAboutUser = query.parameters?.some((field) => ["user_id", "assignee_id"].includes(field));
  return SAMPLE_MEMBERS.flatMap((membership) => {
    const userIds = isAboutUser ? [membership.user_id, "colleague"] : [membership.user_id];
    return userIds.flatMap((userId) =>
      deltaFlags.flatMap((isDelta) =>
        api
          .planQueries({ query, params: createSampleParams(userId), membership }, { isDelta })
          .map((plan) => ({ membership, plan, isDelta })),
      ),
    );
  });
}
