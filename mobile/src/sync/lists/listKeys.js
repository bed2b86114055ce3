import { planQueries } from "@threadmark/api";

/** The start of the key of each list of `query`. */
export function getListKeyPrefix(query) {
  return `${query.name}:`;
}

/** The start of the key of each list of `query` whose parameters are those in `params`. */
export function getParameterKeyPrefix(query, params) {
  const parameterValues = (query.parameters ?? []).map((field) => params[field]);
  return [query.name, ...parameterValues, ""].join(":");
}

/** Identifies a list by the values that shape it, so unrelated `params` make no difference. */
export function getListKey({ query, params, membership }) {
  const filterValues = (query.getFilters?.(membership, params) ?? []).map(([, , value]) => value);
  return getParameterKeyPrefix(query, params) + [...filterValues, query.limit ?? "all"].join(":");
}

/** Each start of `key` that ends with a separator. */
export function listKeyPrefixes(key) {
  return [...key.matchAll(/:/g)].map(({ index }) => key.slice(0, index + 1));
}

/** Changes when the member's access changes what the list holds, which invalidates its cursor. */
export function getAccessSignature(request) {
  return JSON.stringify(planQueries(request).map((plan) => plan.conditions));
}
