import fc from "fast-check";
import { sumBy } from "es-toolkit";
import { addCalendarDays } from "../calendar/calendarDates.js";
import { PIN_STATUSES } from "../vocabulary/labels.js";
import { listAuditChanges } from "./auditEventText.js";
import { listNoAccessPins, listOpenDefects } from "./defects.js";
import {
  countDueByMonth,
  formatShare,
  listStatusShares,
  narrowFilters,
  summarizePinRows,
  SUMMARY_FIGURES,
} from "./overview.js";
import { buildCatalog, groupHistoriesByPin, listPinRows, rewindPins } from "./pinRows.js";
import {
  createHistorySelector,
  filterPinRows,
  getScopeName,
  parseReportFilters,
} from "./reportFilters.js";
import { parseTypedDate } from "./reportPeriods.js";

const timeZone = "Europe/London";
const today = "2027-06-10";
const PIN = {
  id: "pin",
  site_id: "site",
  building_id: "building",
  floor_id: "floor",
  drawing_id: "drawing",
  asset_ref: "FD-1",
  archived: false,
  created_at: "2027-01-01T09:00:00.000Z",
};

function createCatalog(archivedId) {
  const build = (id, fields) => [{ id, name: id, archived: id === archivedId, ...fields }];
  return buildCatalog({
    sites: build("site"),
    buildings: build("building", { site_id: "site" }),
    floors: build("floor", { building_id: "building" }),
    drawings: build("drawing", { floor_id: "floor" }),
    templates: [],
  });
}

function buildHistory(id, effective_at, fields) {
  return { id, pin_id: "pin", effective_at, outcome: "pass", frequency_days: 90, ...fields };
}

describe("summaries", () => {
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
          expect(filterRows(rows, narrowFilters(filters, figure.filters))).toHaveLength(
            summary[key],
          );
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

  test.each(["site", "building", "floor", "drawing"])(
    "a pin under an archived %s is left out",
    (id) => {
      expect(listPinRows(createCatalog(), [PIN])).toHaveLength(1);
      expect(listPinRows(createCatalog(id), [PIN])).toEqual([]);
    },
  );
});

describe("as at", () => {
  function rewind(pin, asAt, { histories = [], laterEvents = [] }) {
    const historiesByPin = groupHistoriesByPin(histories, { asAt, timeZone });
    return rewindPins([pin], { asAt, timeZone, historiesByPin, laterEvents });
  }

  test("the day ends at midnight in the company's time zone", () => {
    const histories = [
      buildHistory("before", "2027-06-01T22:59:00.000Z"),
      buildHistory("after", "2027-06-01T23:00:00.000Z", { outcome: "fail" }),
    ];
    expect(rewind(PIN, "2027-06-01", { histories })).toMatchObject([
      { status: "compliant", next_due: "2027-08-30" },
    ]);
  });

  test("a pin that was dropped later is absent", () => {
    expect(rewind(PIN, "2026-12-31", {})).toEqual([]);
  });

  test("a pin that already had a history is present, whatever its own date", () => {
    const histories = [buildHistory("first", "2026-12-30T09:00:00.000Z")];
    expect(rewind(PIN, "2026-12-31", { histories })).toHaveLength(1);
  });

  test("later renames and archiving are undone", () => {
    const laterEvents = [
      { pin_id: "pin", sequence: 2, before: { asset_ref: "First" } },
      { pin_id: "pin", sequence: 3, before: { asset_ref: "Second" } },
      { pin_id: "pin", sequence: 4, before: { archived: false } },
    ];
    expect(rewind({ ...PIN, archived: true }, "2027-02-01", { laterEvents })).toMatchObject([
      { asset_ref: "First", archived: false },
    ]);
  });
});

