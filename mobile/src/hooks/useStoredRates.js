import { useEffect, useState } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { readStoredRates } from "../sync/lists/readStoredRates.js";
import { useWorkspace } from "./useWorkspace.js";

/** The result of `readStoredRates`, read each time `isEnabled` turns true. Empty until then. */
export function useStoredRates(isEnabled) {
  const { lists } = useWorkspace();
  const [rates, setRates] = useState([]);
  useEffect(() => {
    if (isEnabled) readStoredRates(lists).then(setRates, logBackgroundError);
  }, [lists, isEnabled]);
  return rates;
}
