/** Includes the changes that an import has staged: pass the rows to `selectCurrentRates`. */
export const ratesQuery = {
  name: "rates",
  collection: "rates",
  getFilters: () => [["archived", "==", false]],
  isIncremental: true,
};

/** The prices of a pin's histories that the member may read. */
export const pinPricesQuery = {
  name: "pinPrices",
  collection: "historyPrices",
  parameters: ["site_id", "drawing_id", "pin_id"],
};
