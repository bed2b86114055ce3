import { formatTag, getScope, getTagId } from "@threadmark/domain";
import { pick } from "es-toolkit";
import { createQueueItem } from "../queue/createQueueItem.js";

/** Takes `tag` out of its lists. `scope` names the lists to refresh once the change is sent. */
function buildRemovalPreview(tagId, tag) {
  return {
    collection: "tags",
    id: tagId,
    data: { drawing_id: null, pin_id: null },
    scope: pick(tag, ["company_id", "site_id", "drawing_id", "pin_id"]),
  };
}

/** A `tag` with a `pin_id` is one that the user agreed to move from that pin. */
export function buildAttachTagItem({ id, pin, tag }) {
  const { code, kind, pin_id: expectedPinId = null } = tag;
  const tagId = getTagId(pin.company_id, code);
  const preview = {
    collection: "tags",
    id: tagId,
    data: { ...getScope(pin), code, kind, pin_id: pin.id, updated_at: null },
  };
  return createQueueItem({
    id,
    kind: "tag",
    title: `Tag for ${pin.asset_ref}`,
    subtitle: formatTag({ code, kind }),
    document_id: tagId,
    depends_on: [pin.id],
    command: {
      name: "attachTag",
      input: { code, kind, pin_id: pin.id, expected_pin_id: expectedPinId },
    },
    previews: expectedPinId ? [buildRemovalPreview(tagId, tag), preview] : [preview],
    // Enough to build the item again, if the server answers that the tag is in use.
    pin: { ...getScope(pin), id: pin.id, asset_ref: pin.asset_ref },
  });
}

export function buildDetachTagItem({ id, pin, tag }) {
  return createQueueItem({
    id,
    kind: "tag",
    title: `Remove tag from ${pin.asset_ref}`,
    subtitle: formatTag(tag),
    document_id: tag.id,
    command: { name: "detachTag", input: { code: tag.code, pin_id: pin.id } },
    previews: [buildRemovalPreview(tag.id, tag)],
  });
}
