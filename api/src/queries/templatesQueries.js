/** Every version of every template; `is_current` marks the newest of each family. */
export const templatesQuery = {
  name: "templates",
  collection: "templates",
  isIncremental: true,
  indexedFields: ["id"],
};

/** One row or none. */
export const templateQuery = { name: "template", collection: "templates", parameters: ["id"] };

/** A version stays after it is superseded, so that a draft started on it still opens offline. */
export const currentTemplatesQuery = {
  name: "currentTemplates",
  collection: "templates",
  isIncremental: true,
  keepsRows: true,
  getFilters: () => [["is_current", "==", true]],
};

export const familyTemplatesQuery = {
  name: "familyTemplates",
  collection: "templates",
  isIncremental: true,
  parameters: ["template_family_id"],
};
