import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { addCalendarDays, getCalendarDate, getInstant } from "../calendar/index.js";
import {
  addMinutes,
  calculateWorkedMinutes,
  countBreakMinutes,
  createClockOutSchema,
  createEntryFormSchema,
  formatHours,
  getEntryFormValues,
  getEntryStartRange,
  getNewEntryFormValues,
  getWeekStart,
  hasTimeInPeriod,
  isClockOutForgotten,
  splitEntryByDay,
  sumMinutes,
  summarizeWeek,
  validateTimesheetEntry,
} from "./index.js";

const TIME_ZONE = "Europe/London";
const PROPERTY_OPTIONS = { seed: 11, numRuns: 300 };

/** `start` and `end` are UK clock times, as "2027-01-08 08:00". */
function buildEntry(start, end, overrides) {
  const toInstant = (text) => text && getInstant(...text.split(" "), TIME_ZONE);
  return {
    id: start,
    site_id: "site",
    start_at: toInstant(start),
    end_at: toInstant(end),
    break_min: 0,
    break_started_at: null,
    overtime_min: 0,
    travel_min: 0,
    archived: false,
    ...overrides,
  };
}

const validEntryArbitrary = fc
  .tuple(fc.nat(365 * 24 * 60), fc.array(fc.nat(360), { minLength: 4, maxLength: 4 }))
  .map(([startMinute, [standard_min, break_min, overtime_min, travel_min]]) => {
    const start_at = addMinutes("2027-01-01T00:00:00.000Z", startMinute);
    const end_at = addMinutes(start_at, standard_min + break_min + overtime_min + travel_min);
    return { start_at, end_at, standard_min, break_min, overtime_min, travel_min };
  });
const timeZoneArbitrary = fc.constantFrom(TIME_ZONE, "America/Santiago", "Australia/Lord_Howe");

describe("calculateWorkedMinutes", () => {
  test.each([
    ["a day with a break", "2027-01-08 08:00", "2027-01-08 16:30", 30, 480],
    ["a night when the clocks go forward", "2027-03-27 22:00", "2027-03-28 06:00", 0, 420],
    ["a night when the clocks go back", "2027-10-30 22:00", "2027-10-31 06:00", 0, 540],
  ])("counts %s", (_name, start, end, break_min, expectedMinutes) => {
    expect(calculateWorkedMinutes(buildEntry(start, end, { break_min }))).toBe(expectedMinutes);
  });

  test.each([
    [{ end_at: "2027-01-08T07:00:00Z" }, "shift_end_before_start"],
    [{ break_min: 61 }, "break_too_long"],
    [{ break_min: -1 }, "invalid_input"],
    [{ break_min: "30" }, "invalid_input"],
    [{ end_at: null }, "invalid_input"],
    [{ start_at: "2027-01-08T08:00" }, "invalid_input"],
  ])("refuses %j", (overrides, code) => {
    const entry = buildEntry("2027-01-08 08:00", "2027-01-08 09:00", overrides);

    expect(() => calculateWorkedMinutes(entry)).toThrow(expect.objectContaining({ code }));
  });
});

test.each([
  [480, "8.0"],
  [450, "7.5"],
  [435, "7.25"],
  [0, "0.0"],
])("formatHours shows %i minutes as %s", (minutes, expectedText) => {
  expect(formatHours(minutes)).toBe(expectedText);
});

