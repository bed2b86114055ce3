import { idSchema, mergePinCounts, SITE_LEVELS } from "@threadmark/domain";
import { keyBy } from "es-toolkit";
import { z } from "zod";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { assertNameIsFree } from "./assertNameIsFree.js";
import { readManagedLocation } from "./readManagedLocation.js";

/** Passes a change to `changedLocation` down to the site's drawings, and recounts the site. */
async function propagateArchiveState(store, changedLocation) {
  const { site_id } = changedLocation;
  const [sites, buildings, floors, drawings, summaries] = await Promise.all(
    [...Object.keys(SITE_LEVELS), "pinSummaries"].map((collection) =>
      store.list(collection, { site_id }),
    ),
  );
  const locationsById = keyBy(
    [...sites, ...buildings, ...floors, ...drawings, changedLocation],
    ({ id }) => id,
  );
  const summariesById = keyBy(summaries, ({ id }) => id);
  const isArchived = (id) => locationsById[id].archived;

  const countedSummaries = [];
  for (const drawing of drawings) {
    const hasArchivedParent = [site_id, drawing.building_id, drawing.floor_id].some(isArchived);
    const archived = hasArchivedParent || isArchived(drawing.id);
    const summary = summariesById[drawing.id];
    if (hasArchivedParent !== drawing.has_archived_parent) {
      store.update("drawings", drawing.id, { has_archived_parent: hasArchivedParent });
    }
    if (archived !== summary.archived) store.update("pinSummaries", drawing.id, { archived });
    if (!archived) countedSummaries.push(summary);
  }
  store.update("pinSummaries", site_id, {
    archived: isArchived(site_id),
    counts: mergePinCounts(countedSummaries.map((summary) => summary.counts)),
  });
}

export const setLocationArchived = {
  schema: z.object({
    collection: z.enum(Object.keys(SITE_LEVELS)),
    id: idSchema,
    archived: z.boolean(),
  }),
  async run(context, { collection, id, archived }) {
    const document = await readManagedLocation(context, collection, id);
    if (document.archived === archived) return;
    if (!archived) await assertNameIsFree(context.store, collection, document);
    const action = `${SITE_LEVELS[collection].entity}.${archived ? "archived" : "restored"}`;
    updateAuditedDocument(context, {
      action,
      collection,
      document,
      label: document.name,
      changes: { archived },
    });
    await propagateArchiveState(context.store, { ...document, archived });
  },
};
