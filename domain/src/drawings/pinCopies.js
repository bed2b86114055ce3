import { z } from "zod";
import { normalizeReference } from "../pins/assetReferences.js";
import { pinDetailsSchema } from "../pins/pinSchemas.js";
import { DISCIPLINES } from "../vocabulary/labels.js";

export const MAX_COPIED_PINS = 1000;

export const pinCopyOptionsSchema = z.object({
  disciplines: z.array(z.enum(DISCIPLINES)).min(1),
  renumbers_references: z.boolean(),
  copies_descriptions: z.boolean(),
});

// A level is written before a two-digit number ("FD-401"), or alone before one ("L04-12", "4.12").
const LEVEL_PATTERN = /(\d+)(?=\d\d(?:\D|$))|(\d+)(?=\D+\d)/g;
// The ground floor's level is also written as a letter ("FD-G01").
const GROUND_LEVEL_PATTERN = /\bG(?=\d\d(?:\D|$))/;

/** The match of `level` in `assetReference`, or null. */
function findLevelMatch(assetReference, level) {
  const numericMatch = [...assetReference.matchAll(LEVEL_PATTERN)].find(
    ([digits]) => Number(digits) === level,
  );
  return numericMatch ?? (level === 0 ? GROUND_LEVEL_PATTERN.exec(assetReference) : null);
}

/** "FD-401" on level 4 becomes "FD-501" on level 5. A reference without its level is unchanged. */
export function renumberAssetReference(assetReference, sourceLevel, targetLevel) {
  const match = findLevelMatch(assetReference, sourceLevel);
  if (!match || targetLevel < 0 || targetLevel === sourceLevel) return assetReference;
  const { 0: levelText, index } = match;
  const targetDigits = String(targetLevel).padStart(
    levelText.startsWith("0") ? levelText.length : 1,
    "0",
  );
  const renumbered =
    assetReference.slice(0, index) + targetDigits + assetReference.slice(index + levelText.length);
  return pinDetailsSchema.shape.asset_ref.safeParse(renumbered).data ?? assetReference;
}

export function listCopyablePins(pins, disciplines) {
  return pins.filter((pin) => !pin.archived && disciplines.includes(pin.discipline));
}

/**
 * The fields of each pin to create on the target. `source` and `target` are `{ pins, level }`. A pin
 * whose reference the target already has is left out, so copying twice adds nothing.
 */
export function planPinCopies(source, target, options) {
  const usedReferences = new Set(
    target.pins.filter((pin) => !pin.archived).map((pin) => normalizeReference(pin.asset_ref)),
  );
  return listCopyablePins(source.pins, options.disciplines)
    .map((pin) => ({
      x: pin.x,
      y: pin.y,
      asset_ref: options.renumbers_references
        ? renumberAssetReference(pin.asset_ref, source.level, target.level)
        : pin.asset_ref,
      description: options.copies_descriptions ? pin.description : "",
      discipline: pin.discipline,
      template_id: pin.template_id,
      template_family_id: pin.template_family_id,
    }))
    .filter((copy) => !usedReferences.has(normalizeReference(copy.asset_ref)));
}
