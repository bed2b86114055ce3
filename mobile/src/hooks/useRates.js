import { ratesQuery } from "@threadmark/api";
import { indexRatesByCode, selectCurrentRates } from "@threadmark/domain";
import { useMemo } from "react";
import { useList } from "./useList.js";
import { useSession } from "./useSession.js";

/** `useList` for the rates in force, with `ratesByCode`: a Map from code key to rate. */
export function useRates() {
  const { company } = useSession();
  const list = useList(ratesQuery);
  const rows = useMemo(() => selectCurrentRates(list.rows, company), [list.rows, company]);
  const ratesByCode = useMemo(() => indexRatesByCode(rows), [rows]);
  return { ...list, rows, ratesByCode };
}
