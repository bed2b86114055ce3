import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** `value`, held while another screen covers this one, so that hidden work is not redone. */
export function useFocusedValue(value) {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) setHeldValue(value);
  return isFocused ? value : heldValue;
}
