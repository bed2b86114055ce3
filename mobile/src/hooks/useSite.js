import { siteQuery, sitesQuery } from "@threadmark/api";
import { compact, uniq } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { getListKey } from "../sync/lists/listKeys.js";
import { selectLatestRows } from "../sync/lists/mergeRows.js";
import { SLOW_LOAD_MS } from "./useList.js";
import { useListPart } from "./useListPart.js";
import { useStoredRows } from "./useStoredRows.js";
import { useWorkspace } from "./useWorkspace.js";

// Past this, one incremental list costs less than a listener and a read for each site at every visit.
const MAX_SITE_LISTENER_COUNT = 30;

/** One `site` and its `list` state. A null `siteId` reads nothing. */
export function useSite(siteId) {
  const list = useListPart(siteQuery, siteId ? { id: siteId } : null, {
    wholeQuery: sitesQuery,
    field: "id",
  });
  return { site: list.rows[0], list };
}

function planSiteRequests(siteIds) {
  return siteIds.length > MAX_SITE_LISTENER_COUNT
    ? [{ query: sitesQuery, params: {} }]
    : siteIds.map((id) => ({ query: siteQuery, params: { id } }));
}

/** The rows of the lists that hold `siteIds`, live while mounted. */
function useLiveSites(siteIds) {
  const { lists } = useWorkspace();
  const idsKey = siteIds.join();
  const requests = useMemo(() => planSiteRequests(compact(idsKey.split(","))), [idsKey]);

  useEffect(() => {
    const stopFunctions = requests.map(({ query, params }) => lists.watch(query, params));
    return () => stopFunctions.forEach((stop) => stop());
  }, [lists, requests]);

  // As in `useList`, a list whose listener stays silent is read directly.
  useEffect(() => {
    async function readIfAbsent({ query, params }) {
      if (!query.isIncremental && !(await lists.read(query, params)))
        await lists.refresh(query, params);
    }
    const timer = setTimeout(
      () => Promise.all(requests.map(readIfAbsent)).catch(logBackgroundError),
      SLOW_LOAD_MS,
    );
    return () => clearTimeout(timer);
  }, [lists, requests]);

  return useSelector(
    (state) =>
      requests.flatMap((request) => state.workspace.lists[getListKey(request)]?.rows ?? []),
    shallowEqual,
  );
}

/** `getSiteName(id)` for each of `siteIds`, which may repeat or be null. It reads only those sites. */
export function useSiteNames(siteIds) {
  const ids = uniq(compact(siteIds)).sort();
  const stored = useStoredRows(sitesQuery, ids.length > 0 ? {} : null, { id: ids });
  const sites = selectLatestRows(stored.rows, useLiveSites(ids));
  return (siteId) => sites.find(({ id }) => id === siteId)?.name;
}
