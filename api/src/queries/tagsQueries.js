/** Includes tombstones and the tags that they cancel; `listAttachedTags` leaves out both. */
export const drawingTagsQuery = {
  name: "drawingTags",
  collection: "tags",
  parameters: ["site_id", "drawing_id"],
  isIncremental: true,
};

export const pinTagsQuery = {
  name: "pinTags",
  collection: "tags",
  parameters: ["site_id", "drawing_id", "pin_id"],
};
