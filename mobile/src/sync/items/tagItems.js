import { formatTag, getScope, getTagId } from "@threadmark/domain";
import { createQueueItem } from "../queue/createQueueItem.js";

/** Takes the tag out of whichever drawing's list holds it. */
function buildRemovalPreview(tagId) {
  return { collection: "tags", id: tagId, data: { drawing_id: null, pin_id: null } };
}

/** `expectedPinId` is the pin that the user agreed to move the tag from, or null for a new tag. */
export function buildAttachTagItem({ id, pin, tag: { code, kind }, expectedPinId }) {
  const tagId = getTagId(pin.company_id, code);
  const preview = {
    collection: "tags",
    id: tagId,
    data: { ...getScope(pin), code, kind, pin_id: pin.id },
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
    previews: expectedPinId ? [buildRemovalPreview(tagId), preview] : [preview],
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
    previews: [buildRemovalPreview(tag.id)],
  });
}
