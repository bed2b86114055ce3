import { getKeyPrefix } from "./storageKeys.js";

/**
 * Records of one `kind` (drafts, queue items, values), one key each, so a save costs the same however
 * many there are. When storage is full, `freeSpace` is called until it resolves false.
 */
export function createRecordRepository({ storageClient, owner, kind, freeSpace }) {
  const prefix = getKeyPrefix(owner, kind);
  // A write that is retried after freeing space must not land after a later one.
  let lastWrite = Promise.resolve();

  function runInOrder(write) {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  async function writeRecord(record) {
    try {
      await storageClient.writeText(prefix + record.id, JSON.stringify(record));
    } catch (error) {
      if (!(await freeSpace())) throw error;
      await writeRecord(record);
    }
  }

  return {
    async list() {
      const keys = await storageClient.listKeys(prefix);
      return Promise.all(keys.map(storageClient.readJson));
    },
    save: (record) => runInOrder(() => writeRecord(record)),
    remove: (id) => runInOrder(() => storageClient.removeKeys([prefix + id])),
  };
}
