import {
  AppError,
  buildPricedLine,
  calculatePriceTotal,
  getRateCodeKey,
  rateLinesSchema,
} from "@threadmark/domain";
import { compact } from "es-toolkit";
import { listCurrentRates } from "./rateDocuments.js";

/** A rate that has since been retired or replaced still applies: it is the one the user saw. */
async function readRateById(store, companyId, rateId) {
  const rate = await store.get("rates", rateId);
  if (rate?.company_id !== companyId) {
    throw new AppError("rate_unknown", `Rate "${rateId}" is not in company "${companyId}"`);
  }
  return rate;
}

/** Undefined when no rate in force has `code`. */
async function readRateByCode(store, companyId, code) {
  const company = await store.get("companies", companyId);
  const [rate] = await listCurrentRates({ store, company }, { code_key: getRateCodeKey(code) });
  return rate;
}

/** A linked code that has left the schedule adds no line, as on the form. */
async function readPricedLines(store, { company_id, rate_lines }) {
  const { success, data: lines } = rateLinesSchema.safeParse(rate_lines);
  if (!success) throw new AppError("rate_lines_invalid", "rate_lines does not match its schema");
  const pricedLines = await Promise.all(
    lines.map(async ({ rate_id, rate_code, quantity }) => {
      const rate = rate_id
        ? await readRateById(store, company_id, rate_id)
        : await readRateByCode(store, company_id, rate_code);
      return rate && buildPricedLine(rate, quantity);
    }),
  );
  return compact(pricedLines);
}

async function calculatePrice(store, historyPrice) {
  try {
    const lines = await readPricedLines(store, historyPrice);
    return { priced_lines: lines, price_total: calculatePriceTotal(lines), validation_error: null };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { priced_lines: [], price_total: null, validation_error: error.code };
  }
}

/**
 * Completes the historyPrices document of `history`, if it has one. Lines that cannot be priced
 * leave an error code in `validation_error`, and no total.
 */
export async function priceHistory({ store }, history) {
  const historyPrice = await store.get("historyPrices", history.id);
  if (historyPrice?.company_id !== history.company_id) return;
  // A trigger can arrive twice, and a code's rate may have been replaced in between.
  const price = historyPrice.priced_lines ? {} : await calculatePrice(store, historyPrice);
  store.update("historyPrices", history.id, {
    ...price,
    effective_at: history.effective_at,
  });
}
