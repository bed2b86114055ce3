import {
  AppError,
  assertPermitted,
  buildTagTombstone,
  canEditPins,
  formatTag,
  getScope,
  getTagId,
} from "@threadmark/domain";
import { pick } from "es-toolkit";
import { recordPinChange } from "../pins/recordPinChange.js";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";

export async function readEditablePin(context, pinId) {
  const pin = await readCompanyDocument(context, "pins", pinId);
  assertPermitted(canEditPins(context.membership, pin), `change the tags of pin "${pinId}"`);
  return pin;
}

function recordTagEvent(context, pin, tag, event) {
  const subject = { collection: "tags", document: tag, label: formatTag(tag) };
  return recordPinChange(context, pin, { ...subject, before: null, after: null, ...event });
}

/** Records on `pin`'s chain that `tag` left it; `action` says whether it moved or was detached. */
export function recordTagRemoval(context, pin, tag, action) {
  return recordTagEvent(context, pin, tag, { action, before: pick(tag, ["code", "kind"]) });
}

export function writeTagTombstone({ store }, tag) {
  const tombstone = buildTagTombstone(tag);
  store.set("tags", tombstone.id, tombstone);
}

/** Puts the tag with a normalised `code` on `pin`, and records it on that pin's chain. */
export async function writeTag(context, pin, { code, kind }) {
  if (pin.archived) throw new AppError("tag_pin_archived", `Pin "${pin.id}" is archived`);
  const tag = { id: getTagId(pin.company_id, code), ...getScope(pin), code, kind, pin_id: pin.id };
  context.store.set("tags", tag.id, tag);
  await recordTagEvent(context, pin, tag, { action: "tag.attached", after: { code, kind } });
  return tag;
}
