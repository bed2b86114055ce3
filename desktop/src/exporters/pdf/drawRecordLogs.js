import {
  describeAuditActor,
  describeMessage,
  formatAuditAction,
  listAuditChanges,
} from "@threadmark/domain";
import { drawLabelledRow, drawSubheading } from "./pageLayout.js";

const LAYOUT = { labelWidth: 170 };

export function drawMessages(document, messages, { timeZone }) {
  if (messages.length > 0) drawSubheading(document, "Messages");
  for (const message of messages) {
    const text = [message.body, message.attachment_path && "(With a photo, which is not printed.)"];
    const label = describeMessage(message, timeZone);
    drawLabelledRow(document, label, text.filter(Boolean).join("\n"), LAYOUT);
  }
}

export function drawChanges(document, events, report) {
  if (events.length > 0) drawSubheading(document, "Changes");
  for (const event of events) {
    const label = `${event.sequence}. ${formatAuditAction(event.action)}\n${describeAuditActor(event, report.timeZone)}`;
    drawLabelledRow(document, label, listAuditChanges(event, report).join(" · "), LAYOUT);
  }
}
