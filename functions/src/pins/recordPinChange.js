import { calculateEventHash } from "@threadmark/domain";
import { pick } from "es-toolkit";
import { buildAuditEvent } from "../audit/writeAuditEvent.js";
import { readAuthorContext } from "../platform/readAuthorContext.js";
import { updatePinSummaries } from "./updatePinSummaries.js";

const CREATION_FIELDS = ["asset_ref", "description", "discipline", "template_family_id", "x", "y"];

/** Writes the next event of `pin`'s chain, and returns the pin's new chain fields. */
function appendChainEvent(context, pin, event) {
  const chainedEvent = {
    ...buildAuditEvent(context, {
      collection: "pins",
      document: pin,
      label: pin.asset_ref,
      ...event,
    }),
    pin_id: pin.id,
    is_pin_event: true,
    sequence: (pin.chain_length ?? 0) + 1,
    previous_hash: pin.chain_hash ?? null,
  };
  const hash = calculateEventHash(chainedEvent);
  context.store.create("auditEvents", `${pin.id}_${chainedEvent.sequence}`, {
    ...chainedEvent,
    hash,
  });
  return { chain_length: chainedEvent.sequence, chain_hash: hash };
}

/** Starts the chain of a new pin and counts it, once. Returns the pin with those fields. */
export async function recordPinCreation(store, pin) {
  if (pin.chain_length) return pin;
  const [context, drawing] = await Promise.all([
    readAuthorContext(store, pin),
    store.get("drawings", pin.drawing_id),
  ]);
  const changes = {
    created_by_name: context.actor.name,
    last_history_id: null,
    last_history_at: null,
    ...appendChainEvent(context, pin, { action: "pin.created", after: pick(pin, CREATION_FIELDS) }),
  };
  store.update("pins", pin.id, changes);
  updatePinSummaries(store, drawing, [], [pin]);
  return { ...pin, ...changes };
}

/**
 * The only way that the server changes a pin: applies `changes`, extends its audit chain and updates
 * its summaries. `event` is as for `writeAuditEvent`; `before` and `after` default to the changed
 * fields. Returns the changed pin, which a further call in the same transaction must be given.
 */
export async function recordPinChange(context, storedPin, { changes = {}, ...event }) {
  const { store } = context;
  // Triggers arrive in any order, so the pin's own may not have run yet.
  const pin = await recordPinCreation(store, storedPin);
  const chainFields = appendChainEvent(context, pin, {
    before: pick(pin, Object.keys(changes)),
    after: changes,
    ...event,
  });
  const changedPin = { ...pin, ...changes, ...chainFields };
  store.update("pins", pin.id, { ...changes, ...chainFields });
  updatePinSummaries(store, await store.get("drawings", pin.drawing_id), [pin], [changedPin]);
  return changedPin;
}
