import {
  assertPermitted,
  calculateExtendedExpiry,
  canManageSite,
  idSchema,
} from "@threadmark/domain";
import { z } from "zod";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";
import { changeCredits } from "./changeCredits.js";

async function readLocation({ store }, { building_id, floor_id }) {
  const parents = await Promise.all([
    store.get("buildings", building_id),
    store.get("floors", floor_id),
  ]);
  return parents.map((parent) => parent.name).join(", ");
}

export const extendDrawing = {
  schema: z.object({ drawing_id: idSchema }),
  async run(context, { drawing_id }) {
    const drawing = await readCompanyDocument(context, "drawings", drawing_id);
    assertPermitted(canManageSite(context.membership, drawing), `extend drawing "${drawing_id}"`);

    const credits = await changeCredits(context, {
      delta: -1,
      reason: "extension",
      drawing: { ...drawing, location: await readLocation(context, drawing) },
    });
    const expires_at = calculateExtendedExpiry(drawing, context.now);
    updateAuditedDocument(context, {
      action: "drawing.extended",
      collection: "drawings",
      document: drawing,
      label: drawing.name,
      changes: { expires_at },
    });
    return { expires_at, credits };
  },
};
