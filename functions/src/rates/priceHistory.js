import {
  AppError,
  buildPricedLine,
  calculatePriceTotal,
  rateLinesSchema,
} from "@threadmark/domain";

async function readPricedLines(store, { company_id, rate_lines }) {
  const { success, data: lines } = rateLinesSchema.safeParse(rate_lines);
  if (!success) throw new AppError("rate_lines_invalid", "rate_lines does not match its schema");
  return Promise.all(
    lines.map(async ({ rate_id, quantity }) => {
      // A rate that has since been retired or replaced still applies: it is the one the user saw.
      const rate = await store.get("rates", rate_id);
      if (rate?.company_id !== company_id) {
        throw new AppError("rate_unknown", `Rate "${rate_id}" is not in company "${company_id}"`);
      }
      return buildPricedLine(rate, quantity);
    }),
  );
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
  store.update("historyPrices", history.id, {
    ...(await calculatePrice(store, historyPrice)),
    effective_at: history.effective_at,
  });
}
