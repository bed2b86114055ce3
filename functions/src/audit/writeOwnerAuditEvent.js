import { isEqual, pick } from "es-toolkit";
import { buildAuditEvent } from "./writeAuditEvent.js";

/**
 * Records what an owner's write did to `fields`. `change` is from `onOwnerWrite`; its id names the
 * event, so a trigger that runs twice records it once.
 */
export async function writeOwnerAuditEvent(context, change, { fields, ...event }) {
  const { id, before, after } = change;
  const changedFields = fields.filter((field) => !isEqual(before?.[field], after[field]));
  if (changedFields.length === 0 || (await context.store.get("auditEvents", id))) return;
  const auditEvent = buildAuditEvent(
    { ...context, now: after.updated_at },
    {
      ...event,
      document: after,
      before: before && pick(before, changedFields),
      after: pick(after, changedFields),
    },
  );
  context.store.create("auditEvents", id, auditEvent);
}
