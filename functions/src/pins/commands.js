import {
  AppError,
  assertPermitted,
  canEditPins,
  isDrawingInUse,
  movePinSchema,
  setPinArchivedSchema,
  updatePinSchema,
} from "@threadmark/domain";
import { pickBy } from "es-toolkit";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";
import { recordPinChange } from "./recordPinChange.js";

/** Records the `fields` that differ from the pin's. An expired drawing's pins may still be changed. */
async function changePin(context, { pin_id, ...fields }, action) {
  const pin = await readCompanyDocument(context, "pins", pin_id);
  assertPermitted(canEditPins(context.membership, pin), `change pin "${pin_id}"`);
  if (!isDrawingInUse(await context.store.get("drawings", pin.drawing_id))) {
    throw new AppError("parent_archived", `Drawing "${pin.drawing_id}" or a parent is archived`);
  }
  const changes = pickBy(fields, (value, field) => value !== undefined && value !== pin[field]);
  if (Object.keys(changes).length > 0) await recordPinChange(context, pin, { action, changes });
}

export const movePin = {
  schema: movePinSchema,
  run: (context, input) => changePin(context, input, "pin.moved"),
};

export const updatePin = {
  schema: updatePinSchema,
  run: (context, input) => changePin(context, input, "pin.updated"),
};

export const setPinArchived = {
  schema: setPinArchivedSchema,
  run: (context, input) =>
    changePin(context, input, input.archived ? "pin.archived" : "pin.restored"),
};
