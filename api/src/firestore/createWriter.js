import { encodeTimestamps } from "@threadmark/domain";
import { doc, serverTimestamp, writeBatch } from "firebase/firestore/lite";
import { runRequest } from "../runRequest.js";

const WRITE_TIMEOUT_MS = 30_000;

/** Writes. The lite SDK keeps no queue of its own, so nothing is resent behind the caller's back. */
export function createWriter(database) {
  return {
    /**
     * Commits `[{ type, collection, id, data }]` atomically. "create" adds `received_at`, "update"
     * changes the given fields, "merge" does either; each sets `updated_at`.
     */
    async commitWrites(writes) {
      const batch = writeBatch(database);
      for (const { type, collection, id, data } of writes) {
        const reference = doc(database, collection, id);
        const fields = { ...encodeTimestamps(data), updated_at: serverTimestamp() };
        if (type === "create") batch.set(reference, { ...fields, received_at: serverTimestamp() });
        else if (type === "merge") batch.set(reference, fields, { merge: true });
        else batch.update(reference, fields);
      }
      await runRequest(() => batch.commit(), WRITE_TIMEOUT_MS);
    },
  };
}
