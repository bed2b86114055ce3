import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { buildQuery } from "../../api/src/firestore/buildQuery.js";
import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { encodeTimestamps } from "@threadmark/domain";
import { memoize, omit } from "es-toolkit";
import * as sdk from "firebase/firestore";
import { randomUUID } from "node:crypto";
import fs from "node:fs";

export const RULES_SOURCE = fs.readFileSync("firestore.rules", "utf8");

let environment;

// A project of its own has no triggers, so documents stay as a test wrote them.
beforeAll(async () => {
  sdk.setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { host: "127.0.0.1", port: getTestPorts().firestore, rules: RULES_SOURCE },
  });
});

afterAll(() => environment.cleanup());

const getDatabase = memoize((userId) => {
  const context = userId
    ? environment.authenticatedContext(userId, { email: `${userId}@threadmark.example` })
    : environment.unauthenticatedContext();
  return context.firestore();
});

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}

function commitWrites(database, writes) {
  const batch = sdk.writeBatch(database);
  for (const { type, collection, document, times } of writes) {
    const reference = sdk.doc(database, collection, document.id);
    const data = encodeTimestamps(omit(document, ["id"]));
    for (const field of ["received_at", "updated_at"]) {
      if (field in data || field === "updated_at") data[field] = sdk.serverTimestamp();
    }
    if (type === "delete") batch.delete(reference);
    else batch[type](reference, { ...data, ...times });
  }
  return batch.commit();
}

/** A write as the apps send it, with server timestamps unless `times` gives others. */
export function buildCreate(collection, document, times) {
  return { type: "set", collection, document, times };
}

export function buildUpdate(collection, { id }, changes) {
  return { type: "update", collection, document: { id, request_id: randomUUID(), ...changes } };
}

export function buildDelete(collection, document) {
  return { type: "delete", collection, document };
}

/** Writes `{ collection: [documents] }` past the rules. */
export function seedDocuments(documentsByCollection) {
  const writes = Object.entries(documentsByCollection).flatMap(([collection, documents]) =>
    documents.map((document) => buildCreate(collection, document)),
  );
  return environment.withSecurityRulesDisabled((context) =>
    commitWrites(context.firestore(), writes),
  );
}

// Each `actor` is a membership, or has a null `user_id` when signed out.

export function canCommit(actor, ...writes) {
  return isAllowed(commitWrites(getDatabase(actor.user_id), writes));
}

export function canGet(actor, collection, id) {
  return isAllowed(sdk.getDocFromServer(sdk.doc(getDatabase(actor.user_id), collection, id)));
}

export function canRunPlan(actor, plan, cursor) {
  return isAllowed(
    sdk.getDocsFromServer(buildQuery(sdk, getDatabase(actor.user_id), plan, cursor)),
  );
}

/** Whether `actor` may list the documents whose fields equal `values`. */
export function canList(actor, collection, values) {
  const conditions = Object.entries(values).map(([field, value]) => [field, "==", value]);
  return canRunPlan(actor, { collection, conditions });
}
