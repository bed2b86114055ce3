import { chunk } from "es-toolkit";
import { getReadFilters } from "./readFilters.js";

const MAX_IN_VALUES = 30;
// Firestore allows 100 filters and orders in all, and repeats every filter for each `in` value.
const MAX_EXPANDED_FILTER_COUNT = 96;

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

/**
 * The lists of `[field, operator, value]` conditions that limit a query with `ownConditions` to what
 * the member may read. The query runs once with each list.
 */
export function listAccessConditions(membership, collection, ownConditions) {
  const fixedValues = Object.fromEntries(
    ownConditions
      .filter(([, operator]) => operator === "==")
      .map(([field, , value]) => [field, value]),
  );
  const alternatives = getReadFilters(membership, collection).flatMap((readFilter) =>
    expandReadFilter(readFilter, fixedValues, ownConditions.length),
  );
  return alternatives.some((conditions) => conditions.length === 0) ? [[]] : alternatives;
}
