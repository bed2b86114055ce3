import { formatMoney } from "@threadmark/domain";

export function formatTenderValue({ value_estimate }) {
  return value_estimate === null
    ? "Value not stated"
    : formatMoney(value_estimate).replace(/\.00$/, "");
}
