/**
 * `action` is "<entity>.<past participle>", such as "site.archived". `document` is the one that
 * changed, and `label` names it for a reader.
 */
export function buildAuditEvent(context, { action, collection, document, label, before, after }) {
  return {
    company_id: context.company.id,
    site_id: document.site_id ?? null,
    drawing_id: document.drawing_id ?? null,
    pin_id: null,
    is_pin_event: false,
    action,
    entity_collection: collection,
    entity_id: document.id,
    entity_label: label,
    actor_id: context.actor.id,
    actor_name: context.actor.name,
    occurred_at: context.now,
    before: before ?? null,
    after: after ?? null,
  };
}

/** Records a change in the same commit. A change to a pin goes through `recordPinChange`. */
export function writeAuditEvent(context, event) {
  context.store.create("auditEvents", context.store.createId(), buildAuditEvent(context, event));
}
