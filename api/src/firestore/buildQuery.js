import { encodeTimestamps } from "@threadmark/domain";

/**
 * A plan from `planQueries` as a query of `sdk`, which is the full or the lite Firestore module. It
 * starts after `position`, the plan's part of a cursor.
 */
export function buildQuery(sdk, database, plan, position) {
  const constraints = plan.conditions.map(([field, operator, value]) =>
    sdk.where(field, operator, encodeTimestamps({ [field]: value })[field]),
  );
  if (plan.order) constraints.push(sdk.orderBy(...plan.order));
  if (position) {
    const updatedAt = new sdk.Timestamp(position.seconds, position.nanoseconds);
    constraints.push(sdk.orderBy(sdk.documentId()), sdk.startAfter(updatedAt, position.id));
  }
  if (plan.limit) constraints.push(sdk.limit(plan.limit));
  return sdk.query(sdk.collection(database, plan.collection), ...constraints);
}
