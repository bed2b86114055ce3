import {
  getPeriodBounds,
  listNamedPeriods,
  parseTypedDate,
  resolvePeriod,
} from "./reportPeriods.js";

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

test("a period includes the whole of its last day in the company's time zone", () => {
  expect(getPeriodBounds({ from: "2027-06-01", to: "2027-06-30" }, "Europe/London")).toEqual({
    start_at: "2027-05-31T23:00:00.000Z",
    end_at: "2027-06-30T23:00:00.000Z",
  });
});

test.each([
  ["2027-01-10", "This week", "2027-01-04", "2027-01-10"],
  ["2027-01-04", "Last week", "2026-12-28", "2027-01-03"],
  ["2027-12-31", "This month", "2027-12-01", "2027-12-31"],
  ["2027-01-31", "Last month", "2026-12-01", "2026-12-31"],
  ["2028-03-31", "Last month", "2028-02-01", "2028-02-29"],
])("on %s, %s runs from %s to %s", (today, label, from, to) => {
  expect(listNamedPeriods(today)).toContainEqual({ label, from, to });
});

test("a period that starts after its default end is put in order", () => {
  const defaults = { from: "2027-01-01", to: "2027-01-31" };
  expect(resolvePeriod({ from: "2027-03-01", to: null }, defaults)).toEqual({
    from: "2027-01-31",
    to: "2027-03-01",
  });
});
