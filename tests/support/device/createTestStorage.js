const MAX_READ_BYTES = 2 * 1024 * 1024;
const DEFAULT_LIMIT_BYTES = 6 * 1024 * 1024;

const getEntrySize = (key, value) =>
  value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);

/** AsyncStorage with Android's limits: an oversized value is written, and then cannot be read. */
export function createTestStorage({ limitBytes = DEFAULT_LIMIT_BYTES } = {}) {
  const values = new Map();
  let usedBytes = 0;
  let shouldFailRead = () => false;
  let shouldFailWrite = () => false;

  function readValue(key) {
    if (shouldFailRead(key)) throw new Error(`Injected read failure for key "${key}"`);
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READ_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }

  /** One transaction, as on Android. An undefined value removes its key. */
  function writeEntries(entries) {
    let newUsedBytes = usedBytes;
    for (const [key, value] of new Map(entries)) {
      if (shouldFailWrite(key)) throw new Error(`Injected write failure for key "${key}"`);
      newUsedBytes += getEntrySize(key, value) - getEntrySize(key, values.get(key));
    }
    if (newUsedBytes > Math.max(limitBytes, usedBytes)) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    usedBytes = newUsedBytes;
    for (const [key, value] of entries) {
      if (value === undefined) values.delete(key);
      else values.set(key, value);
    }
  }

  const toPredicate = (condition) =>
    typeof condition === "function" ? condition : () => condition;

  return {
    storage: {
      getItem: async (key) => readValue(key),
      multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
      async getAllKeys() {
        if (shouldFailRead("")) throw new Error("Injected read failure for the key list");
        return [...values.keys()];
      },
      setItem: async (key, value) => writeEntries([[key, value]]),
      multiSet: async (entries) => writeEntries(entries),
      removeItem: async (key) => writeEntries([[key]]),
      multiRemove: async (keys) => writeEntries(keys.map((key) => [key])),
    },
    controls: {
      storedValues: values,
      /** `condition` is a boolean, or a predicate on the key. */
      failStorageReads(condition) {
        shouldFailRead = toPredicate(condition);
      },
      failStorageWrites(condition) {
        shouldFailWrite = toPredicate(condition);
      },
      setStorageLimit(byteCount) {
        limitBytes = byteCount;
      },
    },
  };
}
