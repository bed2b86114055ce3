import { decodeSnapshot, encodeTimestamps } from "@threadmark/domain";
import { omit } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { getDatabase } from "./firebaseAdmin.js";

function getReference(collection, id) {
  return getDatabase().collection(collection).doc(id);
}

function encodeDocument(data) {
  return { ...encodeTimestamps(omit(data, ["id"])), updated_at: FieldValue.serverTimestamp() };
}

function createReader(readSnapshot) {
  return {
    /** The document, or null. */
    async get(collection, id) {
      const snapshot = await readSnapshot(getReference(collection, id));
      return snapshot.exists ? decodeSnapshot(snapshot) : null;
    },

    /** The documents whose fields equal `values`. `refineQuery` may add ranges, order or a limit. */
    async list(collection, values, refineQuery = (query) => query) {
      let query = getDatabase().collection(collection);
      for (const [field, value] of Object.entries(values)) query = query.where(field, "==", value);
      const snapshot = await readSnapshot(refineQuery(query));
      return snapshot.docs.map(decodeSnapshot);
    },
  };
}

/** Reads outside a transaction. */
export const documentReader = createReader((target) => target.get());

/**
 * Runs `work(store)` in a Firestore transaction, which may repeat it. The store holds writes back
 * until `work` returns, so reads and writes may come in any order, and a read never sees them.
 * Every write sets `updated_at`.
 */
export function runTransaction(work) {
  return getDatabase().runTransaction(async (transaction) => {
    const writes = [];
    const deferWrite =
      (write) =>
      (collection, id, data = {}) => {
        writes.push(() => write(getReference(collection, id), encodeDocument(data)));
      };
    const result = await work({
      ...createReader((target) => transaction.get(target)),
      createId: () => getDatabase().collection("ids").doc().id,
      create: deferWrite((reference, data) => transaction.create(reference, data)),
      set: deferWrite((reference, data) => transaction.set(reference, data)),
      merge: deferWrite((reference, data) => transaction.set(reference, data, { merge: true })),
      update: deferWrite((reference, data) => transaction.update(reference, data)),
      delete: deferWrite((reference) => transaction.delete(reference)),
    });
    writes.forEach((write) => write());
    return result;
  });
}
