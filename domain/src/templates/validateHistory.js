import { isPlainObject } from "es-toolkit";
import { isCalendarDate } from "../calendar/calendarDates.js";
import { getAnswerableFields, isAnswered } from "./answers.js";
import { listFieldChoices, MAX_SIGNATURE_LENGTH, MAX_TEXT_ANSWER_LENGTH } from "./fieldTypes.js";
import { listFailedChecks } from "./findings.js";
import { isDecimalString } from "./parseDecimalInput.js";

const STROKE_PATTERN = /^M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+$/;

const VALIDATION_ERROR_TEXTS = {
  unknown_template: "Its template could not be found",
  missing_answers: "Required answers are missing",
  invalid_answers: "Some answers could not be read",
  unexpected_answers: "It answers questions that the form did not ask",
  outcome_reason_required: "Its outcome needs a reason, and none was given",
  correction_reason_required: "It corrects a history without giving a reason",
  all_checks_pass_forbidden: "It used All checks pass, which its template does not allow",
  already_corrected: "The history that it corrects had already been corrected",
};

export function isSignature(value) {
  return (
    Array.isArray(value) &&
    value.every((stroke) => typeof stroke === "string" && STROKE_PATTERN.test(stroke)) &&
    value.join("").length <= MAX_SIGNATURE_LENGTH
  );
}

/** True when `value` is a stored answer of the field's type. A photo must be one of `mediaIds`. */
export function isValidAnswer(field, value, mediaIds) {
  switch (field.type) {
    case "text":
      return typeof value === "string" && value.length <= MAX_TEXT_ANSWER_LENGTH;
    case "number":
      return isDecimalString(value);
    case "date":
      return typeof value === "string" && isCalendarDate(value);
    case "photo":
      return Array.isArray(value) && value.every((mediaId) => mediaIds.includes(mediaId));
    case "signature":
      return isSignature(value);
    default:
      return listFieldChoices(field).some((choice) => choice.value === value);
  }
}

export function isOutcomeReasonRequired(template, { outcome, answers }) {
  if (outcome === "no_access") return true;
  return outcome === "pass" && listFailedChecks(template, answers).length > 0;
}

function buildError(code, fieldKeys = []) {
  return { code, field_keys: fieldKeys };
}

function validateAnswers(template, { answers, media_ids }) {
  if (!isPlainObject(answers)) return buildError("invalid_answers");
  const fields = getAnswerableFields(template, answers);
  const listKeys = (predicate) => fields.filter(predicate).map((field) => field.key);
  const answerableKeys = new Set(fields.map((field) => field.key));
  const errors = [
    buildError(
      "missing_answers",
      listKeys(({ key, required }) => required && !isAnswered(answers[key])),
    ),
    buildError(
      "invalid_answers",
      listKeys((field) => {
        const value = answers[field.key];
        return isAnswered(value) && !isValidAnswer(field, value, media_ids);
      }),
    ),
    buildError(
      "unexpected_answers",
      Object.keys(answers).filter((key) => !answerableKeys.has(key) && isAnswered(answers[key])),
    ),
  ];
  return errors.find((error) => error.field_keys.length > 0) ?? null;
}

/** null for a valid history; otherwise `{ code, field_keys }`, stored as its `validation_error`. */
export function validateHistory(template, history) {
  if (!template) return buildError("unknown_template");
  const answerError = history.outcome === "no_access" ? null : validateAnswers(template, history);
  if (answerError) return answerError;
  if (isOutcomeReasonRequired(template, history) && !isAnswered(history.outcome_reason)) {
    return buildError("outcome_reason_required");
  }
  if (history.supersedes_id && !isAnswered(history.correction_reason)) {
    return buildError("correction_reason_required");
  }
  if (history.used_all_checks_pass && !template.allow_all_checks_pass) {
    return buildError("all_checks_pass_forbidden");
  }
  return null;
}

/** A sentence for a stored `validation_error`. With its `template`, it names the fields. */
export function describeValidationError({ code, field_keys = [] }, template) {
  const text = VALIDATION_ERROR_TEXTS[code] ?? "It did not pass the server's checks";
  const labels = (template?.fields ?? [])
    .filter((field) => field_keys.includes(field.key))
    .map((field) => field.label);
  return labels.length > 0 ? `${text}: ${labels.join("; ")}.` : `${text}.`;
}
