import { decodeSnapshot } from "@threadmark/domain";
import { orderBy, uniqBy } from "es-toolkit";

// A write is stamped slightly before it commits, so one that a read did not see can carry an earlier
// `updated_at` than one that it did. A cursor stays this far behind the read, and so cannot skip it.
export const CURSOR_LAG_MS = 2000;

/** Many documents share one `updated_at`, so a position keeps its nanoseconds and the document id. */
function getPosition(snapshot) {
  const { seconds, nanoseconds } = snapshot.get("updated_at");
  return { seconds, nanoseconds, id: snapshot.id };
}

/** A cursor has a position for each plan. It is null until a document has been read. */
function advanceCursor(cursor, snapshotLists, readAtMs) {
  const isSettled = (snapshot) => snapshot.get("updated_at").toMillis() < readAtMs - CURSOR_LAG_MS;
  const positions = snapshotLists.map((snapshots, planIndex) => {
    const lastSnapshot = snapshots.filter(isSettled).at(-1);
    return lastSnapshot ? getPosition(lastSnapshot) : (cursor?.[planIndex] ?? null);
  });
  return positions.some(Boolean) ? positions : null;
}

/** `{ rows, cursor }` from the snapshots of each of a query's plans, which may overlap. */
export function buildListResult(query, snapshotLists, { cursor, readAtMs }) {
  const rows = uniqBy(snapshotLists.flat(), ({ id }) => id).map(decodeSnapshot);
  if (query.isIncremental) return { rows, cursor: advanceCursor(cursor, snapshotLists, readAtMs) };
  if (!query.order) return { rows, cursor: null };
  const [field, direction] = query.order;
  return { rows: orderBy(rows, [field], [direction]).slice(0, query.limit), cursor: null };
}
