import { formatCount, isPinOverdue } from "@threadmark/domain";
import { STATUS_APPEARANCE } from "../../styles/index.js";

const PROVISIONAL_APPEARANCE = { label: "Not placed yet", icon: "crosshairs", tone: "primary" };
const ARCHIVED_APPEARANCE = { label: "Archived", icon: "archive-outline", tone: "neutral" };

/** `{ label, icon, tone }`. */
export function getPinAppearance(pin) {
  if (pin.is_provisional) return PROVISIONAL_APPEARANCE;
  return pin.archived ? ARCHIVED_APPEARANCE : STATUS_APPEARANCE[pin.status];
}

/** What is shown beside a pin's status, each as `{ label, icon, tone }`. Overdue needs `today`. */
export function listPinFlags(pin, today) {
  const isOverdue = today && !pin.archived && isPinOverdue(pin, today);
  return [
    isOverdue && { label: "Overdue", icon: "clock-outline", tone: "danger" },
    pin.has_draft && { label: "Draft", icon: "pencil", tone: "warning" },
    pin.is_unsynced && { label: "Not synced", icon: "cloud-upload", tone: "neutral" },
  ].filter(Boolean);
}

/** A marker's accessible name: "FD-404, Compliant, Overdue" or "12 pins, 1 defect". */
export function describeMarker({ pin, pinCount, defectCount }, today) {
  const parts = pin
    ? [
        pin.asset_ref,
        ...[getPinAppearance(pin), ...listPinFlags(pin, today)].map(({ label }) => label),
      ]
    : [formatCount(pinCount, "pin"), defectCount > 0 && formatCount(defectCount, "defect")];
  return parts.filter(Boolean).join(", ");
}
