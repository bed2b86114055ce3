import { formatReading, getAnswerableFields, isAnswered, normalizeAnswer } from "./answers.js";
import { isDecimalString, tryParseDecimalInput } from "./parseDecimalInput.js";

/** "2 to 4 mm", "At least 50 °C" or "At most 8 mm"; null when `field` has no limits. */
export function describeLimits(field) {
  if (field.min && field.max) return `${field.min} to ${formatReading(field, field.max)}`;
  if (field.min) return `At least ${formatReading(field, field.min)}`;
  return field.max ? `At most ${formatReading(field, field.max)}` : null;
}

/** The number in a stored or typed answer, or NaN. It runs for every reading on each keystroke. */
function parseReading(field, value) {
  if (field.type !== "number" || !isAnswered(value)) return NaN;
  return Number(isDecimalString(value) ? value : tryParseDecimalInput(value).value);
}

/** "above the 4 mm limit" or "below the 2 mm limit"; null for any other answer. Limits are inclusive. */
export function describeLimitBreach(field, value) {
  const reading = parseReading(field, value);
  if (field.min && reading < Number(field.min)) {
    return `below the ${formatReading(field, field.min)} limit`;
  }
  if (field.max && reading > Number(field.max)) {
    return `above the ${formatReading(field, field.max)} limit`;
  }
  return null;
}

function listChecks(template, answers) {
  return getAnswerableFields(template, answers).filter((field) => field.type === "check");
}

export function listFailedChecks(template, answers) {
  return listChecks(template, answers).filter((field) => answers?.[field.key] === "fail");
}

export function listUnansweredChecks(template, answers) {
  return listChecks(template, answers).filter((field) => !isAnswered(answers[field.key]));
}

/** The failed checks and the readings outside their limits, as short texts in template order. */
export function listFindings(template, answers) {
  return getAnswerableFields(template, answers).flatMap((field) => {
    const value = answers?.[field.key];
    if (field.type === "check" && value === "fail") return [`${field.label}: failed`];
    const breach = describeLimitBreach(field, value);
    if (!breach) return [];
    return [`${field.label}: ${formatReading(field, normalizeAnswer(field, value))}, ${breach}`];
  });
}

/**
 * "fail" when there is a finding; "pass" when a check passed or a limit was met and no required
 * check is open; otherwise null, and the user chooses.
 */
export function suggestOutcome(template, answers) {
  if (listFindings(template, answers).length > 0) return "fail";
  if (listUnansweredChecks(template, answers).some((field) => field.required)) return null;
  const hasEvidence = getAnswerableFields(template, answers).some((field) =>
    field.type === "check"
      ? answers[field.key] === "pass"
      : describeLimits(field) && !Number.isNaN(parseReading(field, answers[field.key])),
  );
  return hasEvidence ? "pass" : null;
}

export function canUseAllChecksPass(template, pin) {
  return (
    template.allow_all_checks_pass &&
    pin.status !== "defect" &&
    template.fields.some((field) => field.type === "check")
  );
}

/** `answers` with each unanswered check passed, including any that a pass reveals. */
export function passUnansweredChecks(template, answers) {
  const checks = listUnansweredChecks(template, answers);
  if (checks.length === 0) return answers;
  const passes = Object.fromEntries(checks.map((field) => [field.key, "pass"]));
  return passUnansweredChecks(template, { ...answers, ...passes });
}
