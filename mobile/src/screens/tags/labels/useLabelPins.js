import {
  findPrintableTag,
  MAX_LABEL_PINS_PER_REQUEST,
  sortPinsByReference,
} from "@threadmark/domain";
import { chunk, groupBy } from "es-toolkit";
import { useMemo, useState } from "react";
import { useCommand } from "../../../hooks/useCommand.js";
import { useDrawingPins } from "../../../hooks/useDrawingPins.js";
import { useDrawingTags } from "../../../hooks/useDrawingTags.js";
import { combineLists } from "../../../hooks/useList.js";
import { usePinRecord } from "../../../hooks/usePinRecord.js";
import { usePinTags } from "../../../hooks/usePinTags.js";

/** The `pinList` and `tagList` of a drawing, or of its pin `pinId` alone. */
function usePinAndTagLists(drawingScope, pinId) {
  const drawingPins = useDrawingPins(pinId ? null : drawingScope);
  const drawingTags = useDrawingTags(pinId ? null : drawingScope);
  const { pin, list } = usePinRecord({ ...drawingScope, pin_id: pinId });
  const pinTags = usePinTags({ ...drawingScope, pin_id: pinId });
  const rows = useMemo(() => (pin ? [pin] : []), [pin]);
  return pinId
    ? { pinList: { ...list, rows }, tagList: pinTags }
    : { pinList: drawingPins, tagList: drawingTags };
}

/**
 * The pins of `drawingScope` (or its one pin `pinId`) that can be labelled, in reference order,
 * each with its `code` or null. `issueCodes(pins, onProgress)` resolves with those pins, every one
 * with a code.
 */
export function useLabelPins(drawingScope, pinId) {
  const { pinList, tagList } = usePinAndTagLists(drawingScope, pinId);
  const issuePinLabels = useCommand("issuePinLabels");
  const [issuedCodes, setIssuedCodes] = useState({});

  const { pins, unsyncedCount } = useMemo(() => {
    const tagsByPin = groupBy(
      tagList.rows.filter((tag) => tag.sync_state !== "failed"),
      (tag) => tag.pin_id,
    );
    const candidates = pinList.rows
      .filter((pin) => !pin.archived)
      .map((pin) => ({
        ...pin,
        code: issuedCodes[pin.id] ?? findPrintableTag(tagsByPin[pin.id] ?? [])?.code ?? null,
        // A pin labelled on this visit stays in the list, so that a jammed sheet can be printed again.
        is_unlabelled: pin.id in issuedCodes || !findPrintableTag(tagsByPin[pin.id] ?? []),
      }));
    // The server cannot give a code to a pin that it does not have yet.
    const readyPins = candidates.filter((pin) => pin.code || !pin.sync_state);
    return {
      pins: sortPinsByReference(readyPins),
      unsyncedCount: candidates.length - readyPins.length,
    };
  }, [pinList.rows, tagList.rows, issuedCodes]);

  async function issueCodes(selectedPins, onProgress) {
    const codes = {};
    const pinIds = selectedPins.filter((pin) => !pin.code).map((pin) => pin.id);
    for (const pin_ids of chunk(pinIds, MAX_LABEL_PINS_PER_REQUEST)) {
      const { result, error } = await issuePinLabels.run({ pin_ids });
      if (error) throw error;
      for (const { pin_id, code } of result) codes[pin_id] = code;
      setIssuedCodes((currentCodes) => ({ ...currentCodes, ...codes }));
      onProgress(Object.keys(codes).length / pinIds.length);
    }
    return selectedPins.map((pin) => ({ ...pin, code: pin.code ?? codes[pin.id] }));
  }

  return { list: combineLists(pinList, tagList), pins, unsyncedCount, issueCodes };
}
