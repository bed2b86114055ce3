import { AppError, assertFileSize, parseFilePath } from "@threadmark/domain";
import { delay } from "es-toolkit";

const STORE_DIRECTORY = "fake-media-store";

/**
 * A `MediaStore` that keeps files in this phone's document directory. It reads a file that it does
 * not hold from `seedStore`, a `MediaStore` with the seed's files.
 */
export function createFakeMediaStore({ files, seedStore }) {
  let failure = { code: null, remainingCount: 0 };
  let delayMs = 0;

  const getStoredPath = (path) => `${STORE_DIRECTORY}/${path}`;
  const isStored = async (path) => Boolean(await files.getUri(getStoredPath(path)));

  async function simulateRequest() {
    await delay(delayMs);
    if (failure.remainingCount === 0) return;
    failure.remainingCount -= 1;
    throw new AppError(failure.code, `The fake media store is set to fail with "${failure.code}"`);
  }

  return {
    async upload(localUri, path, onProgress) {
      const sizeBytes = await files.getUriSize(localUri);
      if (sizeBytes === null) throw new AppError("file_missing", `No file at uri "${localUri}"`);
      assertFileSize(sizeBytes, parseFilePath(path).maxBytes);
      onProgress?.(0);
      await simulateRequest();
      if (!(await isStored(path))) await files.importFile(localUri, getStoredPath(path));
      onProgress?.(1);
    },

    async getUrl(path) {
      await simulateRequest();
      if (await isStored(path)) return files.getUri(getStoredPath(path));
      if (seedStore) return seedStore.getUrl(path);
      throw new AppError("file_missing", `The fake media store has no "${path}"`);
    },

    async remove(path) {
      await simulateRequest();
      await files.remove(getStoredPath(path));
    },

    /** Makes the next `count` calls reject with `code`. A count of 0 ends the failures. */
    setFailure({ code = "file_transfer_refused", count = Infinity } = {}) {
      failure = { code, remainingCount: count };
    },

    setDelay(milliseconds) {
      delayMs = milliseconds;
    },
  };
}

/** `files`, able to download the fake store's URLs: they are local, and a phone downloads only HTTP. */
export function addLocalDownloads(files) {
  const download = (url, path, options) =>
    url.startsWith("http") ? files.download(url, path, options) : files.importFile(url, path);
  return { ...files, download };
}
