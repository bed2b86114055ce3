import { passUnansweredChecks } from "@threadmark/domain";
import { buildHistoryItem } from "@threadmark/mobile/src/sync/items/historyItems.js";
import { buildMessageItem } from "@threadmark/mobile/src/sync/items/messageItems.js";
import { buildPinChangeItem } from "@threadmark/mobile/src/sync/items/pinChangeItems.js";
import { buildPinItem } from "@threadmark/mobile/src/sync/items/pinItems.js";
import { buildAttachTagItem } from "@threadmark/mobile/src/sync/items/tagItems.js";
import { buildTaskItem } from "@threadmark/mobile/src/sync/items/taskItems.js";
import { buildTimesheetItem } from "@threadmark/mobile/src/sync/items/timesheetItems.js";
import { randomUUID } from "node:crypto";
import { getInstantInDays } from "../support/documentBuilders.js";

const SHIFT_DAYS = 0.25;

/** One queue item of each kind, in sending order, for work done `dayOffset` days from now. */
export function buildSampleItems({ member, drawing, template, rate, assetRef, dayOffset }) {
  const now = getInstantInDays(dayOffset);
  const author = { id: member.user_id, name: member.display_name, now };
  const build = (buildItem, fields) =>
    buildItem({ id: randomUUID(), companyId: member.company_id, author, ...fields });
  const { site_id } = drawing;

  const details = { x: 0.25, y: 0.5, asset_ref: assetRef, description: "Flat entrance" };
  const pinItem = build(buildPinItem, { drawing, template, details });
  const pin = { ...pinItem.writes[0].data, id: pinItem.id };
  const draft = {
    id: randomUUID(),
    answers: passUnansweredChecks(template, {}),
    outcome: "pass",
    rate_lines: [{ rate_id: rate.id, quantity: "2" }],
  };
  const taskFields = { title: "Refit the closer", note: "", due_at: now, remind_at: now };

  return {
    pin: pinItem,
    move: build(buildPinChangeItem, {
      pin,
      commandName: "movePin",
      title: `Move ${assetRef}`,
      changes: { x: 0.3, y: 0.6 },
    }),
    history: build(buildHistoryItem, { draft, pin, template }),
    tag: build(buildAttachTagItem, {
      pin,
      tag: { code: assetRef, kind: "label" },
    }),
    message: build(buildMessageItem, { scope: { site_id }, body: "The riser keys are back." }),
    task: build(buildTaskItem, {
      fields: { ...taskFields, site_id, assignee_id: member.user_id },
      assigneeName: member.display_name,
    }),
    timesheet: build(buildTimesheetItem, {
      fields: { site_id, start_at: getInstantInDays(dayOffset - SHIFT_DAYS), end_at: now },
      subtitle: "Riverside Estate",
    }),
  };
}
