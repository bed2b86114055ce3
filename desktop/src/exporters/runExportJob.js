import { AppError } from "@threadmark/domain";
import { proxy, wrap } from "comlink";
import { cleanFileName } from "./fileNames.js";

/**
 * Runs one of the worker's jobs and resolves with `{ files, missingCount }`. The worker ends with
 * the job, which frees its memory, or at once when `signal` is aborted.
 */
export async function runExportJob({ kind, data, name }, { signal, getFileUrl, reportProgress }) {
  signal.throwIfAborted();
  const worker = new Worker(new URL("./exportWorker.js", import.meta.url), { type: "module" });
  const interruption = new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(signal.reason));
    worker.addEventListener("error", (event) =>
      reject(new AppError("export_worker_failed", `The export worker failed: ${event.message}`)),
    );
  });
  const page = proxy({ reportProgress, signPaths: (paths) => Promise.all(paths.map(getFileUrl)) });
  try {
    const { error, ...result } = await Promise.race([
      wrap(worker)(kind, data, cleanFileName(name), page),
      interruption,
    ]);
    if (error) throw new AppError(error.code, error.message, error.details);
    return result;
  } finally {
    worker.terminate();
  }
}
