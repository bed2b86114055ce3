import { partition, sortBy, uniq, uniqBy } from "es-toolkit";
import { listClientPlans, QUERY_DEFINITIONS } from "./listClientPlans.js";
import { SERVER_PLANS, SERVER_SUMS } from "./serverPlans.js";

const DIRECTIONS = { asc: "ASCENDING", desc: "DESCENDING" };

// Firestore indexes every key of a map and every item of a list, and refuses a document with more
// than 40,000 index entries. No query names these fields.
const UNINDEXED_FIELDS = {
  auditEvents: ["before", "after"],
  commandReceipts: ["result"],
  histories: ["answers", "media_ids"],
  historyPrices: ["rate_lines", "priced_lines"],
  invitations: ["permissions"],
  media: ["markup"],
  memberships: ["permissions", "drawing_ids"],
  pinSummaries: ["counts"],
  templates: ["fields", "rate_links"],
};

// Firestore deletes each of these documents some time after the field's instant.
const EXPIRY_FIELDS = { commandReceipts: "expires_at", invitationAttempts: "expires_at" };

/**
 * The composite index that `plan` needs: its equality fields, then its order, then its other range
 * or array fields. Null when single-field indexes serve it.
 */
export function getCompositeIndex({ collection, conditions, order }) {
  const [equalityFields, rangeFields] = partition(conditions, ([, operator]) =>
    ["==", "in"].includes(operator),
  ).map((group) => uniq(group.map(([field]) => field)).sort());
  const [orderField, direction = "asc"] = order ?? [];
  const sortedFields = uniq([orderField, ...rangeFields].filter(Boolean));
  if (sortedFields.length === 0 || equalityFields.length + sortedFields.length === 1) return null;

  const isArrayField = (fieldPath) =>
    conditions.some(([field, operator]) => field === fieldPath && operator === "array-contains");
  return {
    collectionGroup: collection,
    queryScope: "COLLECTION",
    fields: [
      ...equalityFields.map((fieldPath) => ({ fieldPath, order: DIRECTIONS.asc })),
      ...sortedFields.map((fieldPath) =>
        isArrayField(fieldPath)
          ? { fieldPath, arrayConfig: "CONTAINS" }
          : { fieldPath, order: DIRECTIONS[direction] },
      ),
    ],
  };
}

/** The content of firestore.indexes.json. */
export function buildIndexFile() {
  // A sum needs the same index as a query that is ordered by the summed field.
  const sumQueries = SERVER_SUMS.map(({ collection, field }) => ({
    collection,
    order: [field, "asc"],
  }));
  const plans = [
    ...[...QUERY_DEFINITIONS, ...sumQueries].flatMap(listClientPlans).map(({ plan }) => plan),
    ...Object.values(SERVER_PLANS),
  ];
  const indexes = plans.map(getCompositeIndex).filter(Boolean);
  const getKey = (index) => JSON.stringify(index);
  return {
    indexes: sortBy(uniqBy(indexes, getKey), [getKey]),
    fieldOverrides: [
      ...Object.entries(UNINDEXED_FIELDS).flatMap(([collectionGroup, fields]) =>
        fields.map((fieldPath) => ({ collectionGroup, fieldPath, indexes: [] })),
      ),
      ...Object.entries(EXPIRY_FIELDS).map(([collectionGroup, fieldPath]) => ({
        collectionGroup,
        fieldPath,
        ttl: true,
        indexes: [],
      })),
    ],
  };
}
