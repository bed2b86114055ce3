import { compareText } from "@threadmark/domain";
import { documentReader } from "@threadmark/functions/src/platform/documentStore.js";
import { getDatabase } from "@threadmark/functions/src/platform/firebaseAdmin.js";
import { applyRateImport } from "@threadmark/functions/src/rates/applyRateImport.js";
import { analyzeRateFile } from "@threadmark/functions/src/rates/file/analyzeRateFile.js";
import { previewRateImport } from "@threadmark/functions/src/rates/previewRateImport.js";
import { listCurrentRates } from "@threadmark/functions/src/rates/rateDocuments.js";
import { randomUUID } from "node:crypto";
import { createCompany, createMember } from "../../support/fixtures.js";
import { openApi } from "../../support/openApi.js";
import {
  BATT_RATE,
  buildRateCsv,
  buildRateCsvLines,
  COLLAR_RATE,
  createRate,
} from "../../support/rateFixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

const ORIGINAL_PRICES = ["FS-001 45.50", "FS-002 12.25"];
const RAISED_BATT_LINE = "FS-001,Batt,each,50.00";
// More than one commit's worth, with a change to an existing rate in the last.
const LONG_FILE_LINES = [RAISED_BATT_LINE, ...buildRateCsvLines(450)];

let company;
let admin;

beforeEach(async () => {
  company = await createCompany();
  admin = await createMember(company, { role: "company_admin" });
  await Promise.all([createRate(company, BATT_RATE), createRate(company, COLLAR_RATE)]);
});

afterEach(() => jest.restoreAllMocks());

async function readContext() {
  return {
    store: documentReader,
    company: await documentReader.get("companies", company.id),
    actor: { id: admin.user_id, name: admin.display_name },
    now: new Date().toISOString(),
  };
}

async function listPrices() {
  const rates = await listCurrentRates(await readContext());
  return rates.map((rate) => `${rate.code} ${rate.unit_price}`).sort(compareText);
}

/** Previews `lines`, and returns the preview with a function that confirms it. */
async function prepareImport(lines, { retiresMissing = false } = {}) {
  const analysis = await analyzeRateFile(buildRateCsv(lines), {});
  const preview = await previewRateImport(await readContext(), analysis);
  const input = {
    request_id: randomUUID(),
    plan_hash: preview.plan_hash,
    retires_missing: retiresMissing,
    file_name: "rates.csv",
  };
  return { preview, confirm: async () => applyRateImport(await readContext(), analysis, input) };
}

async function importLines(lines, options) {
  return (await prepareImport(lines, options)).confirm();
}

/** Runs `interrupt` once, just before the transaction with that 1-based number. */
function interruptTransaction(transactionNumber, interrupt) {
  const database = getDatabase();
  const runTransaction = database.runTransaction.bind(database);
  let startedCount = 0;
  jest.spyOn(database, "runTransaction").mockImplementation(async (work) => {
    startedCount += 1;
    if (startedCount === transactionNumber) await interrupt();
    return runTransaction(work);
  });
}

async function importUntilCrash(transactionNumber) {
  const { confirm } = await prepareImport(LONG_FILE_LINES, { retiresMissing: true });
  interruptTransaction(transactionNumber, () => Promise.reject(new Error("Instance stopped")));
  await expect(confirm()).rejects.toThrow("Instance stopped");
}

test("a preview sorts the rows and changes nothing", async () => {
  const { preview } = await prepareImport([RAISED_BATT_LINE, "N1,New,m,3", "N2,Glazing,m,POA"]);
  expect(preview).toMatchObject({
    added: { count: 1, rows: [{ after: { code: "N1" } }] },
    changed: { rows: [{ before: { unit_price: "45.50" }, after: { unit_price: "50.00" } }] },
    missing: { rows: [{ before: { code: "FS-002" } }] },
    refused: { rows: [{ row_number: 4, error_code: "rate_price_not_a_number" }] },
  });
  expect(await listPrices()).toEqual(ORIGINAL_PRICES);
});

test("an import adds and changes rates, and keeps those that the file lacks", async () => {
  await importLines([RAISED_BATT_LINE, "N1,New,m,3"]);
  expect(await listPrices()).toEqual(["FS-001 50.00", "FS-002 12.25", "N1 3.00"]);
});

test("an import retires the rates that the file lacks when asked to", async () => {
  await importLines([RAISED_BATT_LINE], { retiresMissing: true });
  expect(await listPrices()).toEqual(["FS-001 50.00"]);
});

test("a refused row does not retire its rate", async () => {
  await importLines([RAISED_BATT_LINE, "FS-002,Collar,each,POA"], { retiresMissing: true });
  expect(await listPrices()).toEqual(["FS-001 50.00", "FS-002 12.25"]);
});

test("a repeated request returns the first result", async () => {
  const { confirm } = await prepareImport(["N1,New,m,3"]);
  await confirm();
  expect(await confirm()).toEqual({ added_count: 1, changed_count: 0, retired_count: 0 });
});

test("an import is refused when the schedule has changed since its preview", async () => {
  const { confirm } = await prepareImport(["N1,New,m,3"]);
  await importLines(["N1,New,m,4"]);
  await expect(confirm()).rejects.toMatchObject({ code: "rate_schedule_changed" });
});

test.each([
  ["between two batches", 3],
  ["before its last commit", 4],
])("an import that stops %s changes no rate", async (_, transactionNumber) => {
  await importUntilCrash(transactionNumber);
  expect(await listPrices()).toEqual(ORIGINAL_PRICES);
});

test("the next import does not put an interrupted one in force", async () => {
  await importUntilCrash(4);
  await importLines(["N1,New,m,3"]);
  expect(await listPrices()).toEqual([...ORIGINAL_PRICES, "N1 3.00"]);
});

test("an edit during an import stops the import", async () => {
  const { confirm } = await prepareImport(["N1,New,m,3"]);
  interruptTransaction(3, () => runCommandAs(admin, "addRate", { ...BATT_RATE, code: "N1" }));
  await expect(confirm()).rejects.toMatchObject({ code: "rate_schedule_changed" });
  expect(await listPrices()).toEqual([...ORIGINAL_PRICES, "N1 45.50"]);
});

test("an import may not take the schedule past 20,000 rates", async () => {
  await expect(importLines(buildRateCsvLines(19_999))).rejects.toMatchObject({
    code: "rate_count_exceeded",
  });
});

test.each(["previewRateFile", "importRateFile"])("%s refuses a site admin", async (name) => {
  const api = await openApi(await createMember(company, { role: "site_admin" }));
  const response = await fetch(`${api.getFunctionUrl(name)}?company_id=${company.id}`, {
    method: "POST",
    headers: { Authorization: `Bearer ${await api.getIdToken()}` },
    body: buildRateCsv([RAISED_BATT_LINE]),
  });
  expect((await response.json()).error.code).toBe("permission_denied");
});
