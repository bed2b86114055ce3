import { buildHistoryItem } from "@threadmark/mobile/src/sync/items/historyItems.js";
import { buildMessageItem } from "@threadmark/mobile/src/sync/items/messageItems.js";
import { buildTaskItem, buildTaskUpdateItem } from "@threadmark/mobile/src/sync/items/taskItems.js";
import {
  buildTimesheetItem,
  buildTimesheetUpdateItem,
} from "@threadmark/mobile/src/sync/items/timesheetItems.js";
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

function addMessage(work) {
  const { id, author, scenario, random } = work;
  const scope = { ...scenario.drawing, pin_id: pickEarlierDocument(work, "pins")?.id };
  const message = { body: "The closer is on order.", hasAttachment: random.isChance(30) };
  return buildMessageItem({ id, author, scope, companyId: scenario.company.id, ...message });
}

function addTask({ id, author, scenario }) {
  const fields = {
    title: "Refit the closer",
    note: "",
    site_id: null,
    assignee_id: author.id,
    due_at: author.now,
    remind_at: null,
  };
  return buildTaskItem({
    id,
    author,
    fields,
    companyId: scenario.company.id,
    assigneeName: author.name,
  });
}

function changeTask(work) {
  const task = pickEarlierDocument(work, "tasks");
  return (
    task &&
    buildTaskUpdateItem({
      id: work.id,
      task,
      fields: { title: work.id },
      assigneeName: work.author.name,
    })
  );
}

function clockIn({ id, author, scenario }) {
  const fields = { site_id: scenario.drawing.site_id, start_at: author.now };
  return buildTimesheetItem({ id, author, fields, companyId: scenario.company.id });
}

function changeTimesheet(work) {
  const entry = pickEarlierDocument(work, "timesheets");
  return (
    entry &&
    buildTimesheetUpdateItem({
      id: work.id,
      entry,
      changes: { note: work.id },
      title: "Hours changed",
    })
  );
}

export const WORK_BUILDERS = [
  addPin,
  addPin,
  addHistory,
  addHistory,
  addHistory,
  addMessage,
  addTask,
  changeTask,
  clockIn,
  changeTimesheet,
];
