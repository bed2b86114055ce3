import {
  AppError,
  assertPermitted,
  getRateCodeKey,
  getRatesVersion,
  idSchema,
  isCompanyAdmin,
  RATE_FIELDS,
  RATE_LIMITS,
  rateSchema,
  selectCurrentRates,
} from "@threadmark/domain";
import { pick } from "es-toolkit";
import { z } from "zod";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { getDatabase } from "../platform/firebaseAdmin.js";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";
import { buildRateDocument, listCurrentRates, setActiveImport } from "./rateDocuments.js";

function assertCanEditRates({ membership }) {
  assertPermitted(isCompanyAdmin(membership), "change the schedule of rates");
}

async function assertScheduleHasRoom(context) {
  const snapshot = await getDatabase()
    .collection("rates")
    .where("company_id", "==", context.company.id)
    .where("archived", "==", false)
    .count()
    .get();
  // That count includes staged rates, so only a schedule near the limit is read in full.
  if (snapshot.data().count < RATE_LIMITS.rate_count) return;
  if ((await listCurrentRates(context)).length >= RATE_LIMITS.rate_count) {
    throw new AppError("rate_count_exceeded", `The schedule has ${RATE_LIMITS.rate_count} rates`);
  }
}

async function createRate(context, values, replacedRateId = null) {
  const { store, company } = context;
  const namesakes = await listCurrentRates(context, { code_key: getRateCodeKey(values.code) });
  if (namesakes.some((rate) => rate.id !== replacedRateId)) {
    throw new AppError("rate_code_in_use", `Code "${values.code}" is in use`, {
      code: values.code,
    });
  }
  const rate = {
    id: store.createId(),
    ...buildRateDocument(company, values, getRatesVersion(company)),
  };
  store.create("rates", rate.id, rate);
  return rate;
}

async function archiveRate(context, rateId) {
  const rate = await readCompanyDocument(context, "rates", rateId);
  if (selectCurrentRates([rate], context.company).length === 0) {
    throw new AppError("rate_superseded", `Rate "${rateId}" is no longer in force`);
  }
  context.store.update("rates", rate.id, { archived: true });
  return rate;
}

function recordRateChange(context, action, { before, after }) {
  const rate = after ?? before;
  setActiveImport(context, null);
  writeAuditEvent(context, {
    action,
    collection: "rates",
    document: rate,
    label: rate.code,
    before: before && pick(before, RATE_FIELDS),
    after: after && pick(after, RATE_FIELDS),
  });
  return { rate_id: rate.id };
}

export const addRate = {
  schema: rateSchema,
  async run(context, values) {
    assertCanEditRates(context);
    await assertScheduleHasRoom(context);
    return recordRateChange(context, "rate.added", { after: await createRate(context, values) });
  },
};

/** A rate is immutable, so that old prices stay as they were: a change replaces it. */
export const changeRate = {
  schema: rateSchema.extend({ rate_id: idSchema }),
  async run(context, { rate_id, ...values }) {
    assertCanEditRates(context);
    const before = await archiveRate(context, rate_id);
    const after = await createRate(context, values, rate_id);
    return recordRateChange(context, "rate.changed", { before, after });
  },
};

export const retireRate = {
  schema: z.object({ rate_id: idSchema }),
  async run(context, { rate_id }) {
    assertCanEditRates(context);
    const before = await archiveRate(context, rate_id);
    return recordRateChange(context, "rate.retired", { before });
  },
};
