import { clamp } from "es-toolkit";

// An offset may be wrong by its request's duration, which a cold start makes several seconds.
const SLOW_REQUEST_MS = 1000;

/**
 * The server read its clock at some moment during the request, so `offsetMs` is the smallest offset
 * that fits; a right clock gets zero.
 */
async function sampleServerClock({ api, createId }) {
  const startMs = Date.now();
  const { now } = await api.runCommand("readServerTime", {}, { requestId: createId() });
  const endMs = Date.now();
  return {
    offsetMs: clamp(0, Date.parse(now) - endMs, Date.parse(now) - startMs),
    durationMs: endMs - startMs,
  };
}

/** Milliseconds to add to this phone's clock to get the server's. A slow request is repeated once. */
export async function measureClockOffset(services) {
  const first = await sampleServerClock(services);
  if (first.durationMs < SLOW_REQUEST_MS) return first.offsetMs;
  const second = await sampleServerClock(services).catch(() => first);
  return second.durationMs < first.durationMs ? second.offsetMs : first.offsetMs;
}
