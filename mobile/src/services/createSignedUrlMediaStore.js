import { createFileUrlSigner } from "@threadmark/api";
import { AppError, parseFilePath } from "@threadmark/domain";

const STATUS_OK = 200;
// The signature forbids overwriting, so this answers the retry of an upload that had arrived.
const STATUS_ALREADY_STORED = 412;

/**
 * The `MediaStore` of an S3-protocol object store, reached through URLs that the server signs.
 * Its methods reject with an AppError: "unreachable" or "timeout" when the network is lost, and
 * another code for a refusal.
 */
export function createSignedUrlMediaStore({ api, files, createId }) {
  function runFileCommand(name, input) {
    const { companyId } = parseFilePath(input.path);
    return api.runCommand(name, input, { companyId, requestId: createId() });
  }

  return {
    /** `onProgress` gets the fraction sent, from 0 to 1. */
    async upload(localUri, path, onProgress) {
      const sizeBytes = await files.getUriSize(localUri);
      if (sizeBytes === null) throw new AppError("file_missing", `No file at uri "${localUri}"`);
      const { url, headers } = await runFileCommand("signFileUpload", {
        path,
        size_bytes: sizeBytes,
      });
      const { status } = await files.upload(localUri, url, { method: "PUT", headers, onProgress });
      if (status !== STATUS_OK && status !== STATUS_ALREADY_STORED) {
        throw new AppError("file_transfer_refused", `PUT of "${path}" gave status ${status}`);
      }
      onProgress?.(1);
    },

    getUrl: createFileUrlSigner({ api, createId }),

    async remove(path) {
      await runFileCommand("removeFile", { path });
    },
  };
}
