import { listFindings } from "@threadmark/domain";

/** A history's findings and the reason for its outcome as sentences; empty when it has neither. */
export function summarizeHistory(history, template) {
  const findings = template ? listFindings(template, history.answers) : [];
  return [...findings, history.outcome_reason]
    .filter(Boolean)
    .map((text) => (/[.!?]$/.test(text) ? text : `${text}.`))
    .join(" ");
}
