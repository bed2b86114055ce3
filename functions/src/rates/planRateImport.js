import { getRateCodeKey, indexRatesByCode, RATE_FIELDS } from "@threadmark/domain";
import { createHash } from "node:crypto";

/**
 * What a file would do to `currentRates`. Each of `added`, `changed` and `missing` is a list of
 * `{ before, after }`. The code of a refused row is not missing, so its rate is never retired.
 * `hash` lets the import check that it is doing what the preview showed.
 */
export function planRateImport(currentRates, { rates, refusedRows }) {
  const unmatchedRates = indexRatesByCode(currentRates);
  const added = [];
  const changed = [];
  for (const after of rates) {
    const key = getRateCodeKey(after.code);
    const before = unmatchedRates.get(key);
    unmatchedRates.delete(key);
    if (!before) added.push({ before: null, after });
    else if (RATE_FIELDS.some((field) => before[field] !== after[field])) {
      changed.push({ before, after });
    }
  }
  for (const { rate } of refusedRows) unmatchedRates.delete(getRateCodeKey(rate.code));
  const missing = [...unmatchedRates.values()].map((before) => ({ before, after: null }));

  const hash = createHash("sha256");
  for (const { before, after } of [...added, ...changed, ...missing]) {
    hash.update(JSON.stringify([before?.id, after]));
  }
  return { added, changed, missing, hash: hash.digest("hex") };
}
