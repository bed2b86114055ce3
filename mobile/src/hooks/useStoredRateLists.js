import { useEffect, useState } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { readStoredRateLists } from "../sync/lists/readStoredRateLists.js";
import { useWorkspace } from "./useWorkspace.js";

const NO_LISTS = [];

/** The result of `readStoredRateLists`. It is empty while that is read, and when `values` is empty. */
export function useStoredRateLists(field, values) {
  const { lists } = useWorkspace();
  const [result, setResult] = useState(null);
  // A string, so that callers may write `values` inline.
  const valuesJson = JSON.stringify(values);
  useEffect(() => {
    const currentValues = JSON.parse(valuesJson);
    if (currentValues.length === 0) return undefined;
    let isCurrent = true;
    readStoredRateLists(lists, field, currentValues)
      .then((rateLists) => isCurrent && setResult({ valuesJson, rateLists }))
      .catch(logBackgroundError);
    return () => {
      isCurrent = false;
    };
  }, [lists, field, valuesJson]);
  return result?.valuesJson === valuesJson ? result.rateLists : NO_LISTS;
}
