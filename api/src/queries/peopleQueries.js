import { isCompanyAdmin } from "@threadmark/domain";

export const membersQuery = { name: "members", collection: "memberships" };

/** One row or none. */
export const memberQuery = { name: "member", collection: "memberships", parameters: ["user_id"] };

export const pendingInvitationsQuery = {
  name: "pendingInvitations",
  collection: "invitations",
  getFilters: () => [["state", "==", "pending"]],
};

export const drawingGrantsQuery = {
  name: "drawingGrants",
  collection: "drawingAccess",
  parameters: ["site_id", "drawing_id"],
};

export const memberGrantsQuery = {
  name: "memberGrants",
  collection: "drawingAccess",
  parameters: ["site_id", "user_id"],
};

/** Enough rows to tell whether the member has exactly one site. */
export const firstSitesQuery = {
  name: "firstSites",
  collection: "sites",
  getFilters: () => [["archived", "==", false]],
  limit: 2,
};

/** A company admin may grant to any operative, and a site admin only to those of `params.site_id`. */
export const grantableOperativesQuery = {
  name: "grantableOperatives",
  collection: "memberships",
  getFilters: (membership, params) => [
    ["role", "==", "operative"],
    ...(isCompanyAdmin(membership)
      ? []
      : [["permissions.site_ids", "array-contains", params.site_id]]),
  ],
};
