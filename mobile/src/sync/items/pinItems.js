import { getScope } from "@threadmark/domain";
import { createQueueItem, getOwnerFields } from "../queue/createQueueItem.js";
import { buildCountChange } from "./buildCountChange.js";

/** `details` is `{ x, y, asset_ref, description }`. */
export function buildPinItem({ id, drawing, template, details, author }) {
  const data = {
    ...getScope(drawing),
    ...getOwnerFields(author),
    ...details,
    discipline: template.discipline,
    template_id: template.id,
    template_family_id: template.template_family_id,
    status: "not_inspected",
    next_due: null,
    archived: false,
  };
  return createQueueItem({
    id,
    kind: "pin",
    title: `New pin ${details.asset_ref}`,
    subtitle: drawing.name,
    writes: [{ type: "create", collection: "pins", id, data }],
    count_change: buildCountChange(null, data),
  });
}
