import { listAuditChanges } from "./auditEventText.js";
import { listNoAccessPins, listOpenDefects } from "./defects.js";
import { buildPinRecord, listPinDetails } from "./pinRecord.js";
import { buildCatalog, groupHistoriesByPin, listPinRows, rewindPins } from "./pinRows.js";
import {
  createHistorySelector,
  filterPinRows,
  getScopeName,
  parseReportFilters,
} from "./reportFilters.js";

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

describe("catalog", () => {
  test("floors are in the order of their levels, whatever their names", () => {
    const { sites, buildings } = createCatalog();
    const floors = [
      { id: "first", name: "First floor", level: 1, building_id: "building" },
      { id: "ground", name: "Ground floor", level: 0, building_id: "building" },
    ];
    const catalog = buildCatalog({ sites, buildings, floors, drawings: [], templates: [] });
    expect(catalog.floors.map((floor) => floor.id)).toEqual(["ground", "first"]);
  });

  test("a template family is named after its newest version", () => {
    const templates = [2, 1].map((version) => ({ template_family_id: "family", version }));
    const catalog = buildCatalog({ ...createCatalog(), templates });
    expect(catalog.templatesByFamily.family.version).toBe(2);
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

  test("a pin that still needs access is listed before one with more attempts", () => {
    const inspected = ["pass", "no_access", "no_access", "no_access"].map((outcome, index) =>
      buildHistory(`visit-${index}`, `2027-06-0${9 - index}T09:00:00.000Z`, { outcome }),
    );
    const pins = listNoAccessPins([{ id: "inspected" }, PIN], {
      historiesByPin: { ...historiesByPin, inspected },
    });
    expect(pins.map((pin) => pin.id)).toEqual(["pin", "inspected"]);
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

describe("a pin's whole record", () => {
  const RENAME_EVENT = {
    pin_id: "pin",
    sequence: 2,
    entity_collection: "pins",
    occurred_at: "2027-05-01T09:00:00.000Z",
    before: { asset_ref: "FD-0" },
  };

  function buildRecord(documents, asAt) {
    const emptyLists = { histories: [], tags: [], messages: [], events: [] };
    const options = { catalog: createCatalog(), asAt, timeZone };
    return buildPinRecord(
      { pin: { next_due: null, ...PIN }, ...emptyLists, ...documents },
      options,
    );
  }

  test("an archived pin's details say so", () => {
    const record = buildRecord({ pin: { ...PIN, next_due: null, archived: true } });
    expect(listPinDetails(record, today).at(-1).label).toBe("Archived");
  });

  test("an overdue date is a finding", () => {
    const record = buildRecord({ pin: { ...PIN, next_due: "2027-06-09" } });
    expect(listPinDetails(record, today).at(-1)).toMatchObject({
      label: "Next due",
      is_finding: true,
    });
  });

  test("messages are in the order that they arrived", () => {
    const messages = ["2027-02-02", "2027-02-01"].map((received_at) => ({ received_at }));
    expect(buildRecord({ messages }).messages).toEqual([messages[1], messages[0]]);
  });

  test("as at a past date, a later history is left out", () => {
    const histories = [buildHistory("later", "2027-05-01T09:00:00.000Z")];
    expect(buildRecord({ histories }, "2027-04-30").histories).toEqual([]);
  });

  test("as at a past date, the pin has the reference that it had then", () => {
    expect(buildRecord({ events: [RENAME_EVENT] }, "2027-04-30").row.asset_ref).toBe("FD-0");
  });

  test("as at a past date, later changes, messages and today's tags are left out", () => {
    const documents = {
      events: [RENAME_EVENT],
      messages: [{ received_at: "2027-04-30T23:00:00.000Z" }],
      tags: [{ kind: "qr", code: "A1" }],
    };
    expect(buildRecord(documents, "2027-04-30")).toMatchObject({
      events: [],
      messages: [],
      tags: [],
    });
  });
});
