import { sumBy } from "es-toolkit";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import {
  clearViewedFiles,
  listClearableFiles,
  measureStorageUse,
  selectDownloads,
} from "../context/store/downloadThunks.js";
import { useAction } from "./useAction.js";

/**
 * The company's `downloads`, and the `totals` of its files on this phone (null until measured). The
 * action `estimation` resolves with the number of bytes that `clearing` would remove.
 */
export function useStorageUse() {
  const dispatch = useDispatch();
  const downloads = useSelector(selectDownloads);
  const estimation = useAction(async () =>
    sumBy(await dispatch(listClearableFiles()), (file) => file.size_bytes),
  );
  const clearing = useAction(() => dispatch(clearViewedFiles()));
  const [measurement, setMeasurement] = useState({ totals: null, error: null });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (clearing.isRunning) return undefined;
    let isCurrent = true;
    dispatch(measureStorageUse()).then(
      (totals) => isCurrent && setMeasurement({ totals, error: null }),
      (error) => isCurrent && setMeasurement({ totals: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, downloads, clearing.isRunning, retryCount]);

  return {
    downloads: Object.values(downloads),
    ...measurement,
    retryMeasurement: () => setRetryCount(retryCount + 1),
    estimation,
    clearing,
  };
}
