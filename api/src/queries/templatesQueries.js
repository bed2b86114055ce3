/** Every version of every template; `is_current` marks the newest of each family. */
export const templatesQuery = { name: "templates", collection: "templates", isIncremental: true };

export const currentTemplatesQuery = {
  name: "currentTemplates",
  collection: "templates",
  isIncremental: true,
  getFilters: () => [["is_current", "==", true]],
};

export const familyTemplatesQuery = {
  name: "familyTemplates",
  collection: "templates",
  isIncremental: true,
  parameters: ["template_family_id"],
};
