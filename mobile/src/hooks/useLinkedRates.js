import { linkedRatesQuery } from "@threadmark/api";
import { getRateCodeKey, selectLinkedRates } from "@threadmark/domain";
import { uniq } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { useGetNow } from "./useClock.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useSession } from "./useSession.js";
import { useStoredRateLists } from "./useStoredRateLists.js";
import { useWorkspace } from "./useWorkspace.js";

/**
 * `selectLinkedRates` for a template's `rateLinks`, published at `linkedAt` if they have been.
 * Stored rates are used only offline, because a line keeps its first price.
 */
export function useLinkedRates(rateLinks, linkedAt) {
  const { lists } = useWorkspace();
  const { company } = useSession();
  const { isOnline } = useNetworkStatus();
  const getNow = useGetNow();
  const [serverList, setServerList] = useState(null);
  // A string, so that an edit which leaves the codes unchanged makes no request.
  const codeKeysJson = JSON.stringify(
    uniq(rateLinks.map((link) => getRateCodeKey(link.rate_code))).sort(),
  );
  const codeKeys = useMemo(() => JSON.parse(codeKeysJson), [codeKeysJson]);
  const storedLists = useStoredRateLists("code_key", isOnline || serverList ? [] : codeKeys);

  useEffect(() => {
    if (!isOnline || codeKeys.length === 0) return undefined;
    let isCurrent = true;
    lists
      .refresh(linkedRatesQuery, { code_keys: codeKeys })
      .then((rows) => isCurrent && setServerList({ codeKeys, rows, refreshedAt: getNow() }))
      .catch(logBackgroundError);
    return () => {
      isCurrent = false;
    };
  }, [lists, codeKeys, isOnline, getNow]);

  return useMemo(
    () =>
      selectLinkedRates(serverList ? [serverList] : storedLists, { codeKeys, company, linkedAt }),
    [serverList, storedLists, codeKeys, company, linkedAt],
  );
}
