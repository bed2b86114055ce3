import { earlierMessagesQuery, latestMessagesQuery } from "@threadmark/api";
import { getThreadScope } from "@threadmark/domain";
import { orderBy, unionBy } from "es-toolkit";
import { useState } from "react";
import { useAction } from "./useAction.js";
import { useList } from "./useList.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useSessionActions } from "./useSessionActions.js";

const PAGE_SIZE = latestMessagesQuery.limit;

const isReceived = (message) => Boolean(message.received_at);
const mergeMessages = (newRows, oldRows) =>
  orderBy(
    unionBy(newRows, oldRows, ({ id }) => id),
    ["received_at"],
    ["desc"],
  );

/** Keeps the messages that have slid out of the live page, unless that would leave a gap. */
function extendLoadedPages(loaded, liveRows) {
  const receivedRows = liveRows.filter(isReceived);
  const isContiguous = receivedRows.some(({ id }) => loaded.rows.some((row) => row.id === id));
  return isContiguous
    ? { ...loaded, liveRows, rows: mergeMessages(receivedRows, loaded.rows) }
    : { liveRows, rows: receivedRows, hasEarlier: receivedRows.length >= PAGE_SIZE };
}

/** A thread's messages, newest first, with unsent ones before them. The latest page is live and stored. */
export function useThreadMessages(scope) {
  const { api } = useServices();
  const { membership } = useSession();
  const { runOnline } = useSessionActions();
  const params = getThreadScope(scope);
  const list = useList(latestMessagesQuery, params);
  const [loaded, setLoaded] = useState({ liveRows: null, rows: [], hasEarlier: false });
  if (loaded.liveRows !== list.rows) setLoaded(extendLoadedPages(loaded, list.rows));

  const earlierPage = useAction(async () => {
    // One millisecond on, so that messages which share the oldest one's time are not skipped.
    const before_at = new Date(Date.parse(loaded.rows.at(-1).received_at) + 1).toISOString();
    const request = { query: earlierMessagesQuery, params: { ...params, before_at }, membership };
    const { rows } = await runOnline(() => api.readList(request));
    setLoaded((current) => ({
      ...current,
      rows: mergeMessages(current.rows, rows),
      hasEarlier: rows.length === PAGE_SIZE,
    }));
  });

  const unsentRows = list.rows.filter((message) => !isReceived(message)).reverse();
  return {
    ...list,
    rows: [...unsentRows, ...loaded.rows],
    hasEarlier: loaded.hasEarlier,
    earlierPage,
  };
}
