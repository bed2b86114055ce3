import { createQueueItem } from "../../sync/queue/createQueueItem.js";
import { selectCountChangingItems } from "./workspaceSlice.js";

const buildItem = (fields) => createQueueItem({ count_change: {}, ...fields });
const selectItems = (queue) => selectCountChangingItems({ workspace: { queue } });

test.each([
  ["waiting", 1],
  ["sent", 1],
  ["failed", 0],
])("a %s item gives %i changes to pin counts", (state, expectedCount) => {
  expect(selectItems({ history: buildItem({ id: "history", state }) })).toHaveLength(expectedCount);
});

test("a history on a refused pin changes no count", () => {
  const pin = buildItem({ id: "pin", sequence: 0, state: "failed" });
  const history = buildItem({ id: "history", sequence: 1, state: "waiting", depends_on: ["pin"] });

  expect(selectItems({ pin, history })).toEqual([]);
});
