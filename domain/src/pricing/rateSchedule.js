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
