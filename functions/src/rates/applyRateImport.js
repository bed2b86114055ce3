import { AppError, getRatesVersion, RATE_LIMITS, selectCurrentRates } from "@threadmark/domain";
import { chunk } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { runTransaction } from "../platform/documentStore.js";
import { planRateImport } from "./planRateImport.js";
import { buildRateDocument, listUnarchivedRates, setActiveImport } from "./rateDocuments.js";

// Firestore caps a commit at 10 MiB, index entries included. This many of the longest rates fit.
const RATES_PER_COMMIT = 400;

function createScheduleChangedError(reason) {
  return new AppError("rate_schedule_changed", `The import was abandoned: ${reason}`);
}

/** Runs `work(store)` in a transaction, unless another import or an edit has taken over. */
function commitWhileActive({ company, importId }, work) {
  return runTransaction(async (store) => {
    const { active_import_id } = await store.get("rateImports", company.id);
    if (active_import_id !== importId) {
      throw createScheduleChangedError(`active_import_id is ${active_import_id}`);
    }
    work(store);
  });
}

async function writeInBatches(rateImport, items, writeItem) {
  for (const batch of chunk(items, RATES_PER_COMMIT)) {
    await commitWhileActive(rateImport, (store) => batch.forEach((item) => writeItem(store, item)));
  }
}

/** Undoes what an interrupted import staged, and archives what a finished one retired. */
function settleRates(rateImport, rates, version) {
  const unsettledRates = rates.filter(
    (rate) => rate.added_in_version > version || rate.retired_in_version !== null,
  );
  return writeInBatches(rateImport, unsettledRates, (store, rate) => {
    const isCurrent = rate.added_in_version <= version && rate.retired_in_version > version;
    store.update("rates", rate.id, isCurrent ? { retired_in_version: null } : { archived: true });
  });
}

function stageChanges(rateImport, changes, version) {
  return writeInBatches(rateImport, changes, (store, { before, after }) => {
    if (before) store.update("rates", before.id, { retired_in_version: version });
    if (after) {
      store.create(
        "rates",
        store.createId(),
        buildRateDocument(rateImport.company, after, version),
      );
    }
  });
}

/** `{ importId, company }` for a new import, or `{ result }` when `requestId` has already landed. */
function beginImport(companyId, requestId) {
  return runTransaction(async (store) => {
    const company = await store.get("companies", companyId);
    const state = await store.get("rateImports", companyId);
    if (state?.last_request_id === requestId) return { result: state.last_result };
    const importId = randomUUID();
    setActiveImport({ store, company }, importId);
    return { importId, company };
  });
}

function commitImport(context, rateImport, { version, result, input }) {
  const { company } = rateImport;
  return commitWhileActive(rateImport, (store) => {
    store.update("companies", company.id, { rates_version: version });
    store.update("rateImports", company.id, {
      last_request_id: input.request_id,
      last_result: result,
    });
    writeAuditEvent(
      { ...context, store },
      {
        action: "rates.imported",
        collection: "rateImports",
        document: company,
        label: input.file_name,
        after: result,
      },
    );
  });
}

/**
 * Imports `analysis` (from `analyzeRateFile`) whole or not at all. The changes are staged under the
 * next `rates_version`, where no reader sees them, and one last commit puts that version in force.
 * `input` is `{ request_id, plan_hash, retires_missing, file_name }`.
 */
export async function applyRateImport(context, analysis, input) {
  const rateImport = await beginImport(context.company.id, input.request_id);
  if (rateImport.result) return rateImport.result;
  const { company } = rateImport;
  const version = getRatesVersion(company) + 1;

  const unarchivedRates = await listUnarchivedRates(context);
  const currentRates = selectCurrentRates(unarchivedRates, company);
  const plan = planRateImport(currentRates, analysis);
  if (plan.hash !== input.plan_hash) throw createScheduleChangedError("plan_hash differs");
  const retired = input.retires_missing ? plan.missing : [];
  const rateCount = currentRates.length + plan.added.length - retired.length;
  if (rateCount > RATE_LIMITS.rate_count) {
    throw new AppError("rate_count_exceeded", `The schedule would have ${rateCount} rates`);
  }

  const result = {
    added_count: plan.added.length,
    changed_count: plan.changed.length,
    retired_count: retired.length,
  };
  await settleRates(rateImport, unarchivedRates, version - 1);
  await stageChanges(rateImport, [...plan.added, ...plan.changed, ...retired], version);
  await commitImport(context, rateImport, { version, result, input });

  // The import has landed. Archiving only spares phones the old rates, and the next one repeats it.
  await writeInBatches(rateImport, [...plan.changed, ...retired], (store, { before }) =>
    store.update("rates", before.id, { archived: true }),
  ).catch((error) => console.warn(`Archiving rates of company "${company.id}" stopped`, error));
  return result;
}
