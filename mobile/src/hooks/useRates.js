import { anyRateQuery, ratesQuery } from "@threadmark/api";
import { selectCurrentRates } from "@threadmark/domain";
import { useMemo } from "react";
import { useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useSession } from "./useSession.js";
import { useStoredRateLists } from "./useStoredRateLists.js";

/** `useList` for the rates in force. It reads and stores the whole schedule. */
export function useRates() {
  const { company } = useSession();
  const list = useList(ratesQuery);
  const rows = useMemo(() => selectCurrentRates(list.rows, company), [list.rows, company]);
  return { ...list, rows };
}

/** Whether to offer the rate picker, for one read. True when the answer cannot be read. */
export function useHasRates() {
  const { isOnline } = useNetworkStatus();
  const { rows, status } = useList(anyRateQuery);
  // A download may have stored a schedule since this list was last found empty.
  const storedLists = useStoredRateLists(!isOnline && status === "ready" && rows.length === 0);
  const hasStoredRates = storedLists.some((list) => list.rows.length > 0);
  return rows.length > 0 || hasStoredRates || ["unavailable", "error"].includes(status);
}
