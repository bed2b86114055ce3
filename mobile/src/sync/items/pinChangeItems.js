import { getScope } from "@threadmark/domain";
import { createQueueItem } from "../queue/createQueueItem.js";
import { buildCountChange } from "./buildCountChange.js";

/**
 * Runs the command `commandName` with `changes`. It shares the pin's `document_id`, so it waits for
 * the pin's creation and earlier changes.
 */
export function buildPinChangeItem({ id, pin, commandName, title, changes }) {
  return createQueueItem({
    id,
    document_id: pin.id,
    kind: "pin",
    title,
    command: { name: commandName, input: { pin_id: pin.id, ...changes } },
    previews: [{ collection: "pins", id: pin.id, data: changes, scope: getScope(pin) }],
    count_change: buildCountChange(pin, { ...pin, ...changes }),
  });
}
