import {
  drawingLatestHistoriesQuery,
  drawingLatestMediaQuery,
  pinHistoriesQuery,
  pinMediaQuery,
} from "@threadmark/api";
import { getSupersededIds } from "@threadmark/domain";
import { groupBy, orderBy, unionBy } from "es-toolkit";
import { useMemo } from "react";
import { combineLists, useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useStoredRows } from "./useStoredRows.js";

function attachMedia(histories, mediaItems) {
  const mediaByHistory = groupBy(mediaItems, (media) => media.history_id);
  const supersededIds = getSupersededIds(histories);
  const rows = histories.map((history) => ({
    ...history,
    effective_at: history.effective_at ?? history.created_at,
    is_superseded: supersededIds.has(history.id),
    media: history.media_ids.flatMap(
      (id) => mediaByHistory[history.id]?.find((media) => media.id === id) ?? [],
    ),
  }));
  return orderBy(rows, ["effective_at", "created_at"], ["desc", "desc"]);
}

const mergeById = (pinRows, drawingRows) => unionBy(pinRows, drawingRows, (row) => row.id);

/**
 * `useList` for a pin's histories, latest first, each with its `media` and `is_superseded`. Offline,
 * a download adds the latest one; `isComplete` is false when earlier ones may be missing.
 */
export function usePinHistories({ site_id, drawing_id, pin_id }) {
  const { isOnline } = useNetworkStatus();
  const histories = useList(pinHistoriesQuery, { site_id, drawing_id, pin_id });
  const media = useList(pinMediaQuery, { site_id, drawing_id, pin_id });
  const downloadParams = isOnline ? null : { site_id, drawing_id };
  const latestHistories = useStoredRows(drawingLatestHistoriesQuery, downloadParams, { pin_id });
  const latestMedia = useStoredRows(drawingLatestMediaQuery, downloadParams, { pin_id });

  const rows = useMemo(
    () =>
      attachMedia(
        mergeById(histories.rows, latestHistories.rows),
        mergeById(media.rows, latestMedia.rows),
      ),
    [histories.rows, latestHistories.rows, media.rows, latestMedia.rows],
  );

  const isKnown = rows.length > 0 || latestHistories.isComplete;
  const pendingStatus = latestHistories.isLoading ? "loading" : histories.status;
  return {
    ...combineLists(histories, media),
    status: isKnown ? "ready" : pendingStatus,
    rows,
    isComplete: histories.isComplete,
  };
}
