import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { runOnline } from "../context/store/sessionThunks.js";
import { countFolderDocuments } from "../sync/documents/folderQueries.js";
import { useToday } from "./useClock.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useStoredValue } from "./useStoredValue.js";

async function readCountsById(api, folders, context) {
  const readEntry = async ({ id, filter }) => [
    id,
    await countFolderDocuments(api, filter, context),
  ];
  return Object.fromEntries(await Promise.all(folders.map(readEntry)));
}

/**
 * The server's `countsById` for `folders`, stored ones first, and their `list` state. A count has no
 * listener, so they are read again whenever the screen regains focus. `folders` must keep its
 * identity between renders; null reads nothing.
 */
export function useFolderCounts(folders) {
  const dispatch = useDispatch();
  const { api } = useServices();
  const { membership } = useSession();
  const { isOnline } = useNetworkStatus();
  const isFocused = useIsFocused();
  const today = useToday();
  const [countsById, setCountsById] = useStoredValue("documentCounts");
  const [attempt, setAttempt] = useState(0);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!folders || !isFocused || !isOnline) return undefined;
    let isCurrent = true;
    dispatch(runOnline(() => readCountsById(api, folders, { membership, today }))).then(
      (counts) => isCurrent && setCountsById(counts).catch(logBackgroundError),
      (readError) => isCurrent && setError(readError),
    );
    return () => {
      isCurrent = false;
      setError(null);
    };
  }, [api, attempt, dispatch, folders, isFocused, isOnline, membership, setCountsById, today]);

  const pendingStatus = countsById ? "ready" : "loading";
  return {
    countsById,
    list: {
      status: error ? "error" : pendingStatus,
      error,
      refresh: () => setAttempt((current) => current + 1),
    },
  };
}
