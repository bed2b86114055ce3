import { useIsFocused, useNavigation } from "@react-navigation/native";
import { formatRoundProgress } from "@threadmark/domain";
import { useState } from "react";
import { useRound } from "../../hooks/useRound.js";
import { getRoundRoute } from "../rounds/getRoundRoute.js";
import { useFocusedValue } from "./useFocusedValue.js";

/** The user's round as this drawing shows it. `round` is null unless it covers the drawing. */
export function useViewerRound(drawing) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { round, counts, findNextPin } = useRound();
  const [hiddenPinId, setHiddenPinId] = useState(null);
  const isCovered = Boolean(round?.drawings.some(({ drawing_id }) => drawing_id === drawing.id));
  const nextPinId = useFocusedValue(isCovered && isFocused ? findNextPin()?.pin_id : null);

  return {
    round: isCovered ? round : null,
    progressText: isCovered ? formatRoundProgress(counts) : null,
    nextPinId: nextPinId === hiddenPinId ? null : nextPinId,
    hideNextPin: () => setHiddenPinId(nextPinId),
    resumeRound: () => navigation.navigate(...getRoundRoute(round, findNextPin())),
  };
}
