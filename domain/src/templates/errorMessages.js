export const TEMPLATES_ERROR_MESSAGES = {
  invalid_number: "Enter a number, such as 3 or 2.5",
  ambiguous_number: ({ candidates }) => `Do you mean ${candidates.join(" or ")}?`,
};
