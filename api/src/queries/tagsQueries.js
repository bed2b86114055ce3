/** Includes tombstones and the tags that they cancel; `listAttachedTags` leaves out both. */
export const drawingTagsQuery = {
  name: "drawingTags",
  collection: "tags",
  parameters: ["site_id", "drawing_id"],
  isIncremental: true,
  indexedFields: ["code", "pin_id"],
};

export const pinTagsQuery = {
  name: "pinTags",
  collection: "tags",
  parameters: ["site_id", "drawing_id", "pin_id"],
};
