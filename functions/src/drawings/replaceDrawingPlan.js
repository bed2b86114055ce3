import {
  AppError,
  getCurrentRevision,
  idSchema,
  MAX_DRAWING_REVISIONS,
  revisionDetailsSchema,
  uploadedPlanSchema,
} from "@threadmark/domain";
import { pick } from "es-toolkit";
import { z } from "zod";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { buildPlanFields } from "./buildPlanFields.js";
import { readActiveDrawing } from "./readActiveDrawing.js";

const AUDITED_FIELDS = ["revision_number", "revision_note", "file_path"];

function assertCanRevise({ id, revision_number }, expectedNumber) {
  if (revision_number !== expectedNumber) {
    throw new AppError(
      "drawing_revision_conflict",
      `drawings/${id} is at revision ${revision_number}, not ${expectedNumber}`,
    );
  }
  if (revision_number >= MAX_DRAWING_REVISIONS) {
    throw new AppError(
      "drawing_revision_limit",
      `drawings/${id} has ${revision_number} revisions`,
      {
        max_revisions: MAX_DRAWING_REVISIONS,
      },
    );
  }
}

/** Gives a drawing a new plan. Its pins, grants and expiry are unchanged. */
export const replaceDrawingPlan = {
  schema: revisionDetailsSchema.extend({
    drawing_id: idSchema,
    expected_revision_number: z.int(),
    plan: uploadedPlanSchema,
  }),
  async run(context, { drawing_id: id, expected_revision_number, revision_note, plan }) {
    const drawing = await readActiveDrawing(context, id);
    assertCanRevise(drawing, expected_revision_number);
    const previousRevision = getCurrentRevision(drawing);
    const changes = {
      ...buildPlanFields(context, id, plan),
      revision_number: drawing.revision_number + 1,
      revision_note,
      earlier_revisions: [...drawing.earlier_revisions, previousRevision],
    };
    context.store.update("drawings", id, changes);
    writeAuditEvent(context, {
      action: "drawing.revised",
      collection: "drawings",
      document: drawing,
      label: drawing.name,
      before: pick(previousRevision, AUDITED_FIELDS),
      after: pick(changes, AUDITED_FIELDS),
    });
    return { id };
  },
};
