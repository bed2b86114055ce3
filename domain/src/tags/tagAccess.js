import { canEditPins } from "../access/accessPolicy.js";

/** Whether the member may attach a tag somewhere, before any pin is chosen. */
export function canEditAnyPin(membership) {
  const firstScope = {
    site_id: membership.permissions.site_ids[0],
    drawing_id: membership.drawing_ids[0],
  };
  return canEditPins(membership, firstScope);
}
