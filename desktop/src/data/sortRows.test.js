import { sortRows } from "./sortRows.js";

const sortValues = (values, sort) =>
  sortRows(
    values.map((value) => ({ value })),
    sort,
  ).map((row) => row.value);

test("references sort by their numbers", () => {
  expect(sortValues(["FD-10", "FD-2"], "value")).toEqual(["FD-2", "FD-10"]);
});

test.each([
  ["value", [1, 2, null]],
  ["-value", [2, 1, null]],
])("the sort %j puts an empty value last", (sort, expectedValues) => {
  expect(sortValues([1, null, 2], sort)).toEqual(expectedValues);
});
