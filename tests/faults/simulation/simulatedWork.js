import { buildHistoryItem } from "@threadmark/mobile/src/sync/items/historyItems.js";
import { buildPinItem } from "@threadmark/mobile/src/sync/items/pinItems.js";
import { buildFilePath } from "@threadmark/domain";
import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";

// Each builds a queue item from `{ id, author, scenario, random, earlierItems }`, or null when the
// user has not yet made what it needs. `earlierItems` are those that the phone confirmed as saved.

function pickEarlierDocument({ earlierItems, random }, collection) {
  const creates = earlierItems
    .map((item) => item.writes[0])
    .filter((write) => write.type === "create" && write.collection === collection);
  if (creates.length === 0) return null;
  const { id, data } = random.pickOne(creates);
  return { id, ...data };
}

function buildPhoto(companyId, capturedAt) {
  const id = randomUUID();
  return {
    id,
    kind: "photo",
    field_key: null,
    storage_path: buildFilePath(companyId, "media", id, "original.jpg"),
    width_px: 1600,
    height_px: 1200,
    size_bytes: 4,
    duration_s: null,
    captured_at: capturedAt,
    source: "camera",
    markup: [],
  };
}

function addPin({ id, author, scenario }) {
  const details = { x: 0.5, y: 0.5, asset_ref: "FD-401", description: "" };
  return buildPinItem({
    id,
    author,
    details,
    drawing: scenario.drawing,
    template: scenario.template,
  });
}

function addHistory(work) {
  const { id, author, scenario, random } = work;
  const pin = pickEarlierDocument(work, "pins");
  const media = range(random.getInteger(0, 2)).map(() =>
    buildPhoto(scenario.company.id, author.now),
  );
  const draft = { id, answers: { closes: "pass" }, outcome: "pass", media };
  return pin && buildHistoryItem({ draft, pin, author, template: scenario.template });
}

export const WORK_BUILDERS = [addPin, addHistory, addHistory];
