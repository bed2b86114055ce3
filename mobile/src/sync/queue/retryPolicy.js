import { isNetworkError } from "@threadmark/domain";

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

// Any other code is the server's or the phone's final answer.
const TRANSIENT_CODES = [
  "server_error",
  "unexpected",
  "signed_out",
  "storage_write_failed",
  "storage_read_failed",
];
const FINAL_UPLOAD_CODES = ["file_missing", "subscription_lapsed", "permission_denied"];

/** Refusals that end by themselves, when the company renews or the drawing is extended. */
export const RENEWABLE_CODES = ["subscription_lapsed", "drawing_expired"];

/** Whether to try `item` again after `error`, which occurred although the server is reachable. */
export function shouldRetry(item, error) {
  if (item.uploads.length > 0) {
    return !FINAL_UPLOAD_CODES.includes(error.code) && item.retry_count < MAX_RETRY_COUNT;
  }
  // A record is small, so a weak signal is worth waiting out.
  if (isNetworkError(error)) return true;
  return TRANSIENT_CODES.includes(error.code) && item.retry_count < MAX_RETRY_COUNT;
}

export function getRetryDelayMs(retryCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}
