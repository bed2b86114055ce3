import { useEffect, useState } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { readStoredRateLists } from "../sync/lists/readStoredRateLists.js";
import { useWorkspace } from "./useWorkspace.js";

/** The result of `readStoredRateLists`, read each time `isEnabled` turns true. Empty until then. */
export function useStoredRateLists(isEnabled) {
  const { lists } = useWorkspace();
  const [rateLists, setRateLists] = useState([]);
  useEffect(() => {
    if (isEnabled) readStoredRateLists(lists).then(setRateLists, logBackgroundError);
  }, [lists, isEnabled]);
  return rateLists;
}
