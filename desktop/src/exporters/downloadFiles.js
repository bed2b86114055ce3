import { AppError } from "@threadmark/domain";
import { retry } from "es-toolkit";
import pLimit from "p-limit";

const MAX_CONCURRENT_DOWNLOADS = 6;
const DOWNLOAD_TIMEOUT_MS = 180_000;
const RETRY_OPTIONS = { retries: 2, delay: 500 };

async function downloadFile(url) {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`GET gave status ${response.status}`);
  return response.blob();
}

/**
 * A Blob for each of `urls`, or null where the store has no such file. Any other failure rejects,
 * so that a dropped connection is never reported as missing evidence.
 */
export function downloadFiles(urls) {
  const limit = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const downloadWithRetries = (url) =>
    retry(() => downloadFile(url), RETRY_OPTIONS).catch((error) => {
      throw new AppError("export_file_unreachable", `${url.split("?")[0]}: ${error.message}`);
    });
  return Promise.all(urls.map((url) => limit(downloadWithRetries, url)));
}
