import { AppError } from "@threadmark/domain";

// The transfer makes no progress while the function starts and works.
const RESPONSE_TIMEOUT_MS = 120_000;
const STATUS_OK = 200;
const STATUS_REFUSED = 400;

/**
 * Streams the file at `uri` to the HTTP function `name`, and resolves with its result.
 * `files.upload` is the platform's transfer.
 */
export async function postFile({ api, files }, name, uri, options) {
  const { companyId, input = {}, onProgress, signal } = options;
  const query = new URLSearchParams({ company_id: companyId, input: JSON.stringify(input) });
  const { status, body } = await files.upload(uri, `${api.getFunctionUrl(name)}?${query}`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${await api.getIdToken()}`,
      "Content-Type": "application/octet-stream",
    },
    onProgress,
    signal,
    timeoutMs: RESPONSE_TIMEOUT_MS,
  });
  if (status === STATUS_OK) return JSON.parse(body).result;
  if (status !== STATUS_REFUSED) {
    throw new AppError("server_error", `Function "${name}" gave status ${status}`);
  }
  const { code, message, details } = JSON.parse(body).error;
  throw new AppError(code, message, details);
}
