import { siteQuery, sitesQuery } from "@threadmark/api";
import { compact, maxBy, uniq } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { getListKey } from "../sync/lists/listKeys.js";
import { useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useWorkspace } from "./useWorkspace.js";

// Past this, one incremental list costs less than a listener and a read for each site at every visit.
const MAX_SITE_LISTENER_COUNT = 30;
const ALL_SITES_REQUEST = { query: sitesQuery, params: {} };

const selectListState = (state, request) => state.workspace.lists[getListKey(request)];

function planSiteRequests(siteIds) {
  return siteIds.length > MAX_SITE_LISTENER_COUNT
    ? [ALL_SITES_REQUEST]
    : siteIds.map((id) => ({ query: siteQuery, params: { id } }));
}

/** The store's state of each list that holds `siteIds`, live while mounted. */
function useSiteListStates(siteIds) {
  const { lists } = useWorkspace();
  const idsKey = uniq(compact(siteIds)).sort().join();
  const requests = useMemo(() => planSiteRequests(compact(idsKey.split(","))), [idsKey]);

  useEffect(() => {
    const stopFunctions = requests.map(({ query, params }) => lists.watch(query, params));
    return () => stopFunctions.forEach((stop) => stop());
  }, [lists, requests]);

  return useSelector(
    (state) => requests.map((request) => selectListState(state, request)),
    shallowEqual,
  );
}

/**
 * `findSite(id)` for each of `siteIds`. The stored list of all sites is loaded, with no request, when
 * a site is not stored by itself, and offline, when it may hold the later copy.
 */
function useSiteLookup(siteIds) {
  const { lists } = useWorkspace();
  const { isOnline } = useNetworkStatus();
  const states = useSiteListStates(siteIds);
  const allSitesState = useSelector((state) => selectListState(state, ALL_SITES_REQUEST));
  const needsStoredList = states.some((state) => !isOnline || state?.rows === null);

  useEffect(
    () => (needsStoredList ? lists.retain(sitesQuery, {}) : undefined),
    [lists, needsStoredList],
  );

  function findSite(siteId) {
    const copies = [...states, allSitesState].map((state) =>
      state?.rows?.find(({ id }) => id === siteId),
    );
    return maxBy(compact(copies), (site) => Date.parse(site.updated_at));
  }
  return { findSite, isLoadingStoredList: needsStoredList && !allSitesState };
}

/** `getSiteName(id)` for each of `siteIds`, which may repeat or be null. It reads only those sites. */
export function useSiteNames(siteIds) {
  const { findSite } = useSiteLookup(siteIds);
  return (siteId) => findSite(siteId)?.name;
}

/** One `site` and its `list` state. A null `siteId` reads nothing. */
export function useSite(siteId) {
  const list = useList(siteQuery, siteId ? { id: siteId } : null);
  const { findSite, isLoadingStoredList } = useSiteLookup([siteId]);
  const site = findSite(siteId);
  if (site) return { site, list: { ...list, status: "ready" } };
  return { site, list: isLoadingStoredList ? { ...list, status: "loading" } : list };
}
