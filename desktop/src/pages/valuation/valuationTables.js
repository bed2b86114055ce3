import { buildTable, listLocationColumns } from "../../exporters/buildTable.js";

const WORK_COLUMNS = [
  ...listLocationColumns((item) => item.pin),
  ["Done", "instant", (item) => item.history.effective_at],
  ["By", "text", (item) => item.history.created_by_name],
];

const RATE_COLUMNS = [
  ["Code", "text", (line) => line.code],
  ["Rate", "text", (line) => line.description],
  ["Unit", "text", (line) => line.unit],
  ["Unit price", "money", (line) => line.unit_price],
  ["Quantity", "number", (line) => line.quantity],
  ["Amount", "money", (line) => line.amount],
];

/** Each site's rates and then its rounding, so that the amounts add up to the histories' total. */
function listSummaryLines({ sites }) {
  return sites.flatMap(({ name, rates, rounding_difference }) => {
    const roundingLine = { description: "Rounding difference", amount: rounding_difference };
    const lines = Number(rounding_difference) === 0 ? rates : [...rates, roundingLine];
    return lines.map((line) => ({ ...line, site_name: name }));
  });
}

export function buildValuationTables(valuation, timeZone) {
  const siteColumn = ["Site", "text", (line) => line.site_name];
  const totalColumn = ["Price", "money", (item) => item.price_total];
  const lines = valuation.sites.flatMap((site) => site.rates.flatMap((rate) => rate.lines));
  return [
    buildTable("By rate", [siteColumn, ...RATE_COLUMNS], listSummaryLines(valuation)),
    buildTable("Lines", [...WORK_COLUMNS, ...RATE_COLUMNS], lines, timeZone),
    buildTable("Histories", [...WORK_COLUMNS, totalColumn], valuation.items, timeZone),
    buildTable("Not valued", WORK_COLUMNS, valuation.rejected_items, timeZone),
  ];
}
