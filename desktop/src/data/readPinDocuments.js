import * as queries from "@threadmark/api";
import { groupBy, keyBy, pick } from "es-toolkit";

// Up to this many pins of a building, a query each is quicker than reading the whole building.
const MAX_PIN_QUERY_COUNT = 24;

export function getPinParams(pin) {
  return { ...pick(pin, ["site_id", "drawing_id"]), pin_id: pin.id };
}

export async function readForBuildings(readList, query, buildings) {
  const lists = buildings.map(({ site_id, id }) => readList(query, { site_id, building_id: id }));
  return (await Promise.all(lists)).flat();
}

/** The documents that belong to `pins`. Without a `pinQuery` it always reads whole buildings. */
export async function readPinDocuments(readList, pins, { buildingQuery, pinQuery }) {
  const lists = Object.values(groupBy(pins, (pin) => pin.building_id)).flatMap((buildingPins) =>
    pinQuery && buildingPins.length <= MAX_PIN_QUERY_COUNT
      ? buildingPins.map((pin) => readList(pinQuery, getPinParams(pin)))
      : readList(buildingQuery, pick(buildingPins[0], ["site_id", "building_id"])),
  );
  const pinIds = new Set(pins.map((pin) => pin.id));
  return (await Promise.all(lists)).flat().filter((document) => pinIds.has(document.pin_id));
}

export function readPinHistories(readList, pins) {
  return readPinDocuments(readList, pins, {
    buildingQuery: queries.buildingHistoriesQuery,
    pinQuery: queries.pinHistoriesQuery,
  });
}

export function readPinMedia(readList, pins) {
  return readPinDocuments(readList, pins, {
    buildingQuery: queries.buildingMediaQuery,
    pinQuery: queries.pinMediaQuery,
  });
}

/** Gives each history its `media`, with an `is_unknown` entry for an id that has no document. */
export function attachMedia(histories, mediaItems) {
  const mediaById = keyBy(mediaItems, (media) => media.id);
  return histories.map((history) => ({
    ...history,
    media: history.media_ids.map((id) => mediaById[id] ?? { id, kind: "photo", is_unknown: true }),
  }));
}
