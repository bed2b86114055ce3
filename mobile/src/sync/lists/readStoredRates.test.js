import { ratesQuery } from "@threadmark/api";
import { indexRatesByCode } from "@threadmark/domain";
import { readStoredRates } from "./readStoredRates.js";

const OLD_RATE = { id: "old", code_key: "A1", updated_at: "2027-01-01T09:00:00.000Z" };
const NEW_RATE = { id: "new", code_key: "A1", updated_at: "2027-02-01T09:00:00.000Z" };

test.each([
  ["the schedule", [NEW_RATE], [OLD_RATE]],
  ["a template's links", [OLD_RATE], [NEW_RATE]],
])("a code has its later rate when that is in %s", async (_, scheduleRows, linkedRows) => {
  const lists = {
    listStoredParams: async () => [{ code_keys: ["A1"] }],
    read: async (query) => (query === ratesQuery ? scheduleRows : linkedRows),
  };

  expect(indexRatesByCode(await readStoredRates(lists)).get("A1")).toBe(NEW_RATE);
});
