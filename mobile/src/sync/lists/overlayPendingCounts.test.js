import { buildCountChange } from "../items/buildCountChange.js";
import { overlayPendingCounts } from "./overlayPendingCounts.js";

const NEW_PIN = { site_id: "site", drawing_id: "drawing", status: "not_inspected", next_due: null };
const countChange = buildCountChange(NEW_PIN, { ...NEW_PIN, status: "defect" });
const STORED_COUNTS = { not_inspected: { none: 2 } };
const CHANGED_COUNTS = { not_inspected: { none: 1 }, defect: { none: 1 } };

function getCounts({ id = "drawing", counts = STORED_COUNTS, first_attempt_at = null }) {
  const summary = { id, counts, updated_at: "2027-01-08T10:00:00.000Z" };
  return overlayPendingCounts([summary], [{ count_change: countChange, first_attempt_at }])[0]
    .counts;
}

test.each(["drawing", "site"])("an unsent change moves the counts of its %s", (id) => {
  expect(getCounts({ id })).toEqual(CHANGED_COUNTS);
});

test("an unsent change leaves another drawing's counts", () => {
  expect(getCounts({ id: "other-drawing" })).toEqual(STORED_COUNTS);
});

test("a sent change still applies to a summary from before it was sent", () => {
  expect(getCounts({ first_attempt_at: "2027-01-08T10:05:00.000Z" })).toEqual(CHANGED_COUNTS);
});

test.each([
  ["right", "2027-01-08T09:59:59.000Z"],
  ["a second ahead", "2027-01-08T10:00:01.000Z"],
])("a later summary is not changed again when the clock is %s", (_clock, first_attempt_at) => {
  expect(getCounts({ counts: CHANGED_COUNTS, first_attempt_at })).toEqual(CHANGED_COUNTS);
});

test("no count is negative after a colleague has changed the same pin", () => {
  expect(getCounts({ counts: { compliant: { none: 1 } } })).not.toHaveProperty("not_inspected");
});
