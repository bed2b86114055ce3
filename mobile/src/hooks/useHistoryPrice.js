import { pinPricesQuery } from "@threadmark/api";
import {
  buildPricedLine,
  buildUnpricedLine,
  priceRateLines,
  restoreRateLines,
} from "@threadmark/domain";
import { compact } from "es-toolkit";
import { useList } from "./useList.js";
import { useStoredRateLists } from "./useStoredRateLists.js";

function estimatePrice({ rate_lines }, rates) {
  const lines = rate_lines.map(({ rate_id, rate_code, quantity }) => {
    if (rate_code) return buildUnpricedLine(rate_code, quantity);
    const rate = rates.find(({ id }) => id === rate_id);
    return rate && buildPricedLine(rate, quantity);
  });
  if (!lines.every(Boolean)) return { priced_lines: [], price_total: null };
  return {
    priced_lines: lines,
    price_total: priceRateLines(restoreRateLines(lines)).total ?? null,
  };
}

/**
 * A history's historyPrices document, or null when it has none that the member may read. Until the
 * server has priced it, `is_estimate` is true and the phone's rates give the lines, where they can.
 */
export function useHistoryPrice({ id, site_id, drawing_id, pin_id }) {
  const { rows } = useList(pinPricesQuery, { site_id, drawing_id, pin_id });
  const price = rows.find((row) => row.id === id) ?? null;
  const isEstimate = price !== null && !price.priced_lines;
  const rateIds = isEstimate ? compact(price.rate_lines.map((line) => line.rate_id)) : [];
  const rates = useStoredRateLists("id", rateIds).flatMap((list) => list.rows);
  return isEstimate ? { ...price, ...estimatePrice(price, rates), is_estimate: true } : price;
}
