import { threadQuery, threadReadQuery, threadReadsQuery, threadsQuery } from "@threadmark/api";
import {
  countMessagesFromOthers,
  countUnreadMessages,
  getThreadId,
  getThreadScope,
} from "@threadmark/domain";
import { keyBy } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { useGetNow } from "./useClock.js";
import { combineLists, useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";

function useThreadsWithUnreadCounts(threads, reads) {
  const { user } = useSession();
  const rows = useMemo(() => {
    const readsByThread = keyBy(reads.rows, (read) => read.thread_id);
    return threads.rows.map((thread) => ({
      ...thread,
      unread_count: reads.isComplete
        ? countUnreadMessages(thread, readsByThread[thread.id], user.id)
        : 0,
    }));
  }, [threads.rows, reads.rows, reads.isComplete, user.id]);
  return { ...combineLists(threads, reads), rows };
}

/** The member's threads, in no set order, each with its `unread_count`. */
export function useThreads() {
  return useThreadsWithUnreadCounts(useList(threadsQuery), useList(threadReadsQuery));
}

/** Marks the thread as read, now and as messages arrive, while `isShowing` and online. */
export function useThreadReadMarker(scope, isShowing) {
  const { api, createId } = useServices();
  const { user } = useSession();
  const { isOnline } = useNetworkStatus();
  const getNow = useGetNow();
  const [thread] = useThreadsWithUnreadCounts(
    useList(threadQuery, getThreadScope(scope)),
    useList(threadReadQuery, { thread_id: getThreadId(scope) }),
  ).rows;
  const readCount =
    isShowing && isOnline && thread?.unread_count > 0
      ? countMessagesFromOthers(thread, user.id)
      : null;
  const { id: threadId, company_id: companyId } = thread ?? {};

  useEffect(() => {
    if (readCount === null) return;
    const data = {
      company_id: companyId,
      user_id: user.id,
      thread_id: threadId,
      read_count: readCount,
      read_at: getNow(),
      request_id: createId(),
    };
    const id = `${companyId}_${user.id}_${threadId}`;
    api
      .commitWrites([{ type: "merge", collection: "threadReads", id, data }])
      .catch(logBackgroundError);
  }, [api, companyId, createId, getNow, readCount, threadId, user.id]);
}
