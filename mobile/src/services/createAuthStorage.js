import { retry } from "es-toolkit";

// Timers stop in the background, so these are seconds in which the app is running.
const DEFAULT_RETRY_OPTIONS = { delay: 1000, retries: 30 };

/**
 * Firebase Auth's view of `secureStore`. Auth takes a failed read for "signed out", and a failed
 * write at start-up for "no persistence". A locked keychain is neither, so each call is repeated.
 */
export function createAuthStorage(secureStore, retryOptions = DEFAULT_RETRY_OPTIONS) {
  const removeItem = (key) => retry(() => secureStore.removeItem(key), retryOptions);

  return {
    removeItem,
    setItem: (key, value) => retry(() => secureStore.setItem(key, value), retryOptions),

    async getItem(key) {
      try {
        return await retry(() => secureStore.getItem(key), retryOptions);
      } catch {
        // Android can lose the key to an entry for good, which must not block the next sign-in.
        await removeItem(key);
        return null;
      }
    },
  };
}
