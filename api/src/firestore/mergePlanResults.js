import { orderBy, uniqBy } from "es-toolkit";

/** One list from the rows of each of a query's plans, which may overlap. */
export function mergePlanResults(query, rowLists) {
  const rows = uniqBy(rowLists.flat(), (row) => row.id);
  if (!query.order) return rows;
  const [field, direction] = query.order;
  return orderBy(rows, [field], [direction]).slice(0, query.limit);
}
