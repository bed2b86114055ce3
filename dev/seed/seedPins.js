import { canReadDrawing, getScope, getThumbnailPath } from "@threadmark/domain";
import { applyPinCreation } from "@threadmark/functions/src/pins/applyPinCreation.js";
import { applySubmittedHistory } from "@threadmark/functions/src/pins/applySubmittedHistory.js";
import { documentReader } from "@threadmark/functions/src/platform/documentStore.js";
import { keyBy } from "es-toolkit";
import { buildSeedHistory } from "./buildSeedHistory.js";
import { ASSET_KINDS, buildPinTimeline } from "./pinTimelines.js";
import { SHEET_SIZE } from "./plans/drawSheet.js";
import { getCompanyAdmin, SETUP_DAY_OFFSET } from "./seedCompanies.js";

const ROUND_DAYS_AGO = [34, 27, 16, 2, 9, 20, 41, 48];

function chooseInspector(seed, drawing, drawingIndex) {
  const { operative, secondOperative } = seed.members;
  const candidates = drawingIndex % 3 === 2 ? [secondOperative, operative] : [operative];
  return (
    candidates.find((member) => canReadDrawing(member, drawing)) ??
    getCompanyAdmin(seed, drawing.company_id)
  );
}

/** A `{ pin, visits }` for each asset on a drawing. */
function buildPinRecords(seed, { drawing, definition }, drawingIndex) {
  const inspector = chooseInspector(seed, drawing, drawingIndex);
  return definition.layout.assets.map(({ kind, x, y, description }, assetIndex) => {
    const pinNumber = assetIndex + 1;
    const template = seed.getTemplate(ASSET_KINDS[kind].inspection, drawing.company_id);
    const pin = {
      id: `${drawing.floor_id}-pin-${pinNumber}`,
      ...getScope(drawing),
      ...seed.buildOwnerFields(inspector, seed.getInstant(SETUP_DAY_OFFSET + 1)),
      x: x / SHEET_SIZE.width,
      y: y / SHEET_SIZE.height,
      asset_ref: `${ASSET_KINDS[kind].prefix}-${definition.level}0${kind === "door" ? pinNumber : 1}`,
      description,
      discipline: template.discipline,
      template_id: template.id,
      template_family_id: template.template_family_id,
      status: "not_inspected",
      next_due: null,
      archived: false,
    };
    const timeline = buildPinTimeline(definition.timelines?.[pinNumber] ?? "compliant", {
      kind,
      frequencyDays: template.frequency_days,
      roundDaysAgo: ROUND_DAYS_AGO[drawingIndex % ROUND_DAYS_AGO.length],
    });
    const time = `10:${String(pinNumber * 6).padStart(2, "0")}`;
    const visits = timeline.map((visit, visitIndex) =>
      buildSeedHistory(seed, {
        id: `${pin.id}-history-${visitIndex + 1}`,
        previousId: `${pin.id}-history-${visitIndex}`,
        pin,
        kind,
        visit,
        variant: drawingIndex + assetIndex + 2,
        ownerFields: seed.buildOwnerFields(inspector, seed.getInstant(-visit.daysAgo, time)),
      }),
    );
    return { pin, visits };
  });
}

async function storePhoto(seed, { media, picture }) {
  const { bytes, thumbnailBytes, width_px, height_px } = await seed.renderPhoto(picture);
  await seed.putFile(media.storage_path, bytes);
  await seed.putFile(getThumbnailPath(media), thumbnailBytes);
  return { ...media, width_px, height_px, size_bytes: bytes.length };
}

/** `documents` as the server has completed them, in the same order. */
async function readStoredDocuments(collection, documents) {
  const storedById = keyBy(await documentReader.list(collection, {}), (document) => document.id);
  return documents.map((document) => storedById[document.id]);
}

/** Adds `pins` and `histories` to `seed`. Their derived fields come from the server's own code. */
export async function seedPins(seed, plans) {
  const records = plans.flatMap((plan, index) => buildPinRecords(seed, plan, index));
  const visits = records.flatMap((record) => record.visits);
  const pins = records.map((record) => record.pin);
  const histories = visits.map((visit) => visit.history);
  const media = await Promise.all(
    visits.flatMap((visit) => visit.photos).map((photo) => storePhoto(seed, photo)),
  );
  await Promise.all([
    seed.writeDocuments("pins", pins),
    seed.writeDocuments("histories", histories),
    seed.writeDocuments("media", media),
  ]);

  // One at a time: in the emulator a transaction's query locks its whole collection. A pin's first
  // history records the pin's creation too.
  for (const { pin, visits: pinVisits } of records) {
    if (pinVisits.length === 0) await applyPinCreation(pin.id);
    for (const { history } of pinVisits) await applySubmittedHistory(history.id);
  }
  seed.pins = await readStoredDocuments("pins", pins);
  seed.histories = await readStoredDocuments("histories", histories);

  const invalidHistory = seed.histories.find((history) => history.validation_error);
  if (invalidHistory) {
    const { id, validation_error } = invalidHistory;
    throw new Error(`Seeded history "${id}" is invalid: ${JSON.stringify(validation_error)}`);
  }
}
