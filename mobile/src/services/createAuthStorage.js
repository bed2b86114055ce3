import { retry } from "es-toolkit";

const RETRY_DELAY_MS = 1000;

/**
 * Firebase Auth's view of `secureStore`. Auth takes a failed read for "signed out", and one failed
 * write at start-up for "no persistence". A locked keychain is neither, so each call is repeated
 * until it succeeds. Timers stop in the background and resume with the app.
 */
export function createAuthStorage(secureStore, retryDelayMs = RETRY_DELAY_MS) {
  const retryUntilSuccess = (operation) => retry(operation, { delay: retryDelayMs });
  return {
    getItem: (key) => retryUntilSuccess(() => secureStore.getItem(key)),
    setItem: (key, value) => retryUntilSuccess(() => secureStore.setItem(key, value)),
    removeItem: (key) => retryUntilSuccess(() => secureStore.removeItem(key)),
  };
}
