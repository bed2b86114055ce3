import { linkedRatesQuery } from "@threadmark/api";
import { getRateCodeKey, indexRatesByCode, selectCurrentRates } from "@threadmark/domain";
import { uniq } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useSession } from "./useSession.js";
import { useStoredRates } from "./useStoredRates.js";
import { useWorkspace } from "./useWorkspace.js";

const NO_RESPONSE = { codeKeys: [], rows: [] };

/**
 * The rates in force for a template's `rateLinks`: `ratesByCode`, and the `missingCodeKeys` that the
 * server has no rate for. Stored rates are used only offline, because a line keeps its first price.
 */
export function useLinkedRates(rateLinks) {
  const { lists } = useWorkspace();
  const { company } = useSession();
  const { isOnline } = useNetworkStatus();
  const [response, setResponse] = useState(NO_RESPONSE);
  const storedRates = useStoredRates(!isOnline && rateLinks.length > 0 && response === NO_RESPONSE);
  // A string, so that an edit which leaves the codes unchanged makes no request.
  const codeKeysJson = JSON.stringify(
    uniq(rateLinks.map((link) => getRateCodeKey(link.rate_code))).sort(),
  );

  useEffect(() => {
    const codeKeys = JSON.parse(codeKeysJson);
    if (!isOnline || codeKeys.length === 0) return undefined;
    let isCurrent = true;
    lists
      .refresh(linkedRatesQuery, { code_keys: codeKeys })
      .then((rows) => isCurrent && setResponse({ codeKeys, rows }), logBackgroundError);
    return () => {
      isCurrent = false;
    };
  }, [lists, codeKeysJson, isOnline]);

  return useMemo(() => {
    const rows = response === NO_RESPONSE ? storedRates : response.rows;
    const ratesByCode = indexRatesByCode(selectCurrentRates(rows, company));
    const missingCodeKeys = response.codeKeys.filter((key) => !ratesByCode.has(key));
    return { ratesByCode, missingCodeKeys };
  }, [response, storedRates, company]);
}
