import { pinEventsQuery, pinHistoriesQuery, pinMediaQuery } from "@threadmark/api";
import { verifyPinRecord } from "@threadmark/domain";
import { getPinParams } from "./readPinDocuments.js";
import { readPin } from "./readPinRecord.js";

/** Reads a pin's record from the server, never from a cache, and verifies it. */
export async function readPinVerification(session, pinId) {
  const { api, membership, timeZone } = session;
  const pin = await readPin(api, pinId);
  const [events, histories, mediaItems] = await Promise.all(
    [pinEventsQuery, pinHistoriesQuery, pinMediaQuery].map(
      async (query) => (await api.readList({ query, params: getPinParams(pin), membership })).rows,
    ),
  );
  // A history that arrived between these reads would look like an alteration.
  const { updated_at: updatedAt } = await api.readDocument("pins", pinId);
  if (updatedAt !== pin.updated_at) return readPinVerification(session, pinId);
  const problems = verifyPinRecord({ pin, events, histories, mediaItems, timeZone });
  return { pin, events, historyCount: histories.length, problems };
}
