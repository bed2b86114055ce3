import { linkedRatesQuery, ratesQuery } from "@threadmark/api";

/**
 * The schedule and each template's linked rates that are on this phone, in the form that
 * `selectLinkedRates` takes, with only the rows whose `field` is one of `values`. Makes no request.
 */
export async function readStoredRateLists(lists, field, values) {
  const readRateList = async (query, params) => ({
    codeKeys: params.code_keys ?? null,
    rows: await lists.findRows(query, params, field, values),
    refreshedAt: await lists.readRefreshTime(query, params),
  });
  const linkedParams = await lists.listStoredParams(linkedRatesQuery);
  const rateLists = await Promise.all([
    readRateList(ratesQuery, {}),
    ...linkedParams.map((params) => readRateList(linkedRatesQuery, params)),
  ]);
  return rateLists.filter(({ rows, refreshedAt }) => rows && refreshedAt);
}
