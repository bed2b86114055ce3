import { isNetworkError } from "@threadmark/domain";
import { sortBy } from "es-toolkit";
import { useEffect } from "react";
import { useAction } from "./useAction.js";
import { useToday } from "./useClock.js";
import { useCommand } from "./useCommand.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useStoredValue } from "./useStoredValue.js";

function getStatus(tenders, error) {
  if (tenders) return "ready";
  if (!error) return "loading";
  return isNetworkError(error) || error.code === "connection_required" ? "unavailable" : "error";
}

/** The open tenders, soonest to close first: those on this phone, refreshed on mount and on reconnect. */
export function useTenders() {
  const today = useToday();
  const { isOnline } = useNetworkStatus();
  const [tenders, saveTenders] = useStoredValue("tenders");
  const command = useCommand("listTenders");

  async function loadTenders() {
    const { result, error } = await command.run();
    if (error) throw error;
    await saveTenders(result.tenders);
  }
  const { run: load, error } = useAction(loadTenders);
  const refreshing = useAction(load);
  useEffect(() => {
    load();
  }, [load, isOnline]);

  const openTenders = (tenders ?? []).filter((tender) => tender.closes_at >= today);
  return {
    rows: sortBy(openTenders, ["closes_at"]),
    status: getStatus(tenders, error),
    error,
    refresh: refreshing.run,
    isRefreshing: refreshing.isRunning,
  };
}
