import { AppError, MAX_SIGNED_PATHS, parseFilePath } from "@threadmark/domain";
import { chunk, groupBy } from "es-toolkit";

/**
 * Returns `getUrl(path)`, which resolves with a download URL that lasts 15 minutes. Calls made in
 * the same turn of the event loop share one command.
 */
export function createFileUrlSigner({ api, createId }) {
  const pendingRequests = [];

  async function signBatch(requests) {
    try {
      const results = await api.runCommand(
        "signFileDownloads",
        { paths: requests.map((request) => request.path) },
        { companyId: requests[0].companyId, requestId: createId() },
      );
      results.forEach(({ url, error }, index) => {
        if (error) requests[index].reject(new AppError(error.code, error.message, error.details));
        else requests[index].resolve(url);
      });
    } catch (error) {
      requests.forEach((request) => request.reject(error));
    }
  }

  function signPendingRequests() {
    Object.values(groupBy(pendingRequests.splice(0), (request) => request.companyId))
      .flatMap((requests) => chunk(requests, MAX_SIGNED_PATHS))
      .forEach(signBatch);
  }

  return function getUrl(path) {
    return new Promise((resolve, reject) => {
      const { companyId } = parseFilePath(path);
      if (pendingRequests.length === 0) setTimeout(signPendingRequests, 0);
      pendingRequests.push({ path, companyId, resolve, reject });
    });
  };
}
