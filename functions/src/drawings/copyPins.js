import {
  AppError,
  getScope,
  idSchema,
  isDrawingExpired,
  MAX_COPIED_PINS,
  pinCopyOptionsSchema,
  planPinCopies,
} from "@threadmark/domain";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { readActiveDrawing } from "./readActiveDrawing.js";

async function readPinsAndLevel({ store }, drawing) {
  const [pins, floor] = await Promise.all([
    store.list("pins", { drawing_id: drawing.id }),
    store.get("floors", drawing.floor_id),
  ]);
  return { pins, level: floor.level };
}

async function planCopies(context, sourceDrawing, targetDrawing, options) {
  const source = await readPinsAndLevel(context, sourceDrawing);
  const target = await readPinsAndLevel(context, targetDrawing);
  const copies = planPinCopies(source, target, options);
  if (copies.length > MAX_COPIED_PINS) {
    throw new AppError("too_many_pins_to_copy", `${copies.length} pins would be copied`, {
      max_pins: MAX_COPIED_PINS,
    });
  }
  return copies;
}

/** The copies are new pins of the caller's, so the pin trigger starts their chains and counts them. */
export const copyPins = {
  schema: pinCopyOptionsSchema.extend({ drawing_id: idSchema, target_drawing_id: idSchema }),
  async run(context, { drawing_id, target_drawing_id, ...options }) {
    const { store, actor, now, requestId } = context;
    const source = await readActiveDrawing(context, drawing_id);
    const target = await readActiveDrawing(context, target_drawing_id);
    if (isDrawingExpired(target, now)) {
      throw new AppError(
        "drawing_expired",
        `drawings/${target.id} expired at ${target.expires_at}`,
      );
    }
    const copies = await planCopies(context, source, target, options);
    for (const copy of copies) {
      store.create("pins", store.createId(), {
        ...getScope(target),
        ...copy,
        status: "not_inspected",
        next_due: null,
        archived: false,
        created_by: actor.id,
        created_at: now,
        received_at: now,
        request_id: requestId,
      });
    }
    writeAuditEvent(context, {
      action: "drawing.pins_copied",
      collection: "drawings",
      document: target,
      label: target.name,
      after: { source_drawing_id: source.id, pin_count: copies.length },
    });
    return { pin_count: copies.length };
  },
};
