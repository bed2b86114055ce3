import fc from "fast-check";
import { sumBy } from "es-toolkit";
import { addCalendarDays } from "../calendar/calendarDates.js";
import { PIN_STATUSES } from "../vocabulary/labels.js";
import {
  countDueByMonth,
  formatShare,
  listForecastMonths,
  listStatusShares,
  narrowFilters,
  summarizePinRows,
  SUMMARY_FIGURES,
} from "./overview.js";
import { filterPinRows, parseReportFilters } from "./reportFilters.js";

const today = "2027-06-10";

const dueDateArbitrary = fc
  .integer({ min: -3, max: 33 })
  .map((dayCount) => addCalendarDays(today, dayCount));
const rowsArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom(...PIN_STATUSES), dueDateArbitrary)
    .map(([status, date]) => ({ status, next_due: status === "not_inspected" ? null : date })),
  { maxLength: 60 },
);

test("each figure's filters list exactly that many pins", () => {
  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      const summary = summarizePinRows(rows, today);
      const figures = Object.entries(SUMMARY_FIGURES).map(([key, { filters }]) => ({
        filters,
        count: summary[key],
      }));
      for (const { filters, count } of [...figures, ...listStatusShares(summary)]) {
        expect(filterPinRows(rows, filters, { reportDate: today })).toHaveLength(count);
      }
    }),
    { seed: 8 },
  );
});

test("a figure of a filtered report lists exactly that many pins", () => {
  const filtersArbitrary = fc.record({
    status: fc.constantFrom(null, ...PIN_STATUSES),
    due: fc.constantFrom(null, "overdue", "due_soon", "in_date"),
  });
  const filterRows = (rows, filters) => filterPinRows(rows, filters, { reportDate: today });
  fc.assert(
    fc.property(rowsArbitrary, filtersArbitrary, (rows, filters) => {
      const summary = summarizePinRows(filterRows(rows, filters), today);
      const figures = Object.entries(SUMMARY_FIGURES).filter(([key]) => summary[key] > 0);
      for (const [key, figure] of figures) {
        expect(filterRows(rows, narrowFilters(filters, figure.filters))).toHaveLength(summary[key]);
      }
    }),
    { seed: 8, numRuns: 300 },
  );
});

test("the status shares add up to the number of pins", () => {
  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      const shares = listStatusShares(summarizePinRows(rows, today));
      expect(sumBy(shares, (share) => share.count)).toBe(rows.length);
    }),
    { seed: 8 },
  );
});

test.each([
  [0, "0%"],
  [1, "Under 1%"],
  [125, "25%"],
  [499, "Over 99%"],
  [500, "100%"],
])("the share of %i in 500 reads %j", (count, expectedText) => {
  expect(formatShare(count, 500)).toBe(expectedText);
});

test("the forecast leaves out a pin that fell overdue earlier this month", () => {
  const rows = [{ next_due: "2027-06-09" }, { next_due: today }];
  expect(countDueByMonth(rows, today)[0]).toEqual({ month: "2027-06", count: 1 });
});

test("each month of the forecast lists exactly that many pins", () => {
  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      for (const { month, count } of countDueByMonth(rows, today)) {
        const filters = parseReportFilters({ due_month: month });
        expect(filterPinRows(rows, filters, { reportDate: today })).toHaveLength(count);
      }
    }),
    { seed: 8 },
  );
});

test("the forecast runs for twelve months, into the next year", () => {
  const months = listForecastMonths(today);
  expect([months.length, months[0], months.at(-1)]).toEqual([12, "2027-06", "2028-05"]);
});
