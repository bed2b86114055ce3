import { planQueries } from "@threadmark/api";

/** The start of the key of each list of `query`. */
export function getListKeyPrefix(query) {
  return `${query.name}:`;
}

/** Identifies a list by the values that shape it, so unrelated `params` make no difference. */
export function getListKey({ query, params, membership }) {
  const parameterValues = (query.parameters ?? []).map((field) => params[field]);
  const filterValues = (query.getFilters?.(membership, params) ?? []).map(([, , value]) => value);
  return (
    getListKeyPrefix(query) + [...parameterValues, ...filterValues, query.limit ?? "all"].join(":")
  );
}

/** Changes when the member's access changes what the list holds, which invalidates its cursor. */
export function getAccessSignature(request) {
  return JSON.stringify(planQueries(request).map((plan) => plan.conditions));
}
