import { decodeSnapshot } from "@threadmark/domain";
import { orderBy, uniqBy } from "es-toolkit";

/** Many documents share one `updated_at`, so a position keeps its nanoseconds and the document id. */
function getPosition(snapshot) {
  const { seconds, nanoseconds } = snapshot.get("updated_at");
  return { seconds, nanoseconds, id: snapshot.id };
}

/** A cursor has a position for each plan. It is null until a document has been read. */
function advanceCursor(cursor, snapshotLists) {
  const positions = snapshotLists.map((snapshots, planIndex) =>
    snapshots.length > 0 ? getPosition(snapshots.at(-1)) : (cursor?.[planIndex] ?? null),
  );
  return positions.some(Boolean) ? positions : null;
}

/** `{ rows, cursor }` from the snapshots of each of a query's plans, which may overlap. */
export function buildListResult(query, snapshotLists, cursor) {
  const rows = uniqBy(snapshotLists.flat(), ({ id }) => id).map(decodeSnapshot);
  if (query.isIncremental) return { rows, cursor: advanceCursor(cursor, snapshotLists) };
  if (!query.order) return { rows, cursor: null };
  const [field, direction] = query.order;
  return { rows: orderBy(rows, [field], [direction]).slice(0, query.limit), cursor: null };
}
