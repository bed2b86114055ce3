import * as queries from "@threadmark/api";
import { AppError, buildPinRecord } from "@threadmark/domain";
import { readCatalog } from "./readCatalog.js";
import { attachMedia, getPinParams } from "./readPinDocuments.js";

export async function readPin(api, pinId) {
  const pin = await api.readDocument("pins", pinId);
  if (!pin) throw new AppError("not_found", `Pin "${pinId}" does not exist`);
  return pin;
}

/** `{ catalog, record }` for any pin, archived or not. See `buildPinRecord`. */
export async function readPinRecord({ readList, session: { api, timeZone } }, { pinId, asAt }) {
  const pin = await readPin(api, pinId);
  const readForPin = (query) => readList(query, getPinParams(pin));
  const [catalog, histories, mediaItems, tags, messages, events] = await Promise.all([
    readCatalog(readList, [pin.site_id]),
    readForPin(queries.pinHistoriesQuery),
    readForPin(queries.pinMediaQuery),
    readForPin(queries.pinTagsQuery),
    readForPin(queries.pinMessagesQuery),
    readForPin(queries.pinEventsQuery),
  ]);
  const documents = { pin, histories: attachMedia(histories, mediaItems), tags, messages, events };
  return { catalog, record: buildPinRecord(documents, { catalog, asAt, timeZone }) };
}
