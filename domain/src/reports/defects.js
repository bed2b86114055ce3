import { orderBy, takeWhile } from "es-toolkit";
import { countDaysBetween, getCalendarDate } from "../calendar/calendarDates.js";
import { getCountedHistories } from "../pins/pinState.js";
import { listFindings } from "../templates/findings.js";

const isNoAccess = (history) => history.outcome === "no_access";

/**
 * The pins in defect, oldest first. A defect dates from the first of its consecutive fails, and its
 * `findings` are those of the last.
 */
export function listOpenDefects(rows, { historiesByPin, tasksByPin, catalog, today, timeZone }) {
  const defects = rows.flatMap((row) => {
    const inspections = getCountedHistories(historiesByPin[row.id] ?? []).filter(
      (history) => !isNoAccess(history),
    );
    const fails = takeWhile(inspections, (history) => history.outcome === "fail");
    if (fails.length === 0) return [];
    const [latestFail] = fails;
    const template = catalog.byId.templates[latestFail.template_id];
    const findings = template ? listFindings(template, latestFail.answers) : [];
    const openedOn = getCalendarDate(fails.at(-1).effective_at, timeZone);
    return {
      ...row,
      opened_on: openedOn,
      age_days: countDaysBetween(openedOn, today),
      reported_by_name: fails.at(-1).created_by_name,
      findings: [...findings, latestFail.outcome_reason].filter(Boolean),
      tasks: tasksByPin[row.id] ?? [],
    };
  });
  return orderBy(defects, ["age_days"], ["desc"]);
}

/** The pins with no-access `attempts` (latest first); those still waiting for access come first. */
export function listNoAccessPins(rows, { historiesByPin }) {
  const pins = rows.flatMap((row) => {
    const histories = getCountedHistories(historiesByPin[row.id] ?? []);
    const attempts = histories.filter(isNoAccess);
    if (attempts.length === 0) return [];
    return {
      ...row,
      attempts,
      attempt_count: attempts.length,
      last_attempt_at: attempts[0].effective_at,
      is_access_outstanding: isNoAccess(histories[0]),
    };
  });
  return orderBy(pins, ["is_access_outstanding", "attempt_count"], ["desc", "desc"]);
}
