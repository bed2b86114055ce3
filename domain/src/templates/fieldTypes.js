export const FIELD_TYPE_LABELS = {
  check: "Pass / Fail / N/A",
  number: "Number",
  text: "Text",
  bool: "Yes / No",
  select: "Choice",
  date: "Date",
  photo: "Photo",
  signature: "Signature",
  section: "Section heading",
};

export const FIELD_TYPES = Object.keys(FIELD_TYPE_LABELS);

export const CHECK_LABELS = { pass: "Pass", fail: "Fail", na: "N/A" };

export const TEMPLATE_LIMITS = {
  field_count: 250,
  signature_field_count: 10,
  required_photo_field_count: 20,
  option_count: 50,
  rate_link_count: 20,
  name_length: 80,
  label_length: 160,
  help_length: 400,
  option_length: 80,
  unit_length: 16,
  source_length: 400,
  frequency_days: 3650,
};

export const MAX_TEXT_ANSWER_LENGTH = 1000;
export const MAX_REASON_LENGTH = 500;

// A signature is a list of strokes, each an SVG path in this box: Firestore refuses nested arrays.
export const SIGNATURE_BOX = { width: 600, height: 240 };
export const MAX_SIGNATURE_LENGTH = 12_000;

/** The `{ value, label }` answers that `field` offers; empty when its answer is not a choice. */
export function listFieldChoices(field) {
  switch (field.type) {
    case "check":
      return Object.entries(CHECK_LABELS).map(([value, label]) => ({ value, label }));
    case "bool":
      return [
        { value: true, label: "Yes" },
        { value: false, label: "No" },
      ];
    case "select":
      return field.options.map((option) => ({ value: option, label: option }));
    default:
      return [];
  }
}
