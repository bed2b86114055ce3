import { getPeriodBounds, parseTypedDate, resolvePeriod } from "./reportPeriods.js";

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

test("a period that starts after its default end is put in order", () => {
  const defaults = { from: "2027-01-01", to: "2027-01-31" };
  expect(resolvePeriod({ from: "2027-03-01", to: null }, defaults)).toEqual({
    from: "2027-01-31",
    to: "2027-03-01",
  });
});
