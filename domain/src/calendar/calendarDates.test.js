import fc from "fast-check";
import {
  addCalendarDays,
  countDaysBetween,
  getInstant,
  getLocalDateTime,
  parseInstant,
} from "./calendarDates.js";
import { formatDateTime, formatDueDate } from "./dateFormatting.js";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const instantArbitrary = fc
  .date({ min: new Date("2020-01-01"), max: new Date("2040-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const timeZoneArbitrary = fc.constantFrom(
  "Europe/London",
  "America/Sao_Paulo",
  "Asia/Kolkata",
  "Pacific/Auckland",
);

test("a wall-clock time survives the round trip through an instant", () => {
  fc.assert(
    fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
      const local = getLocalDateTime(instant, timeZone);
      expect(getLocalDateTime(getInstant(local.date, local.time, timeZone), timeZone)).toEqual(
        local,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("counting days undoes adding them", () => {
  fc.assert(
    fc.property(instantArbitrary, fc.integer({ min: -4000, max: 4000 }), (instant, dayCount) => {
      const date = instant.slice(0, 10);
      expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a time that the clocks skip is taken after the change", () => {
  expect(getInstant("2027-03-28", "01:30")).toBe("2027-03-28T01:30:00.000Z");
});

test("a time that occurs twice is the first", () => {
  expect(getInstant("2027-10-31", "01:30")).toBe("2027-10-31T00:30:00.000Z");
});

test.each(["2027-01-10", "2027-01-10T09:00", "2027-02-30T09:00:00Z", "soon", null])(
  "%p is not an instant",
  (value) => {
    expect(() => parseInstant(value)).toThrow(expect.objectContaining({ code: "invalid_input" }));
  },
);

test("a time is shown on the company's clock", () => {
  expect(formatDateTime("2027-05-31T23:30:00Z", "Europe/London")).toBe("1 Jun 2027, 00:30");
});

test.each([
  ["2026-12-02", "39 days overdue"],
  ["2027-01-10", "Today"],
  ["2027-04-07", "7 Apr 2027"],
])("the due date %s reads %p", (dueDate, expectedText) => {
  expect(formatDueDate(dueDate, "2027-01-10")).toBe(expectedText);
});

test.each([
  ["12", "am", "00:30"],
  ["8", "am", "08:30"],
  ["12", "pm", "12:30"],
  ["4", "PM", "16:30"],
])(
  "a formatter forced to a 12-hour clock gives %s:30 %s as %s",
  (hour, dayPeriod, expectedTime) => {
    const parts = Object.entries({ hour, minute: "30", dayPeriod }).map(([type, value]) => ({
      type,
      value,
    }));
    jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts").mockReturnValueOnce(parts);
    expect(getLocalDateTime("2027-01-08T00:00:00Z").time).toBe(expectedTime);
  },
);
