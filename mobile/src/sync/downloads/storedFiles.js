import { drawingLatestMediaQuery, siteDrawingsQuery } from "@threadmark/api";
import { getThumbnailPath } from "@threadmark/domain";
import { sum } from "es-toolkit";
import { getLocalFilePath } from "../../database/storageKeys.js";
import { listItemsWithFollowUps } from "../queue/createQueueItem.js";
import { DRAWING_QUERIES, getDrawingParams, isInScope } from "./downloadContents.js";

const getDocumentId = (storagePath) => storagePath.split("/")[2];

/**
 * The ids that unsent work needs: of its drawings, and of its files' owners. `storedValues` include
 * the id of each message that is being written with a photo.
 */
export function collectUnsentIds(drafts, unsentItems, storedValues) {
  const items = listItemsWithFollowUps(unsentItems);
  const changes = items.flatMap((item) => [...item.writes, ...item.previews]);
  const storagePaths = [
    ...drafts.flatMap((draft) => (draft.media ?? []).map((media) => media.storage_path)),
    ...items.flatMap((item) => item.uploads),
  ];
  return new Set([
    ...drafts.map((draft) => draft.drawing_id),
    ...changes.map((change) => change.data.drawing_id),
    ...storagePaths.map(getDocumentId),
    ...storedValues,
  ]);
}

/** The workspace's files on this phone, as `{ path, collection, size_bytes }` by storage path. */
export async function listStoredFiles(files, { userId, companyId }) {
  const directory = getLocalFilePath(userId, companyId);
  return (await files.listFiles(directory)).map(({ path, size_bytes }) => {
    const storagePath = companyId + path.slice(directory.length);
    return { path: storagePath, collection: storagePath.split("/")[1], size_bytes };
  });
}

/** The sizes of the workspace's files on this phone, by kind. It reads no list and lists no file. */
export async function measureStoredFiles(files, { userId, companyId }) {
  const measureCollection = (collection) =>
    files.getDirectorySize(getLocalFilePath(userId, `${companyId}/${collection}`));
  const sizes = await Promise.all(
    ["drawings", "media", "messages", "documents"].map(measureCollection),
  );
  const [drawingBytes, mediaBytes, messageBytes, documentBytes] = sizes;
  return {
    total_bytes: sum(sizes),
    plan_bytes: drawingBytes,
    media_bytes: mediaBytes + messageBytes,
    document_bytes: documentBytes,
  };
}

async function readScopeDrawings(lists, scope) {
  const drawings = (await lists.read(siteDrawingsQuery, scope)) ?? [];
  return drawings.filter((drawing) => isInScope(scope, drawing));
}

async function listDownloadedPaths(lists, drawing) {
  const mediaItems = (await lists.read(drawingLatestMediaQuery, getDrawingParams(drawing))) ?? [];
  return [drawing.file_path, ...mediaItems.map(getThumbnailPath)];
}

/** Removes the drawings of `download`, except those that other downloads or unsent work need. */
export async function removeDownloadedData(
  { lists, fileCache },
  download,
  { otherDownloads, unsentIds },
) {
  const isNeeded = (drawing) =>
    unsentIds.has(drawing.id) || otherDownloads.some((other) => isInScope(other, drawing));
  for (const drawing of await readScopeDrawings(lists, download)) {
    if (isNeeded(drawing)) continue;
    for (const path of await listDownloadedPaths(lists, drawing)) {
      if (!unsentIds.has(getDocumentId(path))) await fileCache.removeFile(path);
    }
    for (const query of DRAWING_QUERIES) await lists.remove(query, getDrawingParams(drawing));
  }
}

/** Those of `storedFiles` that no download, kept document or unsent work needs. */
export async function selectClearableFiles(
  lists,
  storedFiles,
  { downloads, keptPaths, unsentIds },
) {
  const drawings = (
    await Promise.all(downloads.map((scope) => readScopeDrawings(lists, scope)))
  ).flat();
  const downloadedPaths = await Promise.all(
    drawings.map((drawing) => listDownloadedPaths(lists, drawing)),
  );
  const neededPaths = new Set([...keptPaths, ...downloadedPaths.flat()]);
  return storedFiles.filter(
    ({ path }) => !neededPaths.has(path) && !unsentIds.has(getDocumentId(path)),
  );
}
