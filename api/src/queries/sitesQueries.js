export const sitesQuery = { name: "sites", collection: "sites" };

export const siteBuildingsQuery = {
  name: "siteBuildings",
  collection: "buildings",
  parameters: ["site_id"],
};

export const siteFloorsQuery = {
  name: "siteFloors",
  collection: "floors",
  parameters: ["site_id"],
};

export const siteDrawingsQuery = {
  name: "siteDrawings",
  collection: "drawings",
  parameters: ["site_id"],
};

/** One row a site, or for an operative one row a granted drawing. */
export const companySummariesQuery = {
  name: "companySummaries",
  collection: "pinSummaries",
  getFilters: (membership) => [
    ["level", "==", membership.role === "operative" ? "drawing" : "site"],
  ],
};

export const siteSummariesQuery = {
  name: "siteSummaries",
  collection: "pinSummaries",
  parameters: ["site_id"],
  getFilters: () => [["level", "==", "drawing"]],
};
