import { addCalendarDays } from "../calendar/calendarDates.js";
import { DUE_SOON_DAYS } from "./pinState.js";

// A summary's `counts` maps status to due date to a number of pins, so a list can show overdue
// figures for any day without reading a pin.
const NO_DUE_DATE = "none";

function listCountEntries(counts) {
  return Object.entries(counts).flatMap(([status, countsByDate]) =>
    Object.entries(countsByDate).map(([dueDate, pinCount]) => ({ status, dueDate, pinCount })),
  );
}

function buildCounts(entries) {
  const counts = {};
  for (const { status, dueDate, pinCount } of entries) {
    counts[status] ??= {};
    counts[status][dueDate] = (counts[status][dueDate] ?? 0) + pinCount;
  }
  return counts;
}

function listPinEntries(pins, pinCount) {
  return pins
    .filter((pin) => !pin.archived)
    .map((pin) => ({ status: pin.status, dueDate: pin.next_due ?? NO_DUE_DATE, pinCount }));
}

export function countPins(pins) {
  return buildCounts(listPinEntries(pins, 1));
}

/** The inverse of `countPins`: a `{ status, next_due }` for each counted pin. */
export function listCountedPins(counts) {
  return listCountEntries(counts).flatMap(({ status, dueDate, pinCount }) =>
    Array(Math.max(0, pinCount)).fill({
      status,
      next_due: dueDate === NO_DUE_DATE ? null : dueDate,
    }),
  );
}

function sumEntries(entries) {
  const totals = listCountEntries(buildCounts(entries));
  return buildCounts(totals.filter((entry) => entry.pinCount !== 0));
}

export function mergePinCounts(countsList) {
  return sumEntries(countsList.flatMap(listCountEntries));
}

/** The increments that turn the counts of `previousPins` into those of `nextPins`. */
export function diffPinCounts(previousPins, nextPins) {
  return sumEntries([...listPinEntries(previousPins, -1), ...listPinEntries(nextPins, 1)]);
}

/** No count goes below zero, as it would when a colleague has since changed the same pin. */
export function addPinCountIncrements(counts, incrementsList) {
  const entries = listCountEntries(mergePinCounts([counts, ...incrementsList]));
  return buildCounts(entries.filter((entry) => entry.pinCount > 0));
}

/**
 * Totals for `today`. The four status totals add up to `total`; `overdue` and `due_soon` overlap
 * them. `compliant_in_date` leaves out overdue pins, and `compliant_percent` is its share, rounded
 * down so that 100 means all.
 */
export function summarizePinCounts(counts, today) {
  const dueSoonDate = addCalendarDays(today, DUE_SOON_DAYS);
  const summary = {
    total: 0,
    not_inspected: 0,
    compliant: 0,
    defect: 0,
    remedial_done: 0,
    compliant_in_date: 0,
    overdue: 0,
    due_soon: 0,
  };
  for (const { status, dueDate, pinCount } of listCountEntries(counts)) {
    const hasDueDate = dueDate !== NO_DUE_DATE;
    const isOverdue = hasDueDate && dueDate < today;
    summary.total += pinCount;
    summary[status] += pinCount;
    if (isOverdue) summary.overdue += pinCount;
    if (hasDueDate && !isOverdue && dueDate <= dueSoonDate) summary.due_soon += pinCount;
    if (status === "compliant" && !isOverdue) summary.compliant_in_date += pinCount;
  }
  const percent = summary.total && Math.floor((100 * summary.compliant_in_date) / summary.total);
  return { ...summary, compliant_percent: percent };
}
