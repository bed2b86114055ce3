import { orderBy } from "es-toolkit";

/** Codes are the same whatever their case or spacing. */
export function getRateCodeKey(code) {
  return code.trim().replace(/\s+/g, " ").toUpperCase();
}

export function getRatesVersion(company) {
  return company.rates_version ?? 0;
}

/**
 * The rates in force. An import takes many commits: it stages its changes under the next version,
 * and they all take effect when its last commit sets the company's `rates_version`.
 */
export function selectCurrentRates(rates, company) {
  const version = getRatesVersion(company);
  return rates.filter(
    (rate) =>
      !rate.archived &&
      rate.added_in_version <= version &&
      (rate.retired_in_version === null || rate.retired_in_version > version),
  );
}

export function indexRatesByCode(rates) {
  return new Map(rates.map((rate) => [rate.code_key, rate]));
}

/**
 * `{ ratesByCode, missingCodeKeys }` for `codeKeys`, each from the latest of `rateLists` that covers
 * it. A list is `{ codeKeys, rows, refreshedAt }`, with null `codeKeys` for the whole schedule. A list
 * from before `linkedAt` may predate the rate, so a code that it lacks is in neither result.
 */
export function selectLinkedRates(rateLists, { codeKeys, company, linkedAt = "" }) {
  const latestFirst = orderBy(rateLists, ["refreshedAt"], ["desc"]);
  const ratesByCode = new Map();
  const missingCodeKeys = [];
  for (const key of codeKeys) {
    const list = latestFirst.find((candidate) => candidate.codeKeys?.includes(key) ?? true);
    if (!list) continue;
    const [rate] = selectCurrentRates(
      list.rows.filter((row) => row.code_key === key),
      company,
    );
    if (rate) ratesByCode.set(key, rate);
    else if (list.refreshedAt >= linkedAt) missingCodeKeys.push(key);
  }
  return { ratesByCode, missingCodeKeys };
}
