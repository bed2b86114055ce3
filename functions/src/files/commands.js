import {
  AppError,
  assertFileSize,
  getContentType,
  MAX_SIGNED_PATHS,
  serializeError,
} from "@threadmark/domain";
import { z } from "zod";
import { assertCanDownload, assertCanRemove, assertCanUpload, resolveFile } from "./fileAccess.js";
import { signObjectRequest } from "./signObjectRequest.js";

const REMOVE_TIMEOUT_MS = 15_000;

const pathSchema = z.string().max(500);

/** Returns the `url` to PUT the file to, and the `headers` to send besides Content-Length. */
export const signFileUpload = {
  schema: z.object({ path: pathSchema, size_bytes: z.int().min(0) }),
  isTransactional: false,
  async run(context, { path, size_bytes: sizeBytes }) {
    const file = await resolveFile(context, path);
    assertCanUpload(context.membership, file);
    assertFileSize(sizeBytes, file.maxBytes);
    const headers = { "Content-Type": getContentType(path), "If-None-Match": "*" };
    const url = await signObjectRequest("PUT", path, { ...headers, "Content-Length": sizeBytes });
    return { url, headers };
  },
};

async function signFileDownload(context, path) {
  try {
    assertCanDownload(context.membership, await resolveFile(context, path));
    return { url: await signObjectRequest("GET", path) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { error: serializeError(error) };
  }
}

/** Returns `{ url }` or `{ error }` for each path in order, so one refusal spoils no other. */
export const signFileDownloads = {
  schema: z.object({ paths: z.array(pathSchema).max(MAX_SIGNED_PATHS) }),
  allowsLapsed: true,
  isTransactional: false,
  run: (context, { paths }) => Promise.all(paths.map((path) => signFileDownload(context, path))),
};

export const removeFile = {
  schema: z.object({ path: pathSchema }),
  isTransactional: false,
  async run(context, { path }) {
    assertCanRemove(context.membership, await resolveFile(context, path));
    const response = await fetch(await signObjectRequest("DELETE", path), {
      method: "DELETE",
      signal: AbortSignal.timeout(REMOVE_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`DELETE of "${path}" gave status ${response.status}`);
  },
};
