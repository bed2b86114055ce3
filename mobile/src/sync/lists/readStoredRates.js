import { linkedRatesQuery, ratesQuery } from "@threadmark/api";
import { compact, sortBy } from "es-toolkit";

/**
 * The rates on this phone, from the schedule and from each template's links. Makes no request. The
 * lists differ in age, so rows are oldest first: the last with a code is its latest known rate.
 */
export async function readStoredRates(lists) {
  const linkedParams = await lists.listStoredParams(linkedRatesQuery);
  const rowLists = await Promise.all([
    lists.read(ratesQuery),
    ...linkedParams.map((params) => lists.read(linkedRatesQuery, params)),
  ]);
  return sortBy(compact(rowLists).flat(), ["updated_at"]);
}
