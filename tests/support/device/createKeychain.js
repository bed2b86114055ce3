const MAX_VALUE_BYTES = 2048;

/** expo-secure-store with its limits on keys and values, and a lock that makes it throw. */
export function createKeychain() {
  const values = new Map();
  let isLocked = false;

  function assertAccessible(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: "${key}"`);
    if (isLocked) throw new Error("User interaction is not allowed");
  }

  return {
    library: {
      async getItemAsync(key) {
        assertAccessible(key);
        return values.get(key) ?? null;
      },
      async setItemAsync(key, value) {
        assertAccessible(key);
        if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
          throw new Error(`Value for key "${key}" is over ${MAX_VALUE_BYTES} bytes`);
        }
        values.set(key, value);
      },
      async deleteItemAsync(key) {
        assertAccessible(key);
        values.delete(key);
      },
    },
    controls: {
      keychainValues: values,
      setKeychainLocked(shouldLock) {
        isLocked = shouldLock;
      },
    },
  };
}
