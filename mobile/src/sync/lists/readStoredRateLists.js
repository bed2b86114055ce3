import { linkedRatesQuery, ratesQuery } from "@threadmark/api";

/**
 * The schedule and each template's linked rates that are on this phone, in the form that
 * `selectLinkedRates` takes. Makes no request.
 */
export async function readStoredRateLists(lists) {
  const readRateList = async (query, params) => ({
    codeKeys: params.code_keys ?? null,
    rows: await lists.read(query, params),
    refreshedAt: await lists.readRefreshTime(query, params),
  });
  const linkedParams = await lists.listStoredParams(linkedRatesQuery);
  const rateLists = await Promise.all([
    readRateList(ratesQuery, {}),
    ...linkedParams.map((params) => readRateList(linkedRatesQuery, params)),
  ]);
  return rateLists.filter(({ rows, refreshedAt }) => rows && refreshedAt);
}
