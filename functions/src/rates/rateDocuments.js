import { getRateCodeKey, RATE_FIELDS, selectCurrentRates } from "@threadmark/domain";
import { pick } from "es-toolkit";

/** A rate that is in force once the company's `rates_version` reaches `version`. */
export function buildRateDocument(company, values, version) {
  return {
    company_id: company.id,
    ...pick(values, RATE_FIELDS),
    code_key: getRateCodeKey(values.code),
    archived: false,
    added_in_version: version,
    retired_in_version: null,
  };
}

/** Includes the rates that an import has staged. `values` narrows the list by equality. */
export function listUnarchivedRates({ store, company }, values = {}) {
  return store.list("rates", { company_id: company.id, archived: false, ...values });
}

export async function listCurrentRates(context, values) {
  return selectCurrentRates(await listUnarchivedRates(context, values), context.company);
}

/**
 * Makes `importId` the only import that may commit. Null stops any import in progress, whose plan
 * a change to the schedule has made stale.
 */
export function setActiveImport({ store, company }, importId) {
  store.merge("rateImports", company.id, { company_id: company.id, active_import_id: importId });
}
