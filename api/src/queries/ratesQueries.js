const getUnarchivedFilters = () => [["archived", "==", false]];

/** Includes the changes that an import has staged: pass the rows to `selectCurrentRates`. */
export const ratesQuery = {
  name: "rates",
  collection: "rates",
  getFilters: getUnarchivedFilters,
  isIncremental: true,
  indexedFields: ["code_key", "id"],
};

/** The rows of `ratesQuery` with one of `code_keys`: at most 20, the links of one template. */
export const linkedRatesQuery = {
  name: "linkedRates",
  collection: "rates",
  getFilters: (_membership, { code_keys }) => [
    ...getUnarchivedFilters(),
    ["code_key", "in", code_keys],
  ],
};

/** One row when the company has a schedule of rates. */
export const anyRateQuery = {
  name: "anyRate",
  collection: "rates",
  getFilters: getUnarchivedFilters,
  limit: 1,
};

/** The prices of a pin's histories that the member may read. */
export const pinPricesQuery = {
  name: "pinPrices",
  collection: "historyPrices",
  parameters: ["site_id", "drawing_id", "pin_id"],
};
