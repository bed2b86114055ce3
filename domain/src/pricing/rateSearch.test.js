import { searchRates, sortRates } from "./rateSearch.js";

const RATES = [
  ["FS-1", "Collar, as FS-10 but smaller"],
  ["FS-9", "Batt and mastic"],
  ["FS-10", "Large collar"],
].map(([code, description]) => ({ code, code_key: code, description }));

const getCodes = (rates) => rates.map((rate) => rate.code);

test("sorts the numbers in codes by value", () => {
  expect(sortRates([...RATES].reverse())).toEqual(RATES);
});

test("lists recent rates first", () => {
  expect(getCodes(searchRates(RATES, "", ["FS-10", "FS-9"]))).toEqual(["FS-10", "FS-9", "FS-1"]);
});

test("puts an exact code above a recent rate", () => {
  expect(getCodes(searchRates(RATES, "fs-10", ["FS-1"]))).toEqual(["FS-10", "FS-1"]);
});