describe("splitting by day and week", () => {
  test("a Sunday night shift counts in both weeks", () => {
    const entries = [buildEntry("2027-01-10 22:00", "2027-01-11 06:00", { break_min: 60 })];

    const totals = ["2027-01-04", "2027-01-11"].map(
      (monday) => summarizeWeek(entries, monday, TIME_ZONE).worked_min,
    );

    expect(totals).toEqual([105, 315]);
  });

  test("a week's query reaches back to a Sunday night shift", () => {
    const { earliest_start } = getEntryStartRange("2027-01-11", "2027-01-17", TIME_ZONE);

    expect(earliest_start).toBe("2027-01-10T00:00:00.000Z");
  });

  test.each([
    ["2027-01-11 00:00", false],
    ["2027-01-11 00:01", true],
  ])("a Sunday shift that ends at %s is listed in the next week: %s", (end, isListed) => {
    const week = { startDate: "2027-01-11", endDate: "2027-01-17" };

    expect(hasTimeInPeriod(buildEntry("2027-01-10 16:00", end), week, TIME_ZONE)).toBe(isListed);
  });

  test("a shift that ends at midnight stays on its own day", () => {
    const rows = splitEntryByDay(buildEntry("2027-06-06 16:00", "2027-06-07 00:00"), TIME_ZONE);

    expect(rows).toMatchObject([{ date: "2027-06-06", worked_min: 480 }]);
  });

  test.each([
    ["open", { end_at: null }],
    ["removed", { archived: true }],
    ["flagged", { validation_error: "shift_overlaps" }],
    ["impossible", { break_min: 600 }],
  ])("an entry that is %s adds nothing", (_name, overrides) => {
    const entries = [buildEntry("2027-01-08 08:00", "2027-01-08 16:00", overrides)];

    expect(summarizeWeek(entries, "2027-01-04", TIME_ZONE).worked_min).toBe(0);
  });

  test("the days' minutes of each kind add up to the entry's", () => {
    fc.assert(
      fc.property(validEntryArbitrary, timeZoneArbitrary, (entry, timeZone) => {
        const { standard_min, overtime_min, travel_min } = entry;
        const worked_min = calculateWorkedMinutes(entry);

        expect(sumMinutes(splitEntryByDay(entry, timeZone))).toEqual({
          worked_min,
          standard_min,
          overtime_min,
          travel_min,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("no day gets negative minutes", () => {
    fc.assert(
      fc.property(validEntryArbitrary, timeZoneArbitrary, (entry, timeZone) => {
        const minutes = splitEntryByDay(entry, timeZone).flatMap(({ date, ...row }) =>
          Object.values(row),
        );

        expect(Math.min(...minutes)).toBeGreaterThanOrEqual(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("an entry's week and the next hold all of its minutes", () => {
    fc.assert(
      fc.property(validEntryArbitrary, timeZoneArbitrary, (entry, timeZone) => {
        const monday = getWeekStart(getCalendarDate(entry.start_at, timeZone));
        const weeks = [monday, addCalendarDays(monday, 7)].map((date) =>
          summarizeWeek([entry], date, timeZone),
        );

        expect(sumBy(weeks, (week) => week.worked_min)).toBe(calculateWorkedMinutes(entry));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("validateTimesheetEntry", () => {
  const morning = buildEntry("2027-01-08 08:00", "2027-01-08 12:00");

  test.each([
    ["touches another", buildEntry("2027-01-08 12:00", "2027-01-08 16:00"), null],
    ["shares a minute", buildEntry("2027-01-08 11:59", "2027-01-08 16:00"), "shift_overlaps"],
    ["surrounds another", buildEntry("2027-01-08 07:00", "2027-01-08 16:00"), "shift_overlaps"],
    ["is still open from earlier", buildEntry("2027-01-08 06:00", null), "shift_overlaps"],
    ["was left open days ago", buildEntry("2027-01-05 06:00", null), null],
    ["lasts 24 hours", buildEntry("2027-01-09 08:00", "2027-01-10 08:00"), null],
    ["lasts over 24 hours", buildEntry("2027-01-09 08:00", "2027-01-10 08:01"), "shift_too_long"],
    [
      "has more overtime than work after its break",
      buildEntry("2027-01-09 08:00", "2027-01-09 09:00", { break_min: 15, overtime_min: 46 }),
      "extra_hours_too_long",
    ],
  ])("an entry that %s", (_name, entry, expectedCode) => {
    expect(validateTimesheetEntry(entry, [morning, entry])).toBe(expectedCode);
  });

  test("an entry can take the hours of a removed one", () => {
    const entry = buildEntry("2027-01-08 09:00", "2027-01-08 13:00");

    expect(validateTimesheetEntry(entry, [{ ...morning, archived: true }, entry])).toBeNull();
  });
});

test.each([
  ["2027-01-08T23:59:00.000Z", false],
  ["2027-01-09T00:00:00.000Z", true],
])("at %s a clock-in from 08:00 is forgotten: %s", (now, isForgotten) => {
  expect(isClockOutForgotten(buildEntry("2027-01-08 08:00", null), now)).toBe(isForgotten);
});

test("a running break adds nothing when the clock is behind its start", () => {
  const entry = { break_min: 10, break_started_at: "2027-01-08T12:00:00.000Z" };

  expect(countBreakMinutes(entry, "2027-01-08T11:55:00.000Z")).toBe(10);
});

describe("the entry form", () => {
  const options = { entries: [], now: "2027-11-01T12:00:00.000Z", timeZone: TIME_ZONE };
  const validValues = {
    ...getNewEntryFormValues({ date: "2027-11-01", site_id: "site" }),
    start_time: "08:00",
    end_time: "11:00",
  };

  test.each([
    [{ end_time: "07:00" }, "end_time", "The end is before the start."],
    [{ end_time: "12:01" }, "end_time", "That time has not happened yet."],
    [{ end_time: null }, "end_time", "Choose a time"],
    [{ break_min: "181" }, "break_min", "The break is longer than the shift."],
    [{ break_min: "0,5" }, "break_min", "Enter whole minutes, such as 30"],
    [{ site_id: null }, "site_id", "Choose a site"],
  ])("refuses %j with its reason", (overrides, field, message) => {
    const { error } = createEntryFormSchema(options).safeParse({ ...validValues, ...overrides });

    expect(error.issues).toMatchObject([{ path: [field], message }]);
  });

  test("an end in the repeated autumn hour survives an edit of the note", () => {
    const entry = buildEntry("2027-10-30 22:00", null, { end_at: "2027-10-31T01:30:00.000Z" });
    const values = { ...getEntryFormValues(entry, TIME_ZONE), note: "Night cover" };

    expect(createEntryFormSchema({ ...options, entry }).parse(values).end_at).toBe(entry.end_at);
  });

  test("giving an open entry its end also ends its break", () => {
    const entry = buildEntry("2027-11-01 08:00", null, { break_started_at: options.now });

    expect(
      createEntryFormSchema({ ...options, entry }).parse(validValues).break_started_at,
    ).toBeNull();
  });

  test("an open entry can be corrected and stay open", () => {
    const entry = buildEntry("2027-11-01 08:20", null);
    const values = { ...getEntryFormValues(entry, TIME_ZONE), start_time: "08:00" };

    expect(createEntryFormSchema({ ...options, entry }).parse(values)).toMatchObject({
      start_at: "2027-11-01T08:00:00.000Z",
      end_at: null,
    });
  });

  test.each([
    [{ break_min: "31" }, "break_min"],
    [{ overtime_min: "20", travel_min: "11" }, "overtime_min"],
  ])("clocking out of a 30-minute shift refuses %j beside %s", (values, field) => {
    const schema = createClockOutSchema(buildEntry("2027-11-01 11:30", null), options.now);

    expect(schema.safeParse({ ...validValues, ...values }).error.issues).toMatchObject([
      { path: [field] },
    ]);
  });
});
