import { getErrorMessage } from "../errors/getErrorMessage.js";
import { getAnswerableFields, isAnswered, normalizeAnswer, normalizeAnswers } from "./answers.js";
import { MAX_TEXT_ANSWER_LENGTH } from "./fieldTypes.js";
import { suggestOutcome } from "./findings.js";
import { tryParseDecimalInput } from "./parseDecimalInput.js";
import { isOutcomeReasonRequired, isValidAnswer } from "./validateHistory.js";

// A draft holds `answers` as typed, and its photos in `media`, each with its `field_key`. Its
// `outcome` is null until the user chooses one; the suggested outcome applies until then.

const MISSING_ANSWER_MESSAGES = {
  check: "Choose Pass, Fail or N/A",
  bool: "Choose Yes or No",
  select: "Choose an answer",
  number: "Enter a number",
  text: "Enter an answer",
  date: "Choose a date",
  photo: "Add a photo",
  signature: "Add a signature",
};

function getTypedAnswers({ answers, media }) {
  const photoAnswers = {};
  for (const { id, field_key } of media.filter((item) => item.field_key)) {
    photoAnswers[field_key] = [...(photoAnswers[field_key] ?? []), id];
  }
  return { ...answers, ...photoAnswers };
}

export function getDraftOutcome(template, draft) {
  return draft.outcome ?? suggestOutcome(template, draft.answers);
}

/** The visible required fields that `draft` has not answered. */
export function listMissingFields(template, draft) {
  const answers = getTypedAnswers(draft);
  return getAnswerableFields(template, answers).filter(
    (field) => field.required && !isAnswered(answers[field.key]),
  );
}

/** The share of the visible required fields that are answered, from 0 to 1. */
export function calculateDraftProgress(template, draft) {
  const answers = getTypedAnswers(draft);
  const fields = getAnswerableFields(template, answers).filter((field) => field.required);
  return fields.filter((field) => isAnswered(answers[field.key])).length / (fields.length || 1);
}

/** The history's own fields as they are submitted. The photos of a hidden field are left out. */
export function buildSubmission(template, draft) {
  const answers = normalizeAnswers(template, getTypedAnswers(draft));
  const outcome = getDraftOutcome(template, draft);
  const hasReason = isOutcomeReasonRequired(template, { outcome, answers });
  return {
    id: draft.id,
    answers,
    outcome,
    outcome_reason: hasReason ? draft.outcome_reason.trim() : null,
    correction_reason: draft.supersedes_id ? draft.correction_reason.trim() : null,
    used_all_checks_pass: draft.used_all_checks_pass,
    media: draft.media.filter((item) => !item.field_key || item.field_key in answers),
  };
}

function getAnswerMessage(field, value, { isComplete, mediaIds }) {
  if (!isAnswered(value)) {
    return field.required && isComplete ? MISSING_ANSWER_MESSAGES[field.type] : null;
  }
  if (isValidAnswer(field, normalizeAnswer(field, value), mediaIds)) return null;
  // Only typed answers can be invalid; the other controls offer valid values alone.
  return field.type === "number"
    ? getErrorMessage(tryParseDecimalInput(value).error)
    : `Use ${MAX_TEXT_ANSWER_LENGTH} characters or fewer`;
}

/**
 * What stops `draft` from being submitted, as `{ name, message }` in the order of the form. `name` is
 * a path in the draft. When there is nothing, `validateHistory` accepts its submission.
 */
export function listDraftErrors(template, draft) {
  const { outcome, outcome_reason, correction_reason } = buildSubmission(template, draft);
  const answers = getTypedAnswers(draft);
  const options = {
    isComplete: outcome !== "no_access",
    mediaIds: draft.media.map(({ id }) => id),
  };
  const reasonMessage =
    outcome === "no_access"
      ? "Say why there was no access"
      : "Say why this passes with a failed check";
  return [
    {
      name: "correction_reason",
      message: correction_reason === "" && "Say what you are correcting",
    },
    ...getAnswerableFields(template, answers).map((field) => ({
      name: `answers.${field.key}`,
      message: getAnswerMessage(field, answers[field.key], options),
    })),
    { name: "outcome", message: !outcome && "Choose an outcome" },
    { name: "outcome_reason", message: outcome_reason === "" && reasonMessage },
  ].filter((error) => error.message);
}
