import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useServices } from "../../hooks/useServices.js";

const NEW_PIN = {
  id: "new",
  asset_ref: "New pin",
  next_due: null,
  is_provisional: true,
  is_new: true,
};

function getMode({ selectedPin, position, params, permissions }) {
  if (selectedPin && params.is_moving && permissions.canChange) return "move";
  if (selectedPin) return "selected";
  return position && permissions.canAdd ? "new" : null;
}

/**
 * What the plan is highlighting. `mode` is "selected", "move", "new" or null; `position` is the last
 * tap while placing a pin; `activePin` is for ZoomablePlan.
 */
export function usePlanSelection({ pins, params, permissions, viewerRound }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const selectedPinId = params.focus_pin_id ?? viewerRound.nextPinId ?? null;
  const selectedPin = useMemo(
    () => pins.find((pin) => pin.id === selectedPinId),
    [pins, selectedPinId],
  );
  // A tap belongs to the selection that it was made under, so that a later one does not inherit it.
  const [tap, setTap] = useState(null);
  const position = tap && tap.pinId === selectedPin?.id ? tap.position : null;
  const mode = getMode({ selectedPin, position, params, permissions });

  const activePin = useMemo(() => {
    if (mode === "move") return { ...selectedPin, ...position, is_provisional: true };
    return mode === "new" ? { ...NEW_PIN, ...position } : selectedPin;
  }, [mode, selectedPin, position]);

  function clearSelection() {
    setTap(null);
    viewerRound.hideNextPin();
    navigation.setParams({ focus_pin_id: null, is_moving: false });
  }

  function handlePressPlan(tappedPosition) {
    if (mode === "selected") return clearSelection();
    if (!tappedPosition || !(mode === "move" || permissions.canAdd)) return;
    haptics.signalSelection();
    setTap({ pinId: selectedPin?.id, position: tappedPosition });
  }

  const isPlacingPin = mode === "new" || mode === "move";
  return { mode, selectedPin, position, activePin, isPlacingPin, clearSelection, handlePressPlan };
}
