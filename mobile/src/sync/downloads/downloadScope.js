import {
  currentTemplatesQuery,
  drawingLatestMediaQuery,
  membersQuery,
  siteDrawingsQuery,
  threadReadsQuery,
  threadsQuery,
} from "@threadmark/api";
import { AppError, getThumbnailPath, MAX_SIGNED_PATHS } from "@threadmark/domain";
import { chunk, sum } from "es-toolkit";
import pLimit from "p-limit";
import {
  DRAWING_QUERIES,
  getDrawingParams,
  listScopeDrawings,
  SHARED_QUERIES,
} from "./downloadContents.js";

// These help offline, but a download is still ready when storage has evicted one.
const OPTIONAL_QUERIES = [membersQuery, currentTemplatesQuery, threadsQuery, threadReadsQuery];
const MAX_CONCURRENT_DRAWINGS = 3;
// The share of a drawing's progress that each step ends on.
const LISTS_PROGRESS = 0.2;
const PLAN_PROGRESS = 0.6;

function throwIfAborted(signal) {
  if (signal.aborted) throw new AppError("cancelled", "The download's signal was aborted");
}

/** Resolves with the rows of each query, in a Map by query. */
async function refreshLists(lists, queries, params) {
  const refreshList = async (query) => [query, await lists.refresh(query, params)];
  return new Map(await Promise.all(queries.map(refreshList)));
}

async function downloadFile(fileCache, path, options) {
  await fileCache.fetchFile(path, options);
  return fileCache.getSize(path);
}

async function downloadThumbnail(fileCache, media, signal) {
  try {
    return await downloadFile(fileCache, getThumbnailPath(media), { signal });
  } catch (error) {
    // One photo that the store lacks must not keep a whole site from working offline.
    if (error.code === "file_missing") return 0;
    throw error;
  }
}

/** Resolves with the size in bytes of the drawing's plan and thumbnails. */
async function downloadDrawing({ lists, fileCache }, drawing, { signal, onProgress }) {
  throwIfAborted(signal);
  const rowsByQuery = await refreshLists(lists, DRAWING_QUERIES, getDrawingParams(drawing));

  onProgress(LISTS_PROGRESS);
  let byteCount = await downloadFile(fileCache, drawing.file_path, {
    signal,
    onProgress: (fraction) =>
      onProgress(LISTS_PROGRESS + fraction * (PLAN_PROGRESS - LISTS_PROGRESS)),
  });

  const uploadedMedia = rowsByQuery
    .get(drawingLatestMediaQuery)
    .filter((media) => media.upload_state === "uploaded");
  // A batch is signed when its turn comes, so that no URL expires while it waits.
  const batches = chunk(uploadedMedia, MAX_SIGNED_PATHS);
  for (const [index, batch] of batches.entries()) {
    throwIfAborted(signal);
    onProgress(PLAN_PROGRESS + (index / batches.length) * (1 - PLAN_PROGRESS));
    byteCount += sum(
      await Promise.all(batch.map((media) => downloadThumbnail(fileCache, media, signal))),
    );
  }
  onProgress(1);
  return byteCount;
}

/**
 * Stores everything that `scope` needs offline, and resolves with `{ drawing_count, size_bytes }`.
 * What is already on this phone is not fetched again, so running it again resumes or refreshes.
 */
export async function downloadScope(workspace, scope, { signal, onProgress }) {
  const queries = [...SHARED_QUERIES, ...OPTIONAL_QUERIES];
  const rowsByQuery = await refreshLists(workspace.lists, queries, {
    site_id: scope.site_id,
  });
  const drawings = listScopeDrawings(scope, rowsByQuery.get(siteDrawingsQuery));
  const fractions = drawings.map(() => 0);

  function reportProgress(index, fraction) {
    fractions[index] = fraction;
    onProgress({
      percent: Math.floor((100 * sum(fractions)) / drawings.length),
      completed_count: fractions.filter((value) => value === 1).length,
      drawing_count: drawings.length,
    });
  }

  const limitDrawings = pLimit(MAX_CONCURRENT_DRAWINGS);
  const byteCounts = await Promise.all(
    drawings.map((drawing, index) =>
      limitDrawings(downloadDrawing, workspace, drawing, {
        signal,
        onProgress: (fraction) => reportProgress(index, fraction),
      }),
    ),
  );
  return { drawing_count: drawings.length, size_bytes: sum(byteCounts) };
}
