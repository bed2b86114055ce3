/** Read whole, because a moved or detached tag leaves the drawing. */
export const drawingTagsQuery = {
  name: "drawingTags",
  collection: "tags",
  parameters: ["site_id", "drawing_id"],
};

export const pinTagsQuery = {
  name: "pinTags",
  collection: "tags",
  parameters: ["site_id", "drawing_id", "pin_id"],
};
