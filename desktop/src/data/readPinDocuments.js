import * as queries from "@threadmark/api";
import { chunk, groupBy, keyBy, pick } from "es-toolkit";

// Up to this many pins of a building are read by id. For more, one paged query is quicker.
const MAX_PINS_READ_BY_ID = 120;

export function getPinParams(pin) {
  return { ...pick(pin, ["site_id", "drawing_id"]), pin_id: pin.id };
}

export async function readForBuildings(readList, query, buildings) {
  const lists = buildings.map(({ site_id, id }) => readList(query, { site_id, building_id: id }));
  return (await Promise.all(lists)).flat();
}

function listPinGroupParams(pins) {
  return Object.values(groupBy(pins, (pin) => pin.drawing_id))
    .flatMap((drawingPins) => chunk(drawingPins, queries.MAX_PIN_IDS_PER_QUERY))
    .map((group) => ({
      ...pick(group[0], ["site_id", "drawing_id"]),
      pin_ids: group.map((pin) => pin.id),
    }));
}

/** The documents that belong to `pins`. Without a `groupQuery` it always reads whole buildings. */
export async function readPinDocuments(readList, pins, { buildingQuery, groupQuery }) {
  const lists = Object.values(groupBy(pins, (pin) => pin.building_id)).flatMap((buildingPins) =>
    groupQuery && buildingPins.length <= MAX_PINS_READ_BY_ID
      ? listPinGroupParams(buildingPins).map((params) => readList(groupQuery, params))
      : readList(buildingQuery, pick(buildingPins[0], ["site_id", "building_id"])),
  );
  const pinIds = new Set(pins.map((pin) => pin.id));
  return (await Promise.all(lists)).flat().filter((document) => pinIds.has(document.pin_id));
}

export function readPinHistories(readList, pins) {
  return readPinDocuments(readList, pins, {
    buildingQuery: queries.buildingHistoriesQuery,
    groupQuery: queries.pinGroupHistoriesQuery,
  });
}

export function readPinMedia(readList, pins) {
  return readPinDocuments(readList, pins, {
    buildingQuery: queries.buildingMediaQuery,
    groupQuery: queries.pinGroupMediaQuery,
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
