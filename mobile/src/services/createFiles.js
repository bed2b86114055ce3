import { AppError } from "@threadmark/domain";

const PARTIAL_DIRECTORY = "partial";
const DEFAULT_STALL_TIMEOUT_MS = 30_000;
// iOS words these in the app's language, which is only English, whatever the phone's.
const DISK_FULL_PATTERN = /ENOSPC|no space|enough space|out of space/i;
// expo-file-system reports a refused download only in its message, on both platforms.
const HTTP_STATUS_PATTERN = /response has status:? (\d+)/;

function toTransferError(error) {
  if (DISK_FULL_PATTERN.test(error.message)) {
    return new AppError("storage_write_failed", error.message);
  }
  const status = Number(HTTP_STATUS_PATTERN.exec(error.message)?.[1]);
  if (!status) return new AppError("unreachable", error.message);
  return new AppError(status === 404 ? "file_missing" : "server_error", error.message, { status });
}

/** Runs a transfer that is aborted by `signal`, or after `timeoutMs` with no progress. */
async function runTransfer(startTransfer, options) {
  const { onProgress, signal, timeoutMs = DEFAULT_STALL_TIMEOUT_MS } = options;
  const createCancelledError = () => new AppError("cancelled", "The transfer's signal was aborted");
  if (signal?.aborted) throw createCancelledError();

  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let stallTimer = setTimeout(abortTransfer, timeoutMs);
  signal?.addEventListener("abort", abortTransfer);

  function handleProgress(byteCount, totalByteCount) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortTransfer, timeoutMs);
    if (totalByteCount > 0) onProgress?.(byteCount / totalByteCount);
  }

  try {
    return await startTransfer({ onProgress: handleProgress, signal: controller.signal });
  } catch (error) {
    if (signal?.aborted) throw createCancelledError();
    if (controller.signal.aborted) {
      throw new AppError("timeout", `The transfer made no progress for ${timeoutMs} ms`);
    }
    throw toTransferError(error);
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener("abort", abortTransfer);
  }
}

async function runWrite(path, write) {
  try {
    await write();
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError("storage_write_failed", `Cannot write "${path}": ${error.message}`);
  }
}

/** The `files` service of docs/device-services.md, over a driver such as `expoFileSystem`. */
export function createFiles(fileSystem) {
  let partialFileCount = 0;
  let partialCleanup = null;

  /** Writes under a temporary name, so that `path` is either complete or as it was. */
  function writeAtomically(path, writePartialFile) {
    return runWrite(path, async () => {
      // A killed process leaves its partial files. Failing to remove them must not block a write.
      partialCleanup ??= Promise.allSettled([fileSystem.remove(PARTIAL_DIRECTORY)]);
      await partialCleanup;
      partialFileCount += 1;
      const partialPath = `${PARTIAL_DIRECTORY}/${partialFileCount}`;
      try {
        await writePartialFile(partialPath);
        await fileSystem.move(partialPath, path);
      } catch (error) {
        await fileSystem.remove(partialPath);
        throw error;
      }
    });
  }

  async function requireFile(uri) {
    if ((await fileSystem.getUriSize(uri)) === null) {
      throw new AppError("file_missing", `No file at uri "${uri}"`);
    }
  }

  async function importFile(sourceUri, path) {
    await requireFile(sourceUri);
    await writeAtomically(path, (partialPath) => fileSystem.copy(sourceUri, partialPath));
  }

  return {
    importFile,
    getUri: fileSystem.getUri,
    getUriSize: fileSystem.getUriSize,
    listFiles: fileSystem.listFiles,
    getDirectorySize: fileSystem.getDirectorySize,

    async getSize(path) {
      const uri = await fileSystem.getUri(path);
      return uri === null ? null : fileSystem.getUriSize(uri);
    },

    writeText: (path, text) =>
      writeAtomically(path, (partialPath) => fileSystem.write(partialPath, text, "utf8")),

    writeBase64: (path, base64) =>
      writeAtomically(path, (partialPath) => fileSystem.write(partialPath, base64, "base64")),

    download: (url, path, options = {}) =>
      writeAtomically(path, (partialPath) =>
        runTransfer((transfer) => fileSystem.download(url, partialPath, transfer), options),
      ),

    remove: (path) => runWrite(path, () => fileSystem.remove(path)),

    async upload(uri, url, { method = "POST", headers = {}, ...options } = {}) {
      await requireFile(uri);
      return runTransfer(
        (transfer) => fileSystem.upload(uri, url, { method, headers, ...transfer }),
        options,
      );
    },
  };
}
