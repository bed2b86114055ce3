import {
  AppError,
  DAY_MS,
  drawingDetailsSchema,
  getScope,
  idSchema,
  uploadedPlanSchema,
} from "@threadmark/domain";
import { pick } from "es-toolkit";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { assertNotUploaded } from "../files/assertNotUploaded.js";
import { createPinSummary } from "../pins/createPinSummary.js";
import { assertNameIsFree } from "../sites/assertNameIsFree.js";
import { readManagedLocation } from "../sites/readManagedLocation.js";
import { buildPlanFields } from "./buildPlanFields.js";

const INITIAL_LIFETIME_DAYS = 30;

async function readActiveFloor(context, floorId) {
  const floor = await readManagedLocation(context, "floors", floorId);
  const parents = await Promise.all([
    context.store.get("buildings", floor.building_id),
    context.store.get("sites", floor.site_id),
  ]);
  if ([floor, ...parents].some((location) => location.archived)) {
    throw new AppError("parent_archived", `floors/${floorId} or a parent is archived`);
  }
  return floor;
}

/** The phone chooses `drawing_id`, because it uploads the files under that id first. */
export const createDrawing = {
  schema: drawingDetailsSchema.extend({
    drawing_id: idSchema,
    floor_id: idSchema,
    plan: uploadedPlanSchema,
  }),
  async run(context, { drawing_id: id, floor_id, name, plan }) {
    const { store, now } = context;
    const drawing = {
      id,
      ...getScope(await readActiveFloor(context, floor_id)),
      floor_id,
      drawing_id: id,
      name,
      ...buildPlanFields(context, id, plan),
      revision_number: 1,
      revision_note: "",
      earlier_revisions: [],
      expires_at: new Date(Date.parse(now) + INITIAL_LIFETIME_DAYS * DAY_MS).toISOString(),
      archived: false,
      has_archived_parent: false,
    };
    await assertNotUploaded(store, "drawings", id);
    await assertNameIsFree(store, "drawings", drawing);
    store.create("drawings", id, drawing);
    createPinSummary(store, "drawing", drawing);
    writeAuditEvent(context, {
      action: "drawing.created",
      collection: "drawings",
      document: drawing,
      label: name,
      after: pick(drawing, ["name", "file_path", "expires_at"]),
    });
    return { id };
  },
};
