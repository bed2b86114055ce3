import { calculateLineTotal, formatMoney, formatUnitPrice, isLinePriced } from "@threadmark/domain";

/** A rate line's `title`, `unitPriceText` and `totalText`. `quantity` is absent while it is invalid. */
export function describeLine(line, quantity) {
  if (!isLinePriced(line)) {
    return { title: "Priced when this history syncs", unitPriceText: null, totalText: null };
  }
  return {
    title: line.description,
    unitPriceText: formatUnitPrice(line),
    totalText: quantity ? formatMoney(calculateLineTotal({ ...line, quantity })) : null,
  };
}
