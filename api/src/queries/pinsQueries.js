const DRAWING_PARAMETERS = ["site_id", "drawing_id"];
const PIN_PARAMETERS = [...DRAWING_PARAMETERS, "pin_id"];
const getLatestFilters = () => [["is_latest", "==", true]];

export const drawingPinsQuery = {
  name: "drawingPins",
  collection: "pins",
  parameters: DRAWING_PARAMETERS,
  isIncremental: true,
  indexedFields: ["id"],
};

/** One row or none. */
export const pinQuery = {
  name: "pin",
  collection: "pins",
  parameters: [...DRAWING_PARAMETERS, "id"],
};

export const pinHistoriesQuery = {
  name: "pinHistories",
  collection: "histories",
  parameters: PIN_PARAMETERS,
  isIncremental: true,
};

export const pinMediaQuery = {
  name: "pinMedia",
  collection: "media",
  parameters: PIN_PARAMETERS,
  isIncremental: true,
};

/** Each pin's latest history, which a download keeps for work offline. */
export const drawingLatestHistoriesQuery = {
  name: "drawingLatestHistories",
  collection: "histories",
  parameters: DRAWING_PARAMETERS,
  getFilters: getLatestFilters,
  isIncremental: true,
  indexedFields: ["pin_id"],
};

export const drawingLatestMediaQuery = {
  name: "drawingLatestMedia",
  collection: "media",
  parameters: DRAWING_PARAMETERS,
  getFilters: getLatestFilters,
  isIncremental: true,
  indexedFields: ["pin_id"],
};
