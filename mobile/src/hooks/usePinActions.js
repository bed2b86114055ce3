import { canEditPins, isDrawingExpired, isDrawingInUse } from "@threadmark/domain";
import { pickBy } from "es-toolkit";
import { buildPinChangeItem } from "../sync/items/pinChangeItems.js";
import { buildPinItem } from "../sync/items/pinItems.js";
import { useNow } from "./useClock.js";
import { useEnqueue } from "./useEnqueue.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";

/** `canChange` covers existing pins. `canAdd` covers new pins and histories, which expiry blocks. */
export function usePinPermissions(drawing) {
  const { membership, isReadOnly } = useSession();
  const now = useNow();
  const canChange =
    Boolean(drawing) && !isReadOnly && isDrawingInUse(drawing) && canEditPins(membership, drawing);
  return { canChange, canAdd: canChange && !isDrawingExpired(drawing, now) };
}

/** Each action resolves once its change is in the sync queue, and rejects if it could not be stored. */
export function usePinActions() {
  const enqueue = useEnqueue();
  const { haptics } = useServices();

  async function queueItem(buildItem) {
    const item = await enqueue(buildItem);
    haptics.signalSuccess();
    return item;
  }

  const queueChange = (pin, commandName, verb, changes) =>
    queueItem(({ id }) =>
      buildPinChangeItem({ id, pin, commandName, changes, title: `${verb} pin ${pin.asset_ref}` }),
    );

  return {
    /** Resolves with the queue item, whose `id` is the pin's. */
    createPin: (drawing, template, details) =>
      queueItem(({ id, author }) => buildPinItem({ id, drawing, template, details, author })),
    movePin: (pin, { x, y }) => queueChange(pin, "movePin", "Move", { x, y }),
    async updatePin(pin, details) {
      const changes = pickBy(details, (value, field) => value !== pin[field]);
      if (Object.keys(changes).length > 0) await queueChange(pin, "updatePin", "Edit", changes);
    },
    setPinArchived: (pin, archived) =>
      queueChange(pin, "setPinArchived", archived ? "Archive" : "Restore", { archived }),
  };
}
