import { isEqual, union, without } from "es-toolkit";
import { useEffect, useState } from "react";
import { KEPT_DOCUMENTS_KEY } from "../context/store/downloadThunks.js";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useStoredValue } from "./useStoredValue.js";
import { useFileCache } from "./useWorkspace.js";

const NO_IDS = [];

async function listLocalPaths(paths, loadFile) {
  const results = await Promise.allSettled(paths.map((path) => loadFile(path)));
  results.forEach(({ reason }) => reason && logBackgroundError(reason));
  return paths.filter((_, index) => results[index].value);
}

/**
 * Which of `documents` the user keeps offline. A kept document's new version is fetched as soon as
 * it is seen, and `isOnPhone` is true only once the current version is here.
 */
export function useKeptDocuments(documents) {
  const fileCache = useFileCache();
  const { isOnline } = useNetworkStatus();
  const [keptIds, setKeptIds] = useStoredValue(KEPT_DOCUMENTS_KEY, NO_IDS);
  const [localPaths, setLocalPaths] = useState([]);
  // A string, so that a new array of the same documents does not repeat the effect.
  const keptPathsJson = JSON.stringify(
    documents.filter(({ id }) => keptIds.includes(id)).map(({ file_path }) => file_path),
  );

  useEffect(() => {
    let isCurrent = true;
    const loadFile = isOnline ? fileCache.fetchFile : fileCache.getLocalUri;
    listLocalPaths(JSON.parse(keptPathsJson), loadFile).then(
      (result) =>
        isCurrent && setLocalPaths((current) => (isEqual(current, result) ? current : result)),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileCache, keptPathsJson, isOnline]);

  return {
    keptIds,
    isKept: (document) => keptIds.includes(document.id),
    isOnPhone: (document) => localPaths.includes(document.file_path),
    setKept: (document, isKept) =>
      setKeptIds((ids = []) => (isKept ? union(ids, [document.id]) : without(ids, document.id))),
  };
}
