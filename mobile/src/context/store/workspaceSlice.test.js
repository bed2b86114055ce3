import { selectCountChangingItems } from "./workspaceSlice.js";

test.each([
  ["waiting", 1],
  ["sent", 1],
  ["failed", 0],
])("a %s item gives %i changes to pin counts", (state, expectedCount) => {
  const queue = { history: { state, count_change: {} } };

  expect(selectCountChangingItems({ workspace: { queue } })).toHaveLength(expectedCount);
});
