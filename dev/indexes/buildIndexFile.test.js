import fs from "node:fs";
import path from "node:path";
import { buildIndexFile, getCompositeIndex } from "./buildIndexFile.js";
import { listClientPlans, QUERY_DEFINITIONS } from "./listClientPlans.js";
import { SERVER_PLANS, SERVER_SUMS } from "./serverPlans.js";

// The emulator runs a query that has no index, so only these tests show that one is missing.

const FUNCTIONS_DIRECTORY = "functions/src";
const indexFile = JSON.parse(fs.readFileSync("firestore.indexes.json", "utf8"));
const serverFiles = fs
  .readdirSync(FUNCTIONS_DIRECTORY, { recursive: true })
  .filter((file) => file.endsWith(".js"));
const readServerFile = (file) => fs.readFileSync(path.join(FUNCTIONS_DIRECTORY, file), "utf8");

function listIndexFields(conditions, order) {
  const index = getCompositeIndex({ collection: "pins", conditions, order });
  return (
    index?.fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`) ?? null
  );
}

describe("getCompositeIndex", () => {
  test("equality alone needs none", () => {
    expect(
      listIndexFields([
        ["site_id", "in"],
        ["company_id", "=="],
      ]),
    ).toBeNull();
  });

  test("a range and an order on one field need none", () => {
    expect(listIndexFields([["next_due", ">"]], ["next_due", "desc"])).toBeNull();
  });

  test("a range comes after the equality fields", () => {
    expect(
      listIndexFields([
        ["next_due", ">"],
        ["site_id", "in"],
      ]),
    ).toEqual(["site_id ASCENDING", "next_due ASCENDING"]);
  });

  test("array-contains beside an equality needs one", () => {
    expect(
      listIndexFields([
        ["permissions.site_ids", "array-contains"],
        ["role", "=="],
      ]),
    ).toEqual(["role ASCENDING", "permissions.site_ids CONTAINS"]);
  });

  test("an order keeps its direction", () => {
    expect(listIndexFields([["site_id", "=="]], ["next_due", "desc"])).toEqual([
      "site_id ASCENDING",
      "next_due DESCENDING",
    ]);
  });
});

test("firestore.indexes.json is what `npm run indexes` writes", () => {
  expect(indexFile).toEqual(buildIndexFile());
});

test("no query names a field that is exempt from indexing", () => {
  const queriedFields = QUERY_DEFINITIONS.flatMap(listClientPlans).flatMap(({ plan }) =>
    plan.conditions.map(([field]) => `${plan.collection}.${field}`),
  );

  const exemptFields = indexFile.fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );

  expect(exemptFields.filter((field) => queriedFields.includes(field))).toEqual([]);
});

test("no query has more than Firestore's 100 filters and orders once `in` is expanded", () => {
  const plans = QUERY_DEFINITIONS.flatMap(listClientPlans).map(({ plan }) => plan);

  const oversizedPlans = plans.filter(({ conditions, order }) => {
    const [, , inValues = [null]] = conditions.find(([, operator]) => operator === "in") ?? [];
    return inValues.length * conditions.length + (order ? 2 : 1) > 100;
  });

  expect(oversizedPlans).toEqual([]);
});

test("SERVER_PLANS lists every server file that queries with a range or an order", () => {
  const queryingFiles = serverFiles.filter((file) =>
    /\.orderBy\(|\.where\([^,]+,\s*"[<>!]/.test(readServerFile(file)),
  );

  expect(Object.keys(SERVER_PLANS).sort()).toEqual(queryingFiles.sort());
});

test("SERVER_SUMS lists every sum that the server makes", () => {
  const sums = serverFiles
    .flatMap((file) => [...readServerFile(file).matchAll(/sumReadable\(\w+, "(\w+)", "(\w+)"/g)])
    .map(([, collection, field]) => ({ collection, field }));

  expect(SERVER_SUMS).toEqual(sums);
});
