import { minBy } from "es-toolkit";
import { addCalendarDays } from "../calendar/calendarDates.js";
import { DUE_SOON_DAYS } from "../pins/pinState.js";
import { compareText } from "../vocabulary/formatting.js";

// A round is `{ id, title, site_id, uses_scan, drawings }` and never changes once started. Each
// drawing lists its pins' positions, so the next pin is found without loading any drawing. Progress
// is a separate, small record: `{ round_id, done_pin_ids, skipped_pin_ids, last_pin_id }`.

export const MAX_ROUND_PIN_COUNT = 10_000;

/** Never inspected, overdue, or due within DUE_SOON_DAYS. */
export function listDuePins(pins, today) {
  const lastDueDate = addCalendarDays(today, DUE_SOON_DAYS);
  return pins.filter((pin) => pin.next_due === null || pin.next_due <= lastDueDate);
}

/** Positions are in the plan's pixels, so that distances are true on a plan that is not square. */
function buildRoundDrawing(drawing, pins) {
  return {
    drawing_id: drawing.id,
    pins: pins.map((pin) => ({
      pin_id: pin.id,
      x: Math.round(pin.x * drawing.width_px),
      y: Math.round(pin.y * drawing.height_px),
    })),
  };
}

/** Orders `drawings` from the lowest floor up, and leaves out those that have none of `pins`. */
export function buildRound({ floors, drawings, pins, ...details }) {
  const levels = new Map(floors.map((floor) => [floor.id, floor.level]));
  const roundDrawings = [...drawings]
    .sort(
      (left, right) =>
        levels.get(left.floor_id) - levels.get(right.floor_id) ||
        compareText(left.name, right.name),
    )
    .map((drawing) =>
      buildRoundDrawing(
        drawing,
        pins.filter((pin) => pin.drawing_id === drawing.id),
      ),
    )
    .filter((drawing) => drawing.pins.length > 0);
  return { ...details, drawings: roundDrawings };
}

export function buildRoundProgress(round) {
  return { round_id: round.id, done_pin_ids: [], skipped_pin_ids: [], last_pin_id: null };
}

function findPinIndexes(round, pinId) {
  for (const [drawingIndex, { pins }] of round.drawings.entries()) {
    const pinIndex = pins.findIndex((pin) => pin.pin_id === pinId);
    if (pinIndex >= 0) return { drawingIndex, pinIndex };
  }
  return null;
}

export function isPinInRound(round, pinId) {
  return findPinIndexes(round, pinId) !== null;
}

/** `progress` with the pin done or, with `isSkipped`, skipped. A done pin stays done. */
export function recordRoundPin(progress, pinId, { isSkipped = false } = {}) {
  const otherSkippedIds = progress.skipped_pin_ids.filter((skippedId) => skippedId !== pinId);
  const nextProgress = { ...progress, skipped_pin_ids: otherSkippedIds, last_pin_id: pinId };
  if (progress.done_pin_ids.includes(pinId)) return nextProgress;
  return isSkipped
    ? { ...nextProgress, skipped_pin_ids: [...otherSkippedIds, pinId] }
    : { ...nextProgress, done_pin_ids: [...progress.done_pin_ids, pinId] };
}

export function countRoundPins(round, progress) {
  const total = round.drawings.reduce((count, drawing) => count + drawing.pins.length, 0);
  const done = progress.done_pin_ids.length;
  const skipped = progress.skipped_pin_ids.length;
  return { total, done, skipped, remaining: total - done - skipped };
}

/** "6 of 9 done". */
export function formatRoundProgress({ done, total }) {
  return `${done.toLocaleString("en-GB")} of ${total.toLocaleString("en-GB")} done`;
}

/**
 * `{ site_id, drawing_id, pin_id }` of the remaining pin nearest to the last one, on its drawing or
 * else on the next that has any, wrapping round to the lowest floor. null when none remains.
 */
export function findNextRoundPin(round, progress) {
  const closedIds = new Set([...progress.done_pin_ids, ...progress.skipped_pin_ids]);
  const last = findPinIndexes(round, progress.last_pin_id);
  const origin = last ? round.drawings[last.drawingIndex].pins[last.pinIndex] : { x: 0, y: 0 };
  const startIndex = last?.drawingIndex ?? 0;
  const drawings = [...round.drawings.slice(startIndex), ...round.drawings.slice(0, startIndex)];
  for (const { drawing_id, pins } of drawings) {
    const nearestPin = minBy(
      pins.filter((pin) => !closedIds.has(pin.pin_id)),
      (pin) => (pin.x - origin.x) ** 2 + (pin.y - origin.y) ** 2,
    );
    if (nearestPin) return { site_id: round.site_id, drawing_id, pin_id: nearestPin.pin_id };
  }
  return null;
}
