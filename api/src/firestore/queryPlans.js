import { listAccessConditions } from "@threadmark/domain";

const COMPARATORS = {
  "==": (left, right) => left === right,
  "<": (left, right) => left !== null && left < right,
  "<=": (left, right) => left !== null && left <= right,
  ">": (left, right) => left !== null && left > right,
  ">=": (left, right) => left !== null && left >= right,
  "array-contains": (left, right) => left.includes(right),
};

// A query is defined once, in queries/, as:
//   name           unique; part of the phone's storage key
//   collection
//   parameters     fields that must equal the caller's `params`; with `id`, one document is read
//   getFilters     (membership, params) => further [field, operator, value] conditions
//   order, limit   [field, direction] and a count; the result is then not paged
//   isIncremental  after the first read, only documents past an `updated_at` cursor are read. For
//                  collections whose documents never leave the query's parameters
//   keepsRows      the phone keeps a row that has stopped matching the filters
//   indexedFields  string fields by which the phone finds stored rows without loading the list. Only
//                  those after the first may be null
// A list request is `{ query, params, membership }`.

function getParameterConditions({ query, params, membership }) {
  const conditions = (query.parameters ?? []).map((field) => [field, "==", params[field]]);
  return [["company_id", "==", membership.company_id], ...conditions];
}

function getFilterConditions({ query, params, membership }) {
  return query.getFilters?.(membership, params) ?? [];
}

function getAccessAlternatives(request) {
  const ownConditions = [...getParameterConditions(request), ...getFilterConditions(request)];
  return listAccessConditions(request.membership, request.query.collection, ownConditions);
}

/**
 * The Firestore queries, as `{ collection, conditions, order, limit }`, whose union is the list.
 * There are none when the member may read nothing in it. A delta leaves out the query's filters, so
 * that it also brings the documents that have stopped matching them.
 */
export function planQueries(request, { isDelta = false } = {}) {
  const { query } = request;
  return getAccessAlternatives(request).map((accessConditions) => ({
    collection: query.collection,
    conditions: [
      ...getParameterConditions(request),
      ...accessConditions,
      ...(isDelta ? [] : getFilterConditions(request)),
    ],
    order: query.isIncremental ? ["updated_at", "asc"] : query.order,
    limit: query.limit,
  }));
}

/** `field` may be a dotted path into a map. */
function createPredicate([field, operator, value]) {
  const path = field.split(".");
  const getField = (document) => path.reduce((parent, key) => parent[key], document);
  return (document) => COMPARATORS[operator](getField(document), value);
}

/** A predicate for documents that belong in the request's list. */
export function createListMatcher(request) {
  const conditions = [...getParameterConditions(request), ...getFilterConditions(request)];
  const predicates = conditions.map(createPredicate);
  return (document) => predicates.every((predicate) => predicate(document));
}
