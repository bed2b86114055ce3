import { getTestPorts, PROJECT_ID } from "@threadmark/dev/runner/backendSettings.js";
import { encodeTimestamps } from "@threadmark/domain";
import { chunk, mapValues, omit } from "es-toolkit";

// Reads and writes past the security rules, over the emulators' REST interface. The Admin SDK does
// not load under the React Native test preset, and this works under every preset.
const DOCUMENTS_NAME = `projects/${PROJECT_ID}/databases/(default)/documents`;
const MAX_WRITES_PER_COMMIT = 500;
const RETRIED_STATUSES = [499, 500];
const MAX_RETRY_COUNT = 3;

export const TEST_PASSWORD = "correct-horse-battery";

async function postJson(url, body, retryCount = 0) {
  const response = await fetch(url, {
    method: "POST",
    headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  // The emulator reports a commit as cancelled when any client's listener closes while it is being
  // notified, and more rarely fails one with an unknown error. These requests are idempotent.
  if (RETRIED_STATUSES.includes(response.status) && retryCount < MAX_RETRY_COUNT) {
    return postJson(url, body, retryCount + 1);
  }
  if (!response.ok)
    throw new Error(`POST ${url} gave ${response.status}: ${await response.text()}`);
  return response.json();
}

function postToFirestore(method, body) {
  return postJson(
    `http://127.0.0.1:${getTestPorts().firestore}/v1/${DOCUMENTS_NAME}:${method}`,
    body,
  );
}

function encodeValue(value) {
  if (value === null) return { nullValue: null };
  if (value instanceof Date) return { timestampValue: value.toISOString() };
  if (Array.isArray(value)) return { arrayValue: { values: value.map(encodeValue) } };
  if (typeof value === "object") return { mapValue: { fields: mapValues(value, encodeValue) } };
  if (typeof value === "boolean") return { booleanValue: value };
  if (typeof value === "string") return { stringValue: value };
  return Number.isInteger(value) ? { integerValue: value } : { doubleValue: value };
}

function decodeValue(value) {
  if ("arrayValue" in value) return (value.arrayValue.values ?? []).map(decodeValue);
  if ("mapValue" in value) return mapValues(value.mapValue.fields ?? {}, decodeValue);
  if ("timestampValue" in value) return new Date(value.timestampValue).toISOString();
  if ("integerValue" in value) return Number(value.integerValue);
  return "nullValue" in value ? null : Object.values(value)[0];
}

function decodeDocument({ name, fields }) {
  return { ...mapValues(fields, decodeValue), id: name.split("/").at(-1) };
}

/** Sets the given top-level fields of each `{ id, ...fields }`, creating the document if absent. */
export async function writeDocuments(collection, documents) {
  const writes = documents.map((document) => {
    const fields = mapValues(encodeTimestamps(omit(document, ["id", "updated_at"])), encodeValue);
    return {
      update: { name: `${DOCUMENTS_NAME}/${collection}/${document.id}`, fields },
      updateMask: { fieldPaths: Object.keys(fields) },
      updateTransforms: [{ fieldPath: "updated_at", setToServerValue: "REQUEST_TIME" }],
    };
  });
  for (const group of chunk(writes, MAX_WRITES_PER_COMMIT)) {
    await postToFirestore("commit", { writes: group });
  }
}

export async function writeDocument(collection, document) {
  await writeDocuments(collection, [document]);
  return document;
}

export async function deleteDocument(collection, id) {
  await postToFirestore("commit", {
    writes: [{ delete: `${DOCUMENTS_NAME}/${collection}/${id}` }],
  });
}

export async function readDocument(collection, id) {
  const [result] = await postToFirestore("batchGet", {
    documents: [`${DOCUMENTS_NAME}/${collection}/${id}`],
  });
  return result.found ? decodeDocument(result.found) : null;
}

/** The documents whose fields equal `values`. */
export async function listDocuments(collection, values) {
  const filters = Object.entries(values).map(([fieldPath, value]) => ({
    fieldFilter: { field: { fieldPath }, op: "EQUAL", value: encodeValue(value) },
  }));
  const results = await postToFirestore("runQuery", {
    structuredQuery: {
      from: [{ collectionId: collection }],
      where: { compositeFilter: { op: "AND", filters } },
    },
  });
  return results
    .filter((result) => result.document)
    .map((result) => decodeDocument(result.document));
}

/** Creates a sign-in with `TEST_PASSWORD`. */
export async function createAuthUser({ id, email }) {
  const origin = `http://127.0.0.1:${getTestPorts().auth}`;
  await postJson(`${origin}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`, {
    localId: id,
    email,
    password: TEST_PASSWORD,
  });
}
