import { groupBy, keyBy, partition } from "es-toolkit";
import { getCountedHistories, getSupersededIds } from "../pins/pinState.js";
import { ExactDecimal, formatMoney, roundMoney, sumMoney } from "../pricing/money.js";
import { compareText } from "../vocabulary/formatting.js";

/** "+£0.01" or "−£0.02". */
export function formatMoneyDifference(amount) {
  const difference = new ExactDecimal(amount);
  return `${difference.isNegative() ? "−" : "+"}${formatMoney(difference.abs())}`;
}

/** The `total` of the histories, and by how much it exceeds the sum of the rounded `amounts`. */
function reconcileTotals(amounts, items) {
  const total = sumMoney(items.map((item) => item.price_total));
  const subtotal = sumMoney(amounts);
  const difference = roundMoney(new ExactDecimal(total).minus(subtotal));
  return { subtotal, rounding_difference: difference, total };
}

/** One entry a code, unit and price, because a code's price can change within a period. */
function listRateTotals(items) {
  const lines = items.flatMap((item) =>
    item.priced_lines.map((line, lineIndex) => ({
      ...line,
      id: `${item.id}_${lineIndex}`,
      pin: item.pin,
      history: item.history,
      amount: new ExactDecimal(line.quantity).times(line.unit_price).toFixed(),
    })),
  );
  const getRateKey = (line) => `${line.code} | ${line.unit} | ${roundMoney(line.unit_price)}`;
  return Object.entries(groupBy(lines, getRateKey))
    .map(([id, rateLines]) => {
      const { code, description, unit, unit_price } = rateLines[0];
      const quantity = rateLines.reduce(
        (sum, line) => sum.plus(line.quantity),
        new ExactDecimal(0),
      );
      return {
        id,
        code,
        description,
        unit,
        unit_price,
        quantity: quantity.toFixed(),
        amount: sumMoney(rateLines.map((line) => line.amount)),
        lines: rateLines,
      };
    })
    .sort((left, right) => compareText(left.id, right.id));
}

function valueSite(items) {
  const rates = listRateTotals(items);
  const amounts = rates.map((rate) => rate.amount);
  return {
    id: items[0].pin.site_id,
    name: items[0].pin.site_name,
    rates,
    ...reconcileTotals(amounts, items),
  };
}

/**
 * Priced work by site and rate. `histories` are all those of the period, which includes their
 * corrections. `items` are the priced histories that count; `rejected_items` are those that the
 * server could not accept or price. A corrected history is in neither.
 */
export function buildValuation({ prices, histories, pinRows }) {
  const historiesById = keyBy(histories, (history) => history.id);
  const pinsById = keyBy(pinRows, (row) => row.id);
  const countedIds = new Set(getCountedHistories(histories).map((history) => history.id));
  const supersededIds = getSupersededIds(histories);
  const [items, rejectedItems] = partition(
    prices
      .filter((price) => price.id in historiesById && !supersededIds.has(price.id))
      .map((price) => ({
        ...price,
        history: historiesById[price.id],
        pin: pinsById[price.pin_id],
      })),
    (item) => countedIds.has(item.id) && !item.validation_error,
  );
  const sites = Object.values(groupBy(items, (item) => item.site_id))
    .map(valueSite)
    .sort((left, right) => compareText(left.name, right.name));
  const subtotals = sites.map((site) => site.subtotal);
  return { sites, items, rejected_items: rejectedItems, ...reconcileTotals(subtotals, items) };
}
