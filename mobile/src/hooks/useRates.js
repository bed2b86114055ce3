import { anyRateQuery, ratesQuery } from "@threadmark/api";
import { selectCurrentRates } from "@threadmark/domain";
import { useEffect, useMemo, useState } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useSession } from "./useSession.js";
import { useWorkspace } from "./useWorkspace.js";

/** `useList` for the rates in force. It reads and stores the whole schedule. */
export function useRates() {
  const { company } = useSession();
  const list = useList(ratesQuery);
  const rows = useMemo(() => selectCurrentRates(list.rows, company), [list.rows, company]);
  return { ...list, rows };
}

/** Whether to offer the rate picker, for one read. True when the answer cannot be read. */
export function useHasRates() {
  const { lists } = useWorkspace();
  const { isOnline } = useNetworkStatus();
  const { rows, status } = useList(anyRateQuery);
  const [hasStoredRates, setHasStoredRates] = useState(false);
  // A download may have stored a schedule since `anyRateQuery` was last found empty.
  useEffect(() => {
    if (!isOnline) lists.hasStoredRows(ratesQuery).then(setHasStoredRates, logBackgroundError);
  }, [lists, isOnline]);
  return rows.length > 0 || hasStoredRates || ["unavailable", "error"].includes(status);
}
