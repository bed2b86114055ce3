export const sitesQuery = { name: "sites", collection: "sites", isIncremental: true };

/** One row or none. */
export const siteQuery = { name: "site", collection: "sites", parameters: ["id"] };

export const siteBuildingsQuery = {
  name: "siteBuildings",
  collection: "buildings",
  isIncremental: true,
  parameters: ["site_id"],
};

export const siteFloorsQuery = {
  name: "siteFloors",
  collection: "floors",
  isIncremental: true,
  parameters: ["site_id"],
};

export const siteDrawingsQuery = {
  name: "siteDrawings",
  collection: "drawings",
  isIncremental: true,
  parameters: ["site_id"],
};

/** One row a site, or for an operative one row a granted drawing. */
export const companySummariesQuery = {
  name: "companySummaries",
  collection: "pinSummaries",
  isIncremental: true,
  getFilters: (membership) => [
    ["level", "==", membership.role === "operative" ? "drawing" : "site"],
  ],
};

export const siteSummariesQuery = {
  name: "siteSummaries",
  collection: "pinSummaries",
  isIncremental: true,
  parameters: ["site_id"],
  getFilters: () => [["level", "==", "drawing"]],
};
