import {
  formatDueDate,
  isPinOverdue,
  OVERDUE_PASS_LABEL,
  PIN_STATUS_LABELS,
} from "@threadmark/domain";
import { COLORS, STATUS_TONES } from "../../styles/colors.js";
import { TEXT_STYLES } from "./pageLayout.js";

/** `{ label, tone }`. The summary does not count an overdue pass as compliant, so no page does. */
export function describePinStatus(row, reportDate) {
  return row.status === "compliant" && isPinOverdue(row, reportDate)
    ? { label: OVERDUE_PASS_LABEL, tone: "neutral" }
    : { label: PIN_STATUS_LABELS[row.status], tone: STATUS_TONES[row.status] };
}

export function buildStatusCell(row, reportDate) {
  const { label, tone } = describePinStatus(row, reportDate);
  return { text: label, style: { ...TEXT_STYLES.strong, color: COLORS[tone] } };
}

export function buildDueCell(row, reportDate) {
  return {
    text: row.next_due ? formatDueDate(row.next_due, reportDate) : "Not set",
    style: isPinOverdue(row, reportDate) ? TEXT_STYLES.finding : TEXT_STYLES.body,
  };
}
