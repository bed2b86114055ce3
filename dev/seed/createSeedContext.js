import { addCalendarDays, getCalendarDate, getInstant } from "@threadmark/domain";
import { runCommand } from "@threadmark/functions/src/commands/runCommand.js";
import { runTransaction } from "@threadmark/functions/src/platform/documentStore.js";
import { randomUUID } from "node:crypto";
import { openObjectDirectory } from "../objectStore/openObjectDirectory.js";
import { renderPhoto } from "./photos/renderPhoto.js";

function writeDocuments(collection, documents) {
  return runTransaction(async (store) =>
    documents.forEach((document) => store.set(collection, document.id, document)),
  );
}

function getRecord(records, predicate, description) {
  const record = records.find(predicate);
  if (!record) throw new Error(`The seed has no ${description}`);
  return record;
}

/** The helpers that every seed step gets. The core steps add their records to it. */
export function createSeedContext(objectDirectory) {
  const now = new Date().toISOString();
  const today = getCalendarDate(now);
  const seed = {
    now,
    today,
    writeDocuments,
    writeDocument: (collection, document) => writeDocuments(collection, [document]),
    putFile: openObjectDirectory(objectDirectory).writeObject,
    renderPhoto,

    /** The instant of a UK clock `time`, `dayOffset` days from today. */
    getInstant: (dayOffset, time = "09:00") => getInstant(addCalendarDays(today, dayOffset), time),

    /** The fields that the phone puts on a document that `member` writes at `createdAt`. */
    buildOwnerFields: (member, createdAt) => ({
      company_id: member.company_id,
      created_by: member.user_id,
      created_at: createdAt,
      received_at: createdAt,
      request_id: randomUUID(),
    }),

    runCommand: (member, name, input, runAt = now) =>
      runCommand(
        { userId: member.user_id, email: member.email, ipAddress: "127.0.0.1" },
        { name, input, request_id: randomUUID(), company_id: member.company_id },
        runAt,
      ),

    /** The first pin with `assetRef`: Alder House's, where buildings share a reference. */
    getPin: (assetRef) =>
      getRecord(seed.pins, (pin) => pin.asset_ref === assetRef, `pin "${assetRef}"`),

    getTemplate: (name, companyId = seed.companies.northgate.id) =>
      getRecord(
        seed.templates,
        (template) => template.name === name && template.company_id === companyId,
        `template "${name}" in company "${companyId}"`,
      ),
  };
  return seed;
}
