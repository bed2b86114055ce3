import { matchesSearch } from "../vocabulary/formatting.js";
import { getRateCodeKey } from "./rateSchedule.js";

const SORT_KEY_DIGIT_COUNT = 12;

/** In code order, with "FS-9" before "FS-10". Padded keys spare 20,000 rates a collator. */
export function sortRates(rates) {
  return rates
    .map((rate) => ({
      rate,
      key: rate.code_key.replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, "0")),
    }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({ rate }) => rate);
}

/** The matching rates: an exact code first, then `recentCodeKeys` in order, then the rest. */
export function searchRates(rates, searchText, recentCodeKeys = []) {
  const ranks = new Map(recentCodeKeys.map((key, index) => [key, index]));
  ranks.set(getRateCodeKey(searchText), -1);
  const matches = searchText.trim()
    ? rates.filter((rate) => matchesSearch(searchText, rate.code, rate.description))
    : rates;
  const rankedRates = matches
    .filter((rate) => ranks.has(rate.code_key))
    .sort((left, right) => ranks.get(left.code_key) - ranks.get(right.code_key));
  return [...rankedRates, ...matches.filter((rate) => !ranks.has(rate.code_key))];
}
