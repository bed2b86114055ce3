import { getScope } from "@threadmark/domain";

/** Creates the empty summary of a new site or drawing. */
export function createPinSummary(store, level, siteOrDrawing) {
  store.create("pinSummaries", siteOrDrawing.id, {
    building_id: null,
    floor_id: null,
    drawing_id: null,
    ...getScope(siteOrDrawing),
    level,
    archived: false,
    counts: {},
  });
}
