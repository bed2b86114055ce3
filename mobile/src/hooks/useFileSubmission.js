import { isNetworkError } from "@threadmark/domain";
import { sumBy } from "es-toolkit";
import { useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { runOnline } from "../context/store/sessionThunks.js";
import { useAction } from "./useAction.js";
import { useCommand } from "./useCommand.js";
import { useServices } from "./useServices.js";
import { useFileCache } from "./useWorkspace.js";

function removeUnrecordedFiles(mediaStore, { uploadedPaths, recordedPaths }) {
  for (const path of uploadedPaths) {
    if (!recordedPaths.has(path)) mediaStore.remove(path).catch(logBackgroundError);
  }
  uploadedPaths.clear();
}

/**
 * `useAction` that uploads files and then runs the command that records them.
 * `run({ uploads, input })` takes `uploads` as `[{ uri, path, size_bytes, isCached }]`, where
 * `isCached` keeps a copy on this phone. Files that were never recorded are removed on unmount.
 */
export function useFileSubmission(commandName) {
  const dispatch = useDispatch();
  const { mediaStore } = useServices();
  const fileCache = useFileCache();
  const command = useCommand(commandName);
  const [progress, setProgress] = useState(0);
  const [isSaved, setIsSaved] = useState(false);
  const [pathSets] = useState(() => ({ uploadedPaths: new Set(), recordedPaths: new Set() }));
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      removeUnrecordedFiles(mediaStore, pathSets);
    };
  }, [mediaStore, pathSets]);

  async function uploadFiles(uploads) {
    const totalBytes = sumBy(uploads, (upload) => upload.size_bytes);
    let sentBytes = 0;
    setProgress(0);
    for (const { uri, path, size_bytes } of uploads) {
      await mediaStore.upload(uri, path, (fraction) =>
        setProgress((sentBytes + fraction * size_bytes) / totalBytes),
      );
      pathSets.uploadedPaths.add(path);
      sentBytes += size_bytes;
    }
  }

  async function recordFiles(uploads, input) {
    // A command without an answer may still commit, so its files count as recorded until a refusal.
    const newPaths = uploads
      .map(({ path }) => path)
      .filter((path) => !pathSets.recordedPaths.has(path));
    newPaths.forEach((path) => pathSets.recordedPaths.add(path));
    const { result, error } = await command.run(input);
    if (!error) return result;
    if (!isNetworkError(error)) newPaths.forEach((path) => pathSets.recordedPaths.delete(path));
    throw error;
  }

  const action = useAction(async ({ uploads, input }) => {
    await dispatch(runOnline(() => uploadFiles(uploads)));
    if (!isMounted.current) return removeUnrecordedFiles(mediaStore, pathSets);
    const result = await recordFiles(uploads, input);
    for (const { uri, path } of uploads.filter((upload) => upload.isCached)) {
      await fileCache.importFile(uri, path).catch(logBackgroundError);
    }
    setIsSaved(true);
    return result;
  });

  return { ...action, progress: action.isRunning ? progress : null, isSaved };
}
