import { getReadFilters } from "@threadmark/domain";
import { chunk } from "es-toolkit";

const MAX_IN_VALUES = 30;
// Firestore allows 100 filters and orders in all, and repeats every filter for each `in` value.
const MAX_EXPANDED_FILTER_COUNT = 96;

const COMPARATORS = {
  "==": (left, right) => left === right,
  "<": (left, right) => left !== null && left < right,
  "<=": (left, right) => left !== null && left <= right,
  ">": (left, right) => left !== null && left > right,
  ">=": (left, right) => left !== null && left >= right,
};

// A query is defined once, in queries/, as:
//   name           unique; part of the phone's storage key
//   collection
//   parameters     fields that must equal the caller's `params`; with `id`, one document is read
//   getFilters     (membership, params) => further [field, operator, value] conditions
//   order, limit   [field, direction] and a count; the result is then not paged
//   isIncremental  after the first read, only documents past an `updated_at` cursor are read. For
//                  collections whose documents never leave the query's parameters
// A list request is `{ query, params, membership }`.

function getParameterConditions({ query, params, membership }) {
  const conditions = (query.parameters ?? []).map((field) => [field, "==", params[field]]);
  return [["company_id", "==", membership.company_id], ...conditions];
}

function getFilterConditions({ query, params, membership }) {
  return query.getFilters?.(membership, params) ?? [];
}

/** The alternative lists of conditions that together cover one read filter. */
function expandReadFilter(readFilter, fixedValues, ownConditionCount) {
  const conditionCount = ownConditionCount + Object.keys(readFilter).length;
  const groupSize = Math.min(MAX_IN_VALUES, Math.floor(MAX_EXPANDED_FILTER_COUNT / conditionCount));
  let alternatives = [[]];
  for (const [field, values] of Object.entries(readFilter)) {
    if (field in fixedValues) {
      if (!values.includes(fixedValues[field])) return [];
      continue;
    }
    const conditions = chunk(values, groupSize).map((group) =>
      group.length === 1 ? [field, "==", group[0]] : [field, "in", group],
    );
    alternatives = alternatives.flatMap((list) =>
      conditions.map((condition) => [...list, condition]),
    );
  }
  return alternatives;
}

function getAccessAlternatives(request) {
  const { query, membership } = request;
  const ownConditions = [...getParameterConditions(request), ...getFilterConditions(request)];
  const fixedValues = Object.fromEntries(
    ownConditions
      .filter(([, operator]) => operator === "==")
      .map(([field, , value]) => [field, value]),
  );
  const alternatives = getReadFilters(membership, query.collection).flatMap((readFilter) =>
    expandReadFilter(readFilter, fixedValues, ownConditions.length),
  );
  return alternatives.some((conditions) => conditions.length === 0) ? [[]] : alternatives;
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

function createMatcher(conditions) {
  return (document) =>
    conditions.every(([field, operator, value]) => COMPARATORS[operator](document[field], value));
}

/** A predicate for documents inside the request's parameters, whatever its filters say. */
export function createScopeMatcher(request) {
  return createMatcher(getParameterConditions(request));
}

/** A predicate for documents that belong in the request's list. */
export function createListMatcher(request) {
  return createMatcher([...getParameterConditions(request), ...getFilterConditions(request)]);
}
