import { createAction, createSelector } from "@reduxjs/toolkit";
import { groupBy, keyBy, omit } from "es-toolkit";
import { listPendingChanges } from "../../sync/lists/overlayPendingRows.js";
import { findBlockedIds } from "../../sync/queue/selectReadyItems.js";

// The open company's data. This is a plain reducer because createSlice freezes every row that it is
// given, which costs more than the rest of opening a 5,000-pin drawing.
const emptyState = { lists: {}, queue: {}, progress: {}, drafts: {}, values: {} };

export const workspaceOpened = createAction("workspace/opened");
export const workspaceClosed = createAction("workspace/closed");
/** Sets one entry of `lists`, `queue`, `progress`, `drafts` or `values`. Null removes it. */
export const entryChanged = createAction("workspace/entryChanged", (table, key, value) => ({
  payload: { table, key, value },
}));

export default function reduceWorkspace(state = emptyState, { type, payload }) {
  switch (type) {
    case workspaceOpened.type:
      return {
        ...emptyState,
        queue: keyBy(payload.items, ({ id }) => id),
        drafts: keyBy(payload.drafts, ({ id }) => id),
        values: Object.fromEntries(payload.values.map(({ id, value }) => [id, value])),
      };
    case workspaceClosed.type:
      return emptyState;
    case entryChanged.type: {
      const { table, key, value } = payload;
      return {
        ...state,
        [table]: value === null ? omit(state[table], [key]) : { ...state[table], [key]: value },
      };
    }
    default:
      return state;
  }
}

const NO_CHANGES = [];

export const selectDrafts = createSelector((state) => state.workspace.drafts, Object.values);

const selectQueueItems = createSelector(
  (state) => state.workspace.queue,
  (queue) => Object.values(queue).sort((left, right) => left.sequence - right.sequence),
);

export const selectUnsentItems = createSelector(selectQueueItems, (items) =>
  items.filter((item) => item.state !== "sent"),
);

/** A refused item, or one that waits for it, is not on its way to the record and changes no count. */
export const selectCountChangingItems = createSelector(selectQueueItems, (items) => {
  const blockedIds = findBlockedIds(items);
  return items.filter((item) => item.count_change && !blockedIds.has(item.id));
});

const changesByItem = new WeakMap();

// The same objects for the same item, so that a list whose own changes are the same is not rebuilt.
function getPendingChanges(item) {
  if (!changesByItem.has(item)) changesByItem.set(item, listPendingChanges(item));
  return changesByItem.get(item);
}

const selectChangesByCollection = createSelector(selectQueueItems, (items) =>
  groupBy(items.flatMap(getPendingChanges), (change) => change.collection),
);

export function selectPendingChanges(state, collection) {
  return selectChangesByCollection(state)[collection] ?? NO_CHANGES;
}
