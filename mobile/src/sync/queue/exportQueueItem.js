import { AppError } from "@threadmark/domain";
import { getLocalFilePath } from "../../database/storageKeys.js";
import { listItemsWithFollowUps } from "./createQueueItem.js";

async function writeRecordFile(
  { files, workspace },
  { title, subtitle, queued_at, writes, command },
) {
  const path = getLocalFilePath(workspace.owner.userId, "unsent-work.json");
  const documents = writes.map(({ collection, id, data }) => ({ collection, id, ...data }));
  await files.writeText(
    path,
    JSON.stringify({ title, subtitle, queued_at, documents, command }, null, 2),
  );
  return files.getUri(path);
}

/** The URIs of files that hold all of an item: its record as JSON, then each full-size file. */
export async function exportQueueItem({ files, workspace }, item) {
  // An upload's last file is the original; one before it is a thumbnail.
  const originalPaths = listItemsWithFollowUps([item]).flatMap(({ uploads }) => uploads.slice(-1));
  const fileUris = await Promise.all(originalPaths.map(workspace.fileCache.getLocalUri));
  const recordUri =
    item.uploads.length === 0 && (await writeRecordFile({ files, workspace }, item));
  const uris = [recordUri, ...fileUris].filter(Boolean);
  if (uris.length === 0) throw new AppError("file_missing", `No local file for item "${item.id}"`);
  return uris;
}
