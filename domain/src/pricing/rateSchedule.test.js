import { selectCurrentRates } from "./rateSchedule.js";

test.each([
  [1, "original"],
  [2, "replacement"],
])("at rates_version %i only the %s is in force", (rates_version, expectedId) => {
  const rates = [
    { id: "original", added_in_version: 1, retired_in_version: 2 },
    { id: "replacement", added_in_version: 2, retired_in_version: null },
  ];
  expect(selectCurrentRates(rates, { rates_version })).toMatchObject([{ id: expectedId }]);
});
