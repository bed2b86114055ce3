import { AppError } from "@threadmark/domain";
import { explainRefusal } from "./explainRefusal.js";

function addRequestId(writes, requestId) {
  return writes.map((write) => ({ ...write, data: { ...write.data, request_id: requestId } }));
}

/** Sends queue items. Sending one twice has the effect of sending it once. */
export function createItemSender({ api, mediaStore, fileCache, owner, getNow }) {
  const findRefusalCause = (item) => explainRefusal({ api, owner, now: getNow() }, item);

  async function uploadFile(storagePath, onProgress) {
    const uri = await fileCache.getLocalUri(storagePath);
    if (!uri) throw new AppError("file_missing", `No local file for "${storagePath}"`);
    await mediaStore.upload(uri, storagePath, onProgress);
  }

  async function isAlreadyWritten(item) {
    const [{ collection, id }] = item.writes;
    try {
      return (await api.readDocument(collection, id))?.request_id === item.id;
    } catch (error) {
      // An author may always read their own document, so a refusal means that it does not exist.
      if (error.code === "permission_denied") return false;
      throw error;
    }
  }

  async function commitWrites(item, isLastAttempt = false) {
    try {
      await api.commitWrites(addRequestId(item.writes, item.id));
    } catch (error) {
      if (error.code !== "permission_denied") throw error;
      // Rules refuse a second create, which is what a retry after a lost response is.
      if (await isAlreadyWritten(item)) return;
      const cause = await findRefusalCause(item);
      if (cause !== "permission_denied" || isLastAttempt) throw new AppError(cause, error.message);
      // No cause was found, so it may have ended since the refusal, as when a company renews.
      await commitWrites(item, true);
    }
  }

  return {
    findRefusalCause,

    /** `isStopped` is checked between steps, since another user may have signed in meanwhile. */
    async send(item, { onProgress, isStopped }) {
      for (const [index, storagePath] of item.uploads.entries()) {
        await uploadFile(storagePath, (fraction) =>
          onProgress((index + fraction) / item.uploads.length),
        );
        if (isStopped()) return;
      }
      if (item.command) {
        const options = { companyId: owner.companyId, requestId: item.id };
        await api.runCommand(item.command.name, item.command.input, options);
      } else if (item.writes.length > 0) {
        await commitWrites(item);
      }
    },

    async reportFailure(item) {
      if (item.failure_writes.length === 0) return;
      await api.commitWrites(addRequestId(item.failure_writes, `${item.id}-failed`));
    },
  };
}
