import pLimit from "p-limit";
import { getLocalFilePath } from "../database/storageKeys.js";

const MAX_CONCURRENT_DOWNLOADS = 6;

/** A user's copies of stored files, addressed by storage path. Captures are kept here too. */
export function createFileCache({ files, mediaStore, userId }) {
  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const activeDownloads = new Map();
  const getPath = (storagePath) => getLocalFilePath(userId, storagePath);
  const getLocalUri = (storagePath) => files.getUri(getPath(storagePath));

  async function downloadFile(storagePath, options) {
    try {
      const url = await mediaStore.getUrl(storagePath);
      await limitDownloads(() => files.download(url, getPath(storagePath), options));
      return await getLocalUri(storagePath);
    } finally {
      activeDownloads.delete(storagePath);
    }
  }

  return {
    /** Null when the file is not on this phone. */
    getLocalUri,
    getSize: (storagePath) => files.getSize(getPath(storagePath)),
    importFile: (sourceUri, storagePath) => files.importFile(sourceUri, getPath(storagePath)),
    /** Removes a file or a directory from this phone only. */
    removeFile: (storagePath) => files.remove(getPath(storagePath)),

    /** The local URI, after a download if need be. `options` is `{ onProgress, signal }`. */
    async fetchFile(storagePath, options = {}) {
      const localUri = await getLocalUri(storagePath);
      if (localUri) return localUri;
      if (!activeDownloads.has(storagePath)) {
        activeDownloads.set(storagePath, downloadFile(storagePath, options));
      }
      return activeDownloads.get(storagePath);
    },
  };
}
