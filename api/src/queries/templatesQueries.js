/** Every version of every template; `is_current` marks the newest of each family. */
export const templatesQuery = { name: "templates", collection: "templates", isIncremental: true };
