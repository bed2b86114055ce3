import { AppError } from "@threadmark/domain";

async function runOperation(errorCode, operation) {
  try {
    return await operation();
  } catch (error) {
    throw new AppError(errorCode, `AsyncStorage failed: ${error.message}`);
  }
}

/** AsyncStorage with coded errors. A failed read rejects; it is never taken for an empty value. */
export function createStorageClient(storage) {
  const read = (operation) => runOperation("storage_read_failed", operation);
  const write = (operation) => runOperation("storage_write_failed", operation);
  let keyListing = null;

  // AsyncStorage can only list every key, so the calls of one tick share a listing.
  function listAllKeys() {
    if (!keyListing) {
      keyListing = storage.getAllKeys();
      Promise.resolve().then(() => (keyListing = null));
    }
    return keyListing;
  }

  return {
    /** The parsed value, or null when the key is absent. */
    readJson: (key) => read(async () => JSON.parse(await storage.getItem(key))),
    listKeys: (prefix) =>
      read(async () => (await listAllKeys()).filter((key) => key.startsWith(prefix))),
    writeText: (key, text) => write(() => storage.setItem(key, text)),
    removeKeys: (keys) => write(() => Promise.all(keys.map((key) => storage.removeItem(key)))),
  };
}
