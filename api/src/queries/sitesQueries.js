export const sitesQuery = {
  name: "sites",
  collection: "sites",
  isIncremental: true,
  indexedFields: ["id"],
};

// Each of these four has one row or none.
export const siteQuery = { name: "site", collection: "sites", parameters: ["id"] };
export const buildingQuery = { name: "building", collection: "buildings", parameters: ["id"] };
export const floorQuery = { name: "floor", collection: "floors", parameters: ["id"] };
export const drawingQuery = { name: "drawing", collection: "drawings", parameters: ["id"] };

export const siteBuildingsQuery = {
  name: "siteBuildings",
  collection: "buildings",
  isIncremental: true,
  parameters: ["site_id"],
  indexedFields: ["id"],
};

export const siteFloorsQuery = {
  name: "siteFloors",
  collection: "floors",
  isIncremental: true,
  parameters: ["site_id"],
  indexedFields: ["id"],
};

export const siteDrawingsQuery = {
  name: "siteDrawings",
  collection: "drawings",
  isIncremental: true,
  parameters: ["site_id"],
  indexedFields: ["id", "floor_id", "building_id"],
};

export const floorDrawingsQuery = {
  name: "floorDrawings",
  collection: "drawings",
  parameters: ["site_id", "floor_id"],
};

/** Enough of a building's drawings in use to tell whether it has more than one. */
export const buildingFirstDrawingsQuery = {
  name: "buildingFirstDrawings",
  collection: "drawings",
  parameters: ["site_id", "building_id"],
  getFilters: () => [
    ["archived", "==", false],
    ["has_archived_parent", "==", false],
  ],
  limit: 2,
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
