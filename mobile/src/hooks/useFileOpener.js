import { AppError, getContentType, isNetworkError } from "@threadmark/domain";
import { useEffect, useRef, useState } from "react";
import { useAction } from "./useAction.js";
import { useFileSharing } from "./useFileSharing.js";
import { useServices } from "./useServices.js";
import { useFileCache } from "./useWorkspace.js";

/**
 * Fetches, opens and shares stored files, one at a time. `open` previews a PDF, sets `imageUri` for
 * an image, and hands any other type to another app. `progress` is null except during a download.
 */
export function useFileOpener() {
  const { printer } = useServices();
  const fileCache = useFileCache();
  const shareFile = useFileSharing();
  const [progress, setProgress] = useState(null);
  const [imageUri, setImageUri] = useState(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function fetchFile(path) {
    setProgress(0);
    try {
      return await fileCache.fetchFile(path, { onProgress: setProgress });
    } catch (error) {
      throw isNetworkError(error) ? new AppError("not_downloaded", error.message) : error;
    } finally {
      setProgress(null);
    }
  }

  const { run, isRunning, error } = useAction(async (path, handleFile) => {
    const uri = (await fileCache.getLocalUri(path)) ?? (await fetchFile(path));
    if (isMounted.current) await handleFile(uri);
  });

  function openFile(uri, path, title) {
    const contentType = getContentType(path);
    if (contentType === "application/pdf") return printer.printPdf(uri);
    return contentType.startsWith("image/") ? setImageUri(uri) : shareFile(path, title);
  }

  return {
    isRunning,
    error,
    progress,
    imageUri,
    closeImage: () => setImageUri(null),
    fetch: (path, onFetched) => run(path, onFetched),
    open: (path, title) => run(path, (uri) => openFile(uri, path, title)),
    share: (path, title) => run(path, () => shareFile(path, title)),
  };
}
