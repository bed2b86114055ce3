export const TEMPLATES_ERROR_MESSAGES = {
  invalid_number: "Enter a number, such as 3 or 2.5",
  ambiguous_number: ({ candidates }) => `Do you mean ${candidates.join(" or ")}?`,
  pin_is_archived: "This pin or its drawing is archived. Ask an admin to restore it.",
  history_not_priced: "This history's price has not synced yet. Correct it once it has.",
  template_version_conflict: ({ version, published_by_name }) =>
    `${published_by_name} published version ${version} while you were editing. Your changes are kept.`,
  template_archived: "This template is archived. Restore it before you publish a new version.",
  template_too_large:
    "This template is too large. Shorten its help text or choices, or split it in two.",
};
