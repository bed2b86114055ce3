import { pick } from "es-toolkit";
import { writeAuditEvent } from "./writeAuditEvent.js";

/** Applies `changes` to `document`, with an audit event of the values before and after. */
export function updateAuditedDocument(context, { action, collection, document, label, changes }) {
  context.store.update(collection, document.id, changes);
  const before = pick(document, Object.keys(changes));
  writeAuditEvent(context, { action, collection, document, label, before, after: changes });
}
