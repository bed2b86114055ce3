import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import {
  removeDownload,
  selectDownloadRun,
  selectDownloads,
  startDownload,
  stopDownload,
} from "../context/store/downloadThunks.js";
import {
  getDownloadId,
  isAvailableOffline,
  listScopeDrawings,
} from "../sync/downloads/downloadContents.js";
import { useAction } from "./useAction.js";
import { useSiteHierarchy } from "./useSiteHierarchy.js";
import { useWorkspace } from "./useWorkspace.js";

/** The scope's own download, or for a building that of its site once that has finished. */
function selectCoveringDownload(state, scope) {
  const downloads = selectDownloads(state);
  const siteDownload = downloads[scope.site_id];
  return downloads[getDownloadId(scope)] ?? (siteDownload?.completed_at ? siteDownload : null);
}

/** Null until the check has finished. It runs again whenever the screen is returned to. */
function useOfflineAvailability(download, drawings) {
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!download?.completed_at || !isFocused) return undefined;
    let isCurrent = true;
    isAvailableOffline(workspace, download.site_id, drawings)
      .catch(() => false)
      .then((isAvailable) => isCurrent && setResult({ download, isAvailable }));
    return () => {
      isCurrent = false;
    };
  }, [workspace, download, drawings, isFocused]);

  return result?.download === download ? result.isAvailable : null;
}

function getStatus({ download, run, isAvailable, listStatus }) {
  if (run?.progress) return "running";
  if (!download) return "absent";
  if (!download.completed_at) return "paused";
  if (isAvailable === null || listStatus === "loading") return "checking";
  return isAvailable ? "ready" : "outdated";
}

/**
 * The download of a site, or of one of its buildings. `status` is "absent", "running", "paused",
 * "checking", "ready" or "outdated".
 */
export function useDownload({ site_id, building_id = null }) {
  const dispatch = useDispatch();
  const hierarchy = useSiteHierarchy({ site_id, building_id });
  const download = useSelector((state) => selectCoveringDownload(state, { site_id, building_id }));
  const run = useSelector((state) => selectDownloadRun(state, download?.id));
  const drawings = useMemo(
    () => listScopeDrawings({ site_id, building_id }, hierarchy.drawings),
    [site_id, building_id, hierarchy.drawings],
  );
  const isAvailable = useOfflineAvailability(download, drawings);
  const title = [hierarchy.building?.name, hierarchy.site?.name].filter(Boolean).join(", ");

  return {
    status: getStatus({ download, run, isAvailable, listStatus: hierarchy.list.status }),
    download,
    drawings,
    progress: run?.progress,
    error: run?.error,
    start: () => dispatch(startDownload(download ?? { site_id, building_id, title })),
    stop: () => dispatch(stopDownload(download.id)),
    removal: useAction(() => dispatch(removeDownload(download.id))),
  };
}
