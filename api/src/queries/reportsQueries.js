const BUILDING_PARAMETERS = ["site_id", "building_id"];

/** A report reads building by building: in parallel, and only those that its filters leave in. */
function defineBuildingQuery(name, collection, filters = []) {
  return { name, collection, parameters: BUILDING_PARAMETERS, getFilters: () => filters };
}

/** Documents whose `field` is from `params.start_at` up to, and not including, `params.end_at`. */
function definePeriodQuery(name, collection, field, parameters) {
  return {
    name,
    collection,
    parameters,
    getFilters: (_membership, { start_at, end_at }) => [
      [field, ">=", start_at],
      [field, "<", end_at],
    ],
    order: [field, "desc"],
  };
}

/** Four conditions for each of this many ids stay within Firestore's 100 filters a query. */
export const MAX_PIN_IDS_PER_QUERY = 24;

/** The documents of `params.pin_ids`, which are on one drawing. */
function definePinGroupQuery(name, collection) {
  return {
    name,
    collection,
    parameters: ["site_id", "drawing_id"],
    getFilters: (_membership, { pin_ids }) => [["pin_id", "in", pin_ids]],
  };
}

export const pinGroupHistoriesQuery = definePinGroupQuery("pinGroupHistories", "histories");
export const pinGroupMediaQuery = definePinGroupQuery("pinGroupMedia", "media");

export const reportSummariesQuery = {
  name: "reportSummaries",
  collection: "pinSummaries",
  getFilters: () => [["level", "==", "drawing"]],
};

export const reportBuildingsQuery = { name: "reportBuildings", collection: "buildings" };
export const reportFloorsQuery = { name: "reportFloors", collection: "floors" };
export const reportDrawingsQuery = { name: "reportDrawings", collection: "drawings" };

/** A null `site_id` gives the company-wide documents. */
export const reportDocumentsQuery = {
  name: "reportDocuments",
  collection: "documents",
  parameters: ["site_id"],
};

export const reportOpenTasksQuery = {
  name: "reportOpenTasks",
  collection: "tasks",
  getFilters: () => [["state", "==", "open"]],
};

export const buildingPinsQuery = defineBuildingQuery("buildingPins", "pins");
export const buildingHistoriesQuery = defineBuildingQuery("buildingHistories", "histories");
export const buildingMediaQuery = defineBuildingQuery("buildingMedia", "media");
export const buildingPricesQuery = defineBuildingQuery("buildingPrices", "historyPrices");
export const buildingTagsQuery = defineBuildingQuery("buildingTags", "tags");

export const buildingLatestHistoriesQuery = defineBuildingQuery(
  "buildingLatestHistories",
  "histories",
  [["is_latest", "==", true]],
);

export const buildingNoAccessQuery = defineBuildingQuery("buildingNoAccess", "histories", [
  ["outcome", "==", "no_access"],
]);

export const periodHistoriesQuery = definePeriodQuery(
  "periodHistories",
  "histories",
  "effective_at",
  ["site_id"],
);

export const periodPricesQuery = definePeriodQuery(
  "periodPrices",
  "historyPrices",
  "effective_at",
  ["site_id"],
);

export const LATEST_EVENT_COUNT = 50;

export const periodEventsQuery = definePeriodQuery("periodEvents", "auditEvents", "occurred_at");

export const sitePeriodEventsQuery = {
  ...periodEventsQuery,
  name: "sitePeriodEvents",
  parameters: ["site_id"],
};

export const latestEventsQuery = {
  ...periodEventsQuery,
  name: "latestEvents",
  limit: LATEST_EVENT_COUNT,
};

export const siteLatestEventsQuery = {
  ...sitePeriodEventsQuery,
  name: "siteLatestEvents",
  limit: LATEST_EVENT_COUNT,
};

export const pinEventsQuery = {
  name: "pinEvents",
  collection: "auditEvents",
  parameters: ["site_id", "drawing_id", "pin_id"],
};

export const drawingEventsQuery = {
  name: "drawingEvents",
  collection: "auditEvents",
  parameters: ["site_id", "drawing_id"],
  getFilters: () => [["is_pin_event", "==", true]],
};

/** The changes to a site's pins themselves, which "as at" undoes, from `params.start_at`. */
export const pinChangesQuery = {
  name: "pinChanges",
  collection: "auditEvents",
  parameters: ["site_id"],
  getFilters: (_membership, { start_at }) => [
    ["entity_collection", "==", "pins"],
    ["occurred_at", ">=", start_at],
  ],
  order: ["occurred_at", "desc"],
};

export const pinMessagesQuery = {
  name: "pinMessages",
  collection: "messages",
  parameters: ["site_id", "drawing_id", "pin_id"],
};
