import { buildTagTombstone, listAttachedTags } from "./tagTombstones.js";

const tag = { id: "tag", drawing_id: "drawing", code: "A1", kind: "qr", pin_id: "pin" };
const tombstone = { ...buildTagTombstone(tag), updated_at: "2027-01-10T09:00:00.000Z" };

test.each([
  ["attached before its tombstone", "2027-01-09T09:00:00.000Z", 0],
  ["attached again after its tombstone", "2027-01-11T09:00:00.000Z", 1],
  ["queued", null, 1],
])("a tag that was %s (updated_at %s) is listed %i times", (_name, updated_at, expectedCount) => {
  expect(listAttachedTags([{ ...tag, updated_at }, tombstone])).toHaveLength(expectedCount);
});

test("a tombstone leaves other codes attached", () => {
  const otherTag = { ...tag, code: "B2", updated_at: "2027-01-09T09:00:00.000Z" };
  expect(listAttachedTags([otherTag, tombstone])).toEqual([otherTag]);
});
