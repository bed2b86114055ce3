import { overlayPendingRows } from "./overlayPendingRows.js";

const SENT_AT = "2027-01-10T10:00:00.000Z";
const task = { id: "task", state: "open", updated_at: "2027-01-10T09:00:00.000Z" };
const isOpen = (row) => row.state === "open";
const buildChange = (data, overrides) => ({
  id: "task",
  data,
  state: "waiting",
  sent_at: null,
  ...overrides,
});

test("a queued document shows, marked as waiting", () => {
  expect(overlayPendingRows([], [buildChange({ state: "open" })], isOpen)).toEqual([
    { id: "task", state: "open", sync_state: "waiting" },
  ]);
});

test("a queued change can take a row out of its list", () => {
  expect(overlayPendingRows([task], [buildChange({ state: "done" })], isOpen)).toEqual([]);
});

test("a sent change shows until the server's copy arrives", () => {
  const change = buildChange({ title: "New" }, { state: "sent", sent_at: SENT_AT });

  expect(overlayPendingRows([task], [change], isOpen)).toEqual([{ ...task, title: "New" }]);
});

test("the server's later copy wins over a sent change", () => {
  const rows = [{ ...task, title: "Newer", updated_at: "2027-01-10T11:00:00.000Z" }];
  const change = buildChange({ title: "New" }, { state: "sent", sent_at: SENT_AT });

  expect(overlayPendingRows(rows, [change], isOpen)).toBe(rows);
});
