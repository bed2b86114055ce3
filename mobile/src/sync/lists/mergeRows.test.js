import { mergeChangedRows, selectLatestRows } from "./mergeRows.js";

test("a late response does not replace a newer copy of a row", () => {
  const newerRow = { id: "pin", status: "defect", updated_at: "2027-01-10T09:00:01.000Z" };
  const olderRow = { id: "pin", status: "compliant", updated_at: "2027-01-10T09:00:00.000Z" };

  expect(mergeChangedRows([newerRow], [olderRow], () => true)).toEqual([newerRow]);
});

test("of two lists' copies of a row, the later is selected", () => {
  const earlierRow = { id: "site", updated_at: "2027-01-08T10:00:00.000Z" };
  const laterRow = { id: "site", updated_at: "2027-01-08T11:00:00.000Z" };

  expect(selectLatestRows([earlierRow], [laterRow])).toEqual([laterRow]);
  expect(selectLatestRows([laterRow], [earlierRow])).toEqual([laterRow]);
});
