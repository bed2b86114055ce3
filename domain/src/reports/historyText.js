import { formatDateTime } from "../calendar/dateFormatting.js";
import { getSupersededIds } from "../pins/pinState.js";
import { formatAnswer, getVisibleFields } from "../templates/answers.js";
import { describeLimitBreach } from "../templates/findings.js";
import { describeValidationError, isSignature } from "../templates/validateHistory.js";

/** What a reader must know to weigh `history`, among the `pinHistories`, as sentences. */
export function listHistoryNotes(history, pinHistories, template) {
  return [
    getSupersededIds(pinHistories).has(history.id) &&
      "Superseded by a correction, so it no longer counts.",
    history.supersedes_id && `Correction: ${history.correction_reason ?? "no reason given"}`,
    history.validation_error && describeValidationError(history.validation_error, template),
    history.outcome_reason && `Reason: ${history.outcome_reason}`,
    history.used_all_checks_pass && "Answered with All checks pass.",
  ].filter(Boolean);
}

/**
 * The questions that `history` was asked, as `{ key, label, is_section, text, is_finding, strokes }`.
 * `strokes` is a signature's paths. A no-access attempt lists only those that it answered.
 */
export function listAnswerLines(history, template) {
  if (!template) return [];
  const lines = getVisibleFields(template, history.answers).map((field) => {
    const value = history.answers[field.key];
    const breach = describeLimitBreach(field, value);
    return {
      key: field.key,
      label: field.label,
      is_section: field.type === "section",
      text: [formatAnswer(field, value), breach].filter(Boolean).join(", "),
      is_finding: Boolean(breach) || (field.type === "check" && value === "fail"),
      strokes: field.type === "signature" && isSignature(value) ? value : [],
    };
  });
  return history.outcome === "no_access" ? lines.filter((line) => line.text) : lines;
}

/** `{ title, detail }` for a photo or video. Only a time that was recorded is stated. */
export function describeMediaCapture(media, template, timeZone) {
  const field = template?.fields.find(({ key }) => key === media.field_key);
  const kindText = media.kind === "video" ? `Video, ${media.duration_s} s` : "Photo";
  const timeText = media.captured_at
    ? `Captured ${formatDateTime(media.captured_at, timeZone)}`
    : "Capture time not recorded";
  return {
    title: field?.label ?? kindText,
    detail: media.source === "gallery" ? `${timeText}, from the gallery` : timeText,
  };
}
