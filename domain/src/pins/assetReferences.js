import { sortBy } from "es-toolkit";
import { pinDetailsSchema } from "./pinSchemas.js";

const DISCIPLINE_PREFIXES = {
  passive_fire_protection: "FS",
  fire_doors: "FD",
  fire_dampers_and_risers: "DMP",
  active_fire_systems: "AF",
  asbestos: "AS",
  externals_and_raac: "EX",
  electrical: "EL",
  water_management: "WM",
  health_and_safety: "HS",
  joinery: "JN",
  windows: "WN",
  internals: "IN",
  asset_management: "AM",
  project_management: "PM",
};
// Longer runs of digits are serial numbers, not a sequence.
const SEQUENCE_PATTERN = /^(.*\D|)(\d{1,9})$/;
const SORT_KEY_DIGIT_COUNT = 12;

/** References that differ only in case or surrounding spaces are the same reference. */
export const normalizeReference = (assetReference) => assetReference.trim().toLowerCase();

/** A floor's level as lifts and references write it: "4", "G" or "B1". */
export function getFloorCode(level) {
  if (level === 0) return "G";
  return level < 0 ? `B${-level}` : String(level);
}

function findLatestSequence(pins) {
  let latestPin = null;
  for (const pin of pins) {
    const isLater = !latestPin || pin.created_at > latestPin.created_at;
    if (isLater && SEQUENCE_PATTERN.test(pin.asset_ref)) latestPin = pin;
  }
  if (!latestPin) return null;
  const [, prefix, digits] = latestPin.asset_ref.match(SEQUENCE_PATTERN);
  return { prefix, digits };
}

function findUnusedReference({ prefix, digits }, usedReferences) {
  for (let number = Number(digits); ; number += 1) {
    const reference = prefix + String(number).padStart(digits.length, "0");
    if (!usedReferences.has(normalizeReference(reference))) return reference;
  }
}

/**
 * A reference that none of the drawing's `pins` has. It continues the numbering of the newest pin of
 * `discipline`, or starts one from the floor's `level`, such as "FD-401".
 */
export function suggestAssetReference({ pins, discipline, level }) {
  const usedReferences = new Set(pins.map((pin) => normalizeReference(pin.asset_ref)));
  const latestSequence = findLatestSequence(pins.filter((pin) => pin.discipline === discipline));
  const continuation = latestSequence && findUnusedReference(latestSequence, usedReferences);
  if (pinDetailsSchema.shape.asset_ref.safeParse(continuation).success) return continuation;
  const prefix = `${DISCIPLINE_PREFIXES[discipline]}-${getFloorCode(level)}`;
  return findUnusedReference({ prefix, digits: "01" }, usedReferences);
}

/** `pinDetailsSchema`, refusing a reference that another unarchived one of `pins` has. */
export function createPinDetailsSchema(pins, pinId) {
  const currentReference = pins.find((pin) => pin.id === pinId)?.asset_ref;
  const isUnused = (reference) =>
    !pins.some(
      (pin) =>
        pin.id !== pinId &&
        !pin.archived &&
        normalizeReference(pin.asset_ref) === normalizeReference(reference),
    );
  return pinDetailsSchema.extend({
    asset_ref: pinDetailsSchema.shape.asset_ref.refine(
      (reference) => reference === currentReference || isUnused(reference),
      "Another pin on this drawing has this reference",
    ),
  });
}

/** "FD-9" before "FD-10". Each key is built once, since a collator is slow over thousands of pins. */
export function sortPinsByReference(pins) {
  const keyedPins = pins.map((pin) => ({
    pin,
    key: normalizeReference(pin.asset_ref).replace(/\d+/g, (digits) =>
      digits.padStart(SORT_KEY_DIGIT_COUNT, "0"),
    ),
  }));
  return sortBy(keyedPins, ["key"]).map(({ pin }) => pin);
}
