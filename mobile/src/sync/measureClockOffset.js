import { clamp } from "es-toolkit";

/**
 * Milliseconds to add to this phone's clock to get the server's. The server read its clock at some
 * moment during the request, so this is the smallest offset that fits; a right clock gets zero.
 */
export async function measureClockOffset({ api, createId }) {
  const startMs = Date.now();
  const { now } = await api.runCommand("readServerTime", {}, { requestId: createId() });
  return clamp(0, Date.parse(now) - Date.now(), Date.parse(now) - startMs);
}
