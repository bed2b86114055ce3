import { lastChangedThreadQuery, lastChangedThreadReadQuery } from "@threadmark/api";
import { useEffect } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useStoredValue } from "./useStoredValue.js";

/**
 * The member's unread messages in all threads, or null while unknown. The server counts them, when
 * `isShowing` and the membership, a thread or a read marker has changed since the stored count.
 */
export function useUnreadCount(isShowing) {
  const { api, createId } = useServices();
  const { membership } = useSession();
  const { isOnline } = useNetworkStatus();
  const [stored, saveCount] = useStoredValue("unreadCount");
  const threads = useList(lastChangedThreadQuery);
  const reads = useList(lastChangedThreadReadQuery);

  const hasThreads = threads.rows.length > 0;
  const version = [membership, ...threads.rows, ...reads.rows]
    .map(({ id, updated_at }) => `${id} ${updated_at}`)
    .join();
  const needsCount =
    isShowing && isOnline && hasThreads && reads.isComplete && version !== stored?.version;
  const companyId = membership.company_id;

  useEffect(() => {
    if (!needsCount) return undefined;
    let isCurrent = true;
    api
      .runCommand("countUnreadTotal", {}, { companyId, requestId: createId() })
      .then(({ unread_count }) => isCurrent && saveCount({ version, unread_count }))
      .catch(logBackgroundError);
    return () => {
      isCurrent = false;
    };
  }, [api, companyId, createId, needsCount, saveCount, version]);

  return threads.isComplete && !hasThreads ? 0 : (stored?.unread_count ?? null);
}
