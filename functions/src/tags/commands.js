import {
  AppError,
  attachTagSchema,
  canEditPins,
  createLabelCode,
  detachTagSchema,
  findPrintableTag,
  getTagId,
  issuePinLabelsSchema,
  normalizeTagCode,
} from "@threadmark/domain";
import { uniq } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { readEditablePin, recordTagRemoval, writeTag, writeTagTombstone } from "./tagChanges.js";

/** The pin that `tag` is about to leave. Its reference is revealed only to someone who may edit it. */
async function readPreviousPin({ store, membership }, tag, expectedPinId) {
  if (!canEditPins(membership, tag)) {
    throw new AppError(
      "tag_restricted",
      `Tag "${tag.id}" is on a pin that the caller may not edit`,
    );
  }
  const pin = await store.get("pins", tag.pin_id);
  if (pin.id !== expectedPinId) {
    throw new AppError(
      "tag_in_use",
      `Tag "${tag.id}" is on pin "${pin.id}", but expected_pin_id is "${expectedPinId}"`,
      { pin_id: pin.id, asset_ref: pin.asset_ref },
    );
  }
  return pin;
}

/** Attaches a new code, or moves one from `expected_pin_id`. */
export const attachTag = {
  schema: attachTagSchema,
  async run(context, input) {
    const code = normalizeTagCode(input.code);
    const pin = await readEditablePin(context, input.pin_id);
    const existingTag = await context.store.get("tags", getTagId(context.company.id, code));
    if (existingTag?.pin_id === pin.id) return;
    if (existingTag) {
      const previousPin = await readPreviousPin(context, existingTag, input.expected_pin_id);
      await recordTagRemoval(context, previousPin, existingTag, "tag.moved");
      if (existingTag.drawing_id !== pin.drawing_id) writeTagTombstone(context, existingTag);
    }
    await writeTag(context, pin, { code, kind: existingTag?.kind ?? input.kind });
  },
};

/** Deletes the tag, so that its code is unknown again to everyone. The pin's chain keeps it. */
export const detachTag = {
  schema: detachTagSchema,
  async run(context, input) {
    const pin = await readEditablePin(context, input.pin_id);
    const tagId = getTagId(context.company.id, normalizeTagCode(input.code));
    const tag = await context.store.get("tags", tagId);
    // A colleague may have moved it while this request waited offline; their change stands.
    if (tag?.pin_id !== pin.id) return;
    context.store.delete("tags", tagId);
    writeTagTombstone(context, tag);
    await recordTagRemoval(context, pin, tag, "tag.detached");
  },
};

async function createUnusedLabelCode({ store, company }) {
  let code;
  do code = createLabelCode(randomUUID());
  while (await store.get("tags", getTagId(company.id, code)));
  return code;
}

async function issuePinLabel(context, pinId) {
  const pin = await readEditablePin(context, pinId);
  const pinTags = await context.store.list("tags", { pin_id: pin.id });
  const { code } =
    findPrintableTag(pinTags) ??
    (await writeTag(context, pin, { code: await createUnusedLabelCode(context), kind: "qr" }));
  return { pin_id: pin.id, code };
}

/** Each pin's code to print, as `[{ pin_id, code }]`. A pin that has none is given a new QR tag. */
export const issuePinLabels = {
  schema: issuePinLabelsSchema,
  run: (context, { pin_ids }) =>
    Promise.all(uniq(pin_ids).map((pinId) => issuePinLabel(context, pinId))),
};
