import { useState } from "react";
import { useAction } from "./useAction.js";
import { useCommand } from "./useCommand.js";

const COPY_TIMEOUT_MS = 120_000;

/**
 * `useAction` that copies a drawing's pins to each target in turn: `run(targetIds, options)`. It
 * stops at the first error, and its result is the number of pins added. `copiedCounts` has the pins
 * added so far, by target drawing id.
 */
export function usePinCopying(drawingId, onTargetDone) {
  const command = useCommand("copyPins", { timeoutMs: COPY_TIMEOUT_MS });
  const [copiedCounts, setCopiedCounts] = useState({});

  const action = useAction(async (targetIds, options) => {
    let addedCount = 0;
    for (const targetId of targetIds) {
      const { result, error } = await command.run({
        ...options,
        drawing_id: drawingId,
        target_drawing_id: targetId,
      });
      if (error) throw error;
      setCopiedCounts((counts) => ({ ...counts, [targetId]: result.pin_count }));
      onTargetDone(targetId);
      addedCount += result.pin_count;
    }
    return addedCount;
  });

  return { ...action, copiedCounts };
}
