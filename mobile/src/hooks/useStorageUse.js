import { sumBy } from "es-toolkit";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import {
  clearViewedFiles,
  readStorageUse,
  selectDownloads,
} from "../context/store/downloadThunks.js";
import { useAction } from "./useAction.js";

const sumSizes = (files) => sumBy(files, (file) => file.size_bytes);

function summarizeStorageUse({ storedFiles, clearableFiles }) {
  const sumCollections = (...collections) =>
    sumSizes(storedFiles.filter((file) => collections.includes(file.collection)));
  return {
    total_bytes: sumSizes(storedFiles),
    plan_bytes: sumCollections("drawings"),
    media_bytes: sumCollections("media", "messages"),
    document_bytes: sumCollections("documents"),
    clearable_bytes: sumSizes(clearableFiles),
  };
}

/** The company's `downloads`, and the `totals` of its files on this phone (null until measured). */
export function useStorageUse() {
  const dispatch = useDispatch();
  const downloads = useSelector(selectDownloads);
  const clearing = useAction(() => dispatch(clearViewedFiles()));
  const [measurement, setMeasurement] = useState({ totals: null, error: null });

  useEffect(() => {
    if (clearing.isRunning) return undefined;
    let isCurrent = true;
    dispatch(readStorageUse()).then(
      (use) => isCurrent && setMeasurement({ totals: summarizeStorageUse(use), error: null }),
      (error) => isCurrent && setMeasurement({ totals: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, downloads, clearing.isRunning]);

  return { downloads: Object.values(downloads), ...measurement, clearing };
}
