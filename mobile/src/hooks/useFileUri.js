import { isNetworkError } from "@threadmark/domain";
import { useEffect, useState } from "react";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useFileCache } from "./useWorkspace.js";

const LOADING = { status: "loading", uri: null, error: null };

async function loadFile(fileCache, storagePath, canDownload) {
  try {
    const uri = await (canDownload
      ? fileCache.fetchFile(storagePath)
      : fileCache.getLocalUri(storagePath));
    return { status: uri ? "ready" : "unavailable", uri, error: null };
  } catch (error) {
    return { status: isNetworkError(error) ? "unavailable" : "error", uri: null, error };
  }
}

/**
 * The local URI of a stored file, which is downloaded once and then kept. `status` is as for
 * `useList`. Set `isUploaded` to false for a file that may exist on this phone alone.
 */
export function useFileUri(storagePath, { isUploaded = true } = {}) {
  const fileCache = useFileCache();
  const { isOnline } = useNetworkStatus();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  const canDownload = isOnline && isUploaded;

  useEffect(() => {
    let isCurrent = true;
    if (storagePath) {
      loadFile(fileCache, storagePath, canDownload).then(
        (file) => isCurrent && setResult({ storagePath, file }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [fileCache, storagePath, canDownload, attemptCount]);

  function retry() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  return { ...(result && result.storagePath === storagePath ? result.file : LOADING), retry };
}
