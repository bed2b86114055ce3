/** The documents that a queue item writes or previews, each with the item's state. */
export function listPendingChanges(item) {
  return [...item.writes, ...item.previews].map(({ collection, id, data, scope = data }) => ({
    collection,
    id,
    data,
    scope,
    state: item.state,
    sent_at: item.sent_at,
  }));
}

/**
 * `rows` with queued `changes` applied in order, so that work shows at once. Such a row has
 * `sync_state` "waiting" or "failed". A sent change still applies until the server's copy arrives.
 */
export function overlayPendingRows(rows, changes, belongsInList) {
  if (changes.length === 0) return rows;
  const serverRows = new Map(rows.map((row) => [row.id, row]));
  const changedRows = new Map();
  for (const { id, data, state, sent_at } of changes) {
    const isSent = state === "sent";
    if (isSent && serverRows.get(id)?.updated_at >= sent_at) continue;
    const row = changedRows.get(id) ?? serverRows.get(id);
    changedRows.set(id, { ...row, ...data, id, sync_state: isSent ? row?.sync_state : state });
  }
  const isListed = (row) => !changedRows.has(row.id) || belongsInList(row);
  const addedRows = [...changedRows.values()].filter(
    (row) => !serverRows.has(row.id) && belongsInList(row),
  );
  if (addedRows.length === 0 && ![...changedRows.keys()].some((id) => serverRows.has(id)))
    return rows;
  return [...rows.map((row) => changedRows.get(row.id) ?? row).filter(isListed), ...addedRows];
}
