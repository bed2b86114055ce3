import { creditBalanceQuery, creditLedgerQuery, expiringDrawingsQuery } from "@threadmark/api";
import {
  addCalendarDays,
  EXPIRY_WARNING_DAYS,
  getInstant,
  isDrawingInUse,
} from "@threadmark/domain";
import { orderBy } from "es-toolkit";
import { useToday } from "./useClock.js";
import { useList } from "./useList.js";
import { useSession } from "./useSession.js";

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

/** Drawings that expire within the warning period or expired most recently, earliest first. */
export function useExpiringDrawings() {
  const { timeZone } = useSession();
  const endDate = addCalendarDays(useToday(), EXPIRY_WARNING_DAYS + 1);
  const expires_before = getInstant(endDate, "00:00", timeZone);
  const list = useList(expiringDrawingsQuery, { expires_before });
  return { list, drawings: orderBy(list.rows.filter(isDrawingInUse), ["expires_at"], ["asc"]) };
}
