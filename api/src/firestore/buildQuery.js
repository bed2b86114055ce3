import { encodeTimestamps } from "@threadmark/domain";

/** Many documents share one `updated_at`, so a cursor keeps its nanoseconds and the document id. */
export function getCursor(snapshot) {
  const { seconds, nanoseconds } = snapshot.get("updated_at");
  return { seconds, nanoseconds, id: snapshot.id };
}

/** A plan from `planQueries` as a query of `sdk`, which is the full or the lite Firestore module. */
export function buildQuery(sdk, database, plan, cursor) {
  const constraints = plan.conditions.map(([field, operator, value]) =>
    sdk.where(field, operator, encodeTimestamps({ [field]: value })[field]),
  );
  if (plan.order) constraints.push(sdk.orderBy(...plan.order));
  if (cursor) {
    const updatedAt = new sdk.Timestamp(cursor.seconds, cursor.nanoseconds);
    constraints.push(sdk.orderBy(sdk.documentId()), sdk.startAfter(updatedAt, cursor.id));
  }
  if (plan.limit) constraints.push(sdk.limit(plan.limit));
  return sdk.query(sdk.collection(database, plan.collection), ...constraints);
}
