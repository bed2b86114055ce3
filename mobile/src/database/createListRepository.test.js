import { range, sortBy, sumBy } from "es-toolkit";
import fc from "fast-check";
import { createListRepository } from "./createListRepository.js";
import { createStorageClient } from "./createStorageClient.js";

const owner = { userId: "user", companyId: "company" };
const INDEXED_FIELDS = ["code", "pin_id"];

/** A repository that holds `rows` under the key "tags", and the values that it has since read. */
async function storeRows(rows, indexed_fields) {
  const values = new Map();
  const readValues = [];
  const storage = {
    async getItem(key) {
      readValues.push(values.get(key) ?? "");
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => values.set(key, value),
  };
  const repository = createListRepository({ storageClient: createStorageClient(storage), owner });
  await repository.save({ key: "tags", indexed_fields, rows });
  return { repository, readValues };
}

const buildRows = (rowCount) =>
  range(rowCount).map((index) => ({
    id: index,
    code: `code-${index}`,
    pin_id: `pin-${index}`,
    note: "x".repeat(500),
  }));

// Few values and long rows, so that one value spans several chunks.
const valueArbitrary = fc.constantFrom("a", "b", "c", "d");
const rowsArbitrary = fc
  .array(fc.record({ code: valueArbitrary, pin_id: fc.option(valueArbitrary) }), { size: "medium" })
  .map((rows) => rows.map((row, id) => ({ ...row, id, note: "x".repeat(9000) })));
const listIds = (rows) => sortBy(rows, ["id"]).map((row) => row.id);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };

test("an indexed list is read back with each row once", () =>
  fc.assert(
    fc.asyncProperty(rowsArbitrary, async (rows) => {
      const { repository } = await storeRows(rows, INDEXED_FIELDS);
      expect(listIds((await repository.read("tags")).rows)).toStrictEqual(listIds(rows));
    }),
    PROPERTY_OPTIONS,
  ));

test.each(INDEXED_FIELDS)("a lookup by %s finds exactly the matching rows", (field) =>
  fc.assert(
    fc.asyncProperty(rowsArbitrary, fc.uniqueArray(valueArbitrary), async (rows, values) => {
      const { repository } = await storeRows(rows, INDEXED_FIELDS);
      const list = await repository.readMatching("tags", field, values);
      const expectedRows = rows.filter((row) => values.includes(row[field]));
      expect(listIds(list.rows)).toStrictEqual(listIds(expectedRows));
    }),
    PROPERTY_OPTIONS,
  ),
);

test.each([
  ["code", "code-7"],
  ["pin_id", "pin-7"],
])("a lookup by %s among 5,000 rows reads under 3%% of them", async (field, value) => {
  const rows = buildRows(5000);
  const { repository, readValues } = await storeRows(rows, INDEXED_FIELDS);

  await repository.readMatching("tags", field, [value]);

  expect(sumBy(readValues, (text) => text.length)).toBeLessThan(JSON.stringify(rows).length * 0.03);
});

test("a lookup finds the rows of a list that was stored without an index", async () => {
  const rows = buildRows(1000);
  const { repository } = await storeRows(rows);

  expect((await repository.readMatching("tags", "pin_id", ["pin-999"])).rows).toEqual([rows[999]]);
});
