import { decodeSnapshot } from "@threadmark/domain";
import { onDocumentWritten } from "firebase-functions/v2/firestore";

/**
 * A trigger that calls `applyChange({ id, before, after })` when an owner creates or updates a
 * document of `collection`; `before` is null for a create. The server's own writes keep the
 * `request_id`, and are skipped.
 */
export function onOwnerWrite(collection, applyChange) {
  return onDocumentWritten(
    { document: `${collection}/{id}`, retry: true },
    async ({ id, data }) => {
      const [before, after] = [data.before, data.after].map((snapshot) =>
        snapshot.exists ? decodeSnapshot(snapshot) : null,
      );
      if (after && after.request_id !== before?.request_id)
        await applyChange({ id, before, after });
    },
  );
}
