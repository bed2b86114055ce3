import { useEffect, useEffectEvent } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { revalidateStoredDocuments } from "../sync/documents/revalidateStoredDocuments.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useStoredValue } from "./useStoredValue.js";
import { useWorkspace } from "./useWorkspace.js";

/** Runs `revalidateStoredDocuments` on mount and whenever the connection returns. */
export function useDocumentRevalidation(keptIds) {
  const { api } = useServices();
  const { lists, fileCache } = useWorkspace();
  const { membership } = useSession();
  const { isOnline } = useNetworkStatus();
  const [storedVersion, saveVersion] = useStoredValue("libraryVersion");
  const revalidate = useEffectEvent(() =>
    revalidateStoredDocuments({ api, lists, fileCache }, { membership, keptIds, storedVersion }),
  );

  useEffect(() => {
    if (!isOnline) return undefined;
    let isCurrent = true;
    revalidate()
      .then((version) => isCurrent && saveVersion(version))
      .catch(logBackgroundError);
    return () => {
      isCurrent = false;
    };
  }, [isOnline, saveVersion]);
}
