import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { runOnline } from "../context/store/sessionThunks.js";
import { countFolderDocuments } from "../sync/documents/folderQueries.js";
import { useAction } from "./useAction.js";
import { useToday } from "./useClock.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useStoredValue } from "./useStoredValue.js";

function useFolderCounter() {
  const dispatch = useDispatch();
  const { api } = useServices();
  const { membership } = useSession();
  const today = useToday();
  return (filter) =>
    dispatch(runOnline(() => countFolderDocuments(api, filter, { membership, today })));
}

/**
 * The server's `countsById` for `folders`, stored ones first, and their `list` state. A count has no
 * listener, so they are read again whenever the screen regains focus; `revision` rises each time.
 */
export function useFolderCounts(folders) {
  const countFolder = useFolderCounter();
  const { membership } = useSession();
  const { isOnline } = useNetworkStatus();
  const isFocused = useIsFocused();
  const [storedCounts, setStoredCounts] = useStoredValue("documentCounts");
  const [latest, setLatest] = useState({ countsById: null, revision: 0 });

  const { run, error } = useAction(async () => {
    const entries = await Promise.all(
      folders.map(async ({ id, filter }) => [id, await countFolder(filter)]),
    );
    setLatest(({ revision }) => ({
      countsById: Object.fromEntries(entries),
      revision: revision + 1,
    }));
  });

  // In an effect, so that a response that arrives after Change company is not stored.
  useEffect(() => {
    if (latest.countsById) setStoredCounts(latest.countsById).catch(logBackgroundError);
  }, [latest, setStoredCounts]);

  useEffect(() => {
    if (isFocused && isOnline) run();
  }, [run, isFocused, isOnline, membership.updated_at]);

  const countsById = latest.countsById ?? storedCounts;
  const pendingStatus = countsById ? "ready" : "loading";
  return {
    countsById,
    revision: latest.revision,
    list: { status: error ? "error" : pendingStatus, error, refresh: run },
  };
}

/** One folder's count, read at each `revision` above 0. It is undefined until a read succeeds. */
export function useFolderCount(filter, revision) {
  const countFolder = useFolderCounter();
  const [count, setCount] = useState();
  const { run } = useAction(() => countFolder(filter).then(setCount, logBackgroundError));

  useEffect(() => {
    if (revision > 0) run();
  }, [run, revision]);

  return count;
}
