import { groupBy, range, sumBy, uniq } from "es-toolkit";
import { getCalendarDate } from "../calendar/calendarDates.js";
import { isEntryCounted } from "../timesheets/timesheetRules.js";
import { getWeekdayIndex, getWeekStart } from "../timesheets/timesheetWeeks.js";
import { splitEntryByDay, sumMinutes } from "../timesheets/workedTime.js";
import { compareText } from "../vocabulary/formatting.js";

const sumWorkedMinutes = (days) => sumBy(days, (day) => day.worked_min);

function summarizeDays(days) {
  return {
    ...sumMinutes(days),
    approved_min: sumWorkedMinutes(days.filter((day) => day.entry.approved_at)),
    entries: uniq(days.map((day) => day.entry)),
  };
}

function buildPersonRow([id, days]) {
  return { id, person_name: days[0].entry.person_name, ...summarizeDays(days) };
}

function buildWeekRow([id, days]) {
  const [{ entry, date }] = days;
  return {
    ...buildPersonRow([id, days]),
    site_name: entry.site_name,
    week_start_on: getWeekStart(date),
    weekday_minutes: range(7).map((index) =>
      sumWorkedMinutes(days.filter((day) => getWeekdayIndex(day.date) === index)),
    ),
  };
}

/**
 * Hours from `from` to `to`, as `rows` by person, week and site and as `people` by person, from
 * entries that have `person_name` and `site_name`. A shift across midnight counts on each date.
 * `uncounted_entries` start in the period and are open or invalid, so their hours are not known.
 */
export function buildPayroll(entries, { from, to }, timeZone) {
  const isInPeriod = (date) => date >= from && date <= to;
  const days = entries
    .filter(isEntryCounted)
    .sort((left, right) => compareText(left.start_at, right.start_at))
    .flatMap((entry) => splitEntryByDay(entry, timeZone).map((day) => ({ ...day, entry })))
    .filter((day) => isInPeriod(day.date));
  const getRowId = ({ entry, date }) => `${entry.user_id}_${getWeekStart(date)}_${entry.site_id}`;
  const rows = Object.entries(groupBy(days, getRowId))
    .map(buildWeekRow)
    .sort(
      (left, right) =>
        compareText(right.week_start_on, left.week_start_on) ||
        compareText(left.person_name, right.person_name) ||
        compareText(left.site_name, right.site_name),
    );
  return {
    rows,
    days,
    people: Object.entries(groupBy(days, (day) => day.entry.user_id))
      .map(buildPersonRow)
      .sort((left, right) => compareText(left.person_name, right.person_name)),
    totals: summarizeDays(days),
    uncounted_entries: entries.filter(
      (entry) =>
        !entry.archived &&
        !isEntryCounted(entry) &&
        isInPeriod(getCalendarDate(entry.start_at, timeZone)),
    ),
  };
}
