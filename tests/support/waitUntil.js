import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;

/** Polls `getValue` until it is truthy, and returns that value. */
export async function waitUntil(getValue, timeoutMs = 40_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Still falsy after ${timeoutMs} ms: ${getValue}`);
}
