import { formatDate, isCalendarDate } from "../calendar/index.js";
import { formatCount } from "../vocabulary/formatting.js";
import { listFieldChoices } from "./fieldTypes.js";
import { tryParseDecimalInput } from "./parseDecimalInput.js";

/** "No" and "0" are answers; blank text and an empty list are not. */
export function isAnswered(value) {
  if (typeof value === "string") return value.trim() !== "";
  if (Array.isArray(value)) return value.length > 0;
  return value !== undefined && value !== null;
}

/**
 * The fields and section headings to show for `answers`. A hidden field's answer reveals nothing,
 * and a hidden heading hides its whole section.
 */
export function getVisibleFields(template, answers) {
  const visibleKeys = new Set();
  let isSectionVisible = true;
  return template.fields.filter(({ key, type, show_when }) => {
    const isConditionMet =
      !show_when ||
      (visibleKeys.has(show_when.field_key) &&
        show_when.values.includes(answers?.[show_when.field_key]));
    if (type === "section") isSectionVisible = isConditionMet;
    if (isConditionMet && isSectionVisible) visibleKeys.add(key);
    return visibleKeys.has(key);
  });
}

/** The visible fields that take an answer. */
export function getAnswerableFields(template, answers) {
  return getVisibleFields(template, answers).filter((field) => field.type !== "section");
}

/** A typed value in its stored form. Text that is not a number is kept, for validation to report. */
export function normalizeAnswer(field, value) {
  if (field.type === "number") return tryParseDecimalInput(value).value ?? value;
  return typeof value === "string" ? value.trim() : value;
}

/** The answers to submit for the form's values: visible, answered and in their stored form. */
export function normalizeAnswers(template, typedAnswers) {
  return Object.fromEntries(
    getAnswerableFields(template, typedAnswers)
      .filter((field) => isAnswered(typedAnswers[field.key]))
      .map((field) => [field.key, normalizeAnswer(field, typedAnswers[field.key])]),
  );
}

export function formatReading(field, number) {
  return field.unit ? `${number} ${field.unit}` : number;
}

/** An answer in the user's words: "Pass", "3 mm", "8 Jan 2027", "2 photos"; "" when unanswered. */
export function formatAnswer(field, value) {
  if (!isAnswered(value)) return "";
  if (field.type === "signature") return "Signed";
  if (field.type === "photo" && Array.isArray(value)) return formatCount(value.length, "photo");
  if (typeof value === "object") return JSON.stringify(value);
  if (field.type === "number") return formatReading(field, String(value));
  if (field.type === "date" && isCalendarDate(value)) return formatDate(value);
  return listFieldChoices(field).find((choice) => choice.value === value)?.label ?? String(value);
}
