import { creditBalanceQuery, creditLedgerQuery } from "@threadmark/api";
import { orderBy } from "es-toolkit";
import { useList } from "./useList.js";

/** `credits` is undefined until the balance has loaded. */
export function useCreditBalance() {
  const list = useList(creditBalanceQuery);
  return { list, credits: list.rows[0]?.credits };
}

/** The latest ledger `entries`, newest first. `isTruncated` when there may be earlier ones. */
export function useCreditLedger() {
  const list = useList(creditLedgerQuery);
  return {
    list,
    entries: orderBy(list.rows, ["created_at"], ["desc"]),
    isTruncated: list.rows.length === creditLedgerQuery.limit,
  };
}