describe("filters", () => {
  test("a malformed value in the URL is ignored", () => {
    expect(
      parseReportFilters({ status: "constructor", as_at: "2027-02-30", due: "overdue" }),
    ).toMatchObject({ status: null, as_at: null, due: "overdue" });
  });

  test("the dates and the inspector must match the same history", () => {
    const historiesByPin = {
      pin: [
        buildHistory("june", "2027-06-01T09:00:00.000Z", { created_by: "sam" }),
        buildHistory("may", "2027-05-01T09:00:00.000Z", { created_by: "megan" }),
      ],
    };
    const filters = { from: "2027-06-01", person_id: "megan" };
    expect(filterPinRows([PIN], filters, { timeZone, historiesByPin })).toEqual([]);
  });

  test("the inspection dates end at midnight in the company's time zone", () => {
    const historiesByPin = { pin: [buildHistory("late", "2027-06-01T23:00:00.000Z")] };
    expect(filterPinRows([PIN], { to: "2027-06-01" }, { timeZone, historiesByPin })).toEqual([]);
  });

  test("the inspection dates start at midnight in the company's time zone", () => {
    const historiesByPin = { pin: [buildHistory("early", "2027-06-01T23:00:00.000Z")] };
    const filters = { from: "2027-06-02" };
    expect(filterPinRows([PIN], filters, { timeZone, historiesByPin })).toEqual([PIN]);
  });

  test("an export keeps the history that sets the status, even outside the dates", () => {
    const histories = [
      buildHistory("june", "2027-06-01T09:00:00.000Z"),
      buildHistory("march", "2027-03-01T09:00:00.000Z"),
    ];
    const selectHistories = createHistorySelector({ to: "2027-03-31" }, { timeZone });
    const row = { last_history_at: histories[0].effective_at };
    expect(selectHistories(row, histories)).toEqual(histories);
  });

  test("a report with no site filter is named after the only site that the member sees", () => {
    expect(getScopeName(createCatalog(), {})).toBe("site");
  });

  test("latest only keeps a correction together with its original", () => {
    const instant = "2027-06-01T09:00:00.000Z";
    const histories = [
      buildHistory("correction", instant, { supersedes_id: "original" }),
      buildHistory("original", instant),
      buildHistory("earlier", "2027-03-01T09:00:00.000Z"),
    ];
    const selectHistories = createHistorySelector({}, { timeZone, isLatestOnly: true });
    expect(selectHistories({ last_history_at: instant }, histories)).toEqual(histories.slice(0, 2));
  });

  test.each([
    ["8/1/2027", "2027-01-08"],
    ["08.01.2027", "2027-01-08"],
    [" 8 January 2027", "2027-01-08"],
    ["2027-01-08", "2027-01-08"],
    ["1/13/2027", null],
    ["30 Feb 2027", null],
    ["8/1/27", null],
  ])("the typed date %j is %j", (text, expectedDate) => {
    expect(parseTypedDate(text)).toBe(expectedDate);
  });
});

describe("defects", () => {
  const historiesByPin = groupHistoriesByPin(
    ["fail", "pass", "fail", "no_access", "fail", "no_access"].map((outcome, index) =>
      buildHistory(`history-${index}`, `2027-06-0${index + 1}T09:00:00.000Z`, {
        outcome,
        outcome_reason: `Reason ${index}`,
      }),
    ),
  );
  const context = { historiesByPin, tasksByPin: {}, catalog: createCatalog(), today, timeZone };

  test("a defect's age counts from the first fail since the last pass", () => {
    expect(listOpenDefects([PIN], context)).toMatchObject([
      { opened_on: "2027-06-03", age_days: 7 },
    ]);
  });

  test("a defect's findings are those of its latest fail", () => {
    expect(listOpenDefects([PIN], context)).toMatchObject([{ findings: ["Reason 4"] }]);
  });

  test("the oldest defect is listed first", () => {
    const recent = [buildHistory("fail", "2027-06-09T09:00:00.000Z", { outcome: "fail" })];
    const defects = listOpenDefects([{ id: "recent" }, PIN], {
      ...context,
      historiesByPin: { ...historiesByPin, recent },
    });
    expect(defects.map((defect) => defect.id)).toEqual(["pin", "recent"]);
  });

  test("access is outstanding while the latest history is a no-access attempt", () => {
    expect(listNoAccessPins([PIN], { historiesByPin })).toMatchObject([
      { attempt_count: 2, is_access_outstanding: true },
    ]);
  });
});

test("an audit event's changes are in a reader's words, with no id or hash", () => {
  const event = {
    before: { role: "operative", permissions: { site_ids: [], can_view_docs: true } },
    after: {
      role: "site_admin",
      permissions: { site_ids: ["site"], can_view_docs: true },
      history_hash: "ab",
    },
  };
  expect(listAuditChanges(event, { catalog: createCatalog(), timeZone })).toEqual([
    "Role: Operative → Site admin",
    "Sites: none → site",
  ]);
});
