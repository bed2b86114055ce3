import { orderBy } from "es-toolkit";
import { addCalendarDays, getCalendarDate } from "../calendar/calendarDates.js";
import { AppError } from "../errors/AppError.js";

export const DUE_SOON_DAYS = 30;
const MAX_FREQUENCY_DAYS = 36_500;

const STATUS_BY_OUTCOME = { pass: "compliant", fail: "defect", remedial: "remedial_done" };
const NOT_INSPECTED_STATE = {
  status: "not_inspected",
  next_due: null,
  last_history_id: null,
  last_history_at: null,
};

export function calculateNextDue(createdAtIso, frequencyDays, timeZone) {
  if (!Number.isInteger(frequencyDays) || frequencyDays < 1 || frequencyDays > MAX_FREQUENCY_DAYS) {
    throw new AppError(
      "invalid_input",
      `frequencyDays must be an integer from 1 to ${MAX_FREQUENCY_DAYS}, got ${frequencyDays}`,
    );
  }
  return addCalendarDays(getCalendarDate(createdAtIso, timeZone), frequencyDays);
}

export function isPinOverdue(pin, today) {
  return pin.next_due !== null && today > pin.next_due;
}

/** A clock that runs ahead cannot put a history after the moment that the server received it. */
export function getEffectiveTime(history, supersededHistory) {
  if (supersededHistory) return supersededHistory.effective_at;
  return history.created_at < history.received_at ? history.created_at : history.received_at;
}

/** A history from another template family, such as a repair, keeps the pin's own interval. */
export function getFrequencyDays(historyTemplate, pinTemplate) {
  return historyTemplate.template_family_id === pinTemplate.template_family_id
    ? historyTemplate.frequency_days
    : pinTemplate.frequency_days;
}

/** The ids of the histories that a valid correction replaces. */
export function getSupersededIds(histories) {
  const corrections = histories.filter(
    (history) => history.supersedes_id && !history.validation_error,
  );
  return new Set(corrections.map((history) => history.supersedes_id));
}

/** The histories that count towards status and totals, latest first. */
export function getCountedHistories(histories) {
  const supersededIds = getSupersededIds(histories);
  const isDefectReport = (history) => history.outcome === "fail" && !history.supersedes_id;
  const countedHistories = histories.filter(
    (history) =>
      !supersededIds.has(history.id) && (!history.validation_error || isDefectReport(history)),
  );
  return orderBy(countedHistories, ["effective_at", "id"], ["desc", "desc"]);
}

/** A pin's state from its histories, each with `effective_at` and `frequency_days`, in any order. */
export function derivePinState(histories, timeZone) {
  const latest = getCountedHistories(histories).find((history) => history.outcome !== "no_access");
  if (!latest) return NOT_INSPECTED_STATE;
  return {
    status: STATUS_BY_OUTCOME[latest.outcome],
    next_due: calculateNextDue(latest.effective_at, latest.frequency_days, timeZone),
    last_history_id: latest.id,
    last_history_at: latest.effective_at,
  };
}

/** `pin` as it will be once the server has applied `pendingHistories`. */
export function applyPendingHistories(pin, pendingHistories, timeZone) {
  const pendingState = derivePinState(pendingHistories, timeZone);
  const isLatest =
    pendingState.last_history_id !== null &&
    (!pin.last_history_at || pendingState.last_history_at >= pin.last_history_at);
  return isLatest ? { ...pin, ...pendingState } : pin;
}
