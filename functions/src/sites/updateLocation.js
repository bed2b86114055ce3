import { idSchema, parseInput, SITE_LEVELS } from "@threadmark/domain";
import { z } from "zod";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { assertNameIsFree } from "./assertNameIsFree.js";
import { readManagedLocation } from "./readManagedLocation.js";

export const updateLocation = {
  schema: z.object({
    collection: z.enum(Object.keys(SITE_LEVELS)),
    id: idSchema,
    details: z.unknown(),
  }),
  async run(context, { collection, id, details }) {
    const { entity, detailsSchema } = SITE_LEVELS[collection];
    const changes = parseInput(detailsSchema, details);
    const document = await readManagedLocation(context, collection, id);
    await assertNameIsFree(context.store, collection, { ...document, ...changes });
    updateAuditedDocument(context, {
      action: `${entity}.updated`,
      collection,
      document,
      label: changes.name,
      changes,
    });
  },
};
