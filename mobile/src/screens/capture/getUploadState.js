/**
 * "draft", "pending", "failed" or "uploaded". This phone's queue outranks the stored `upload_state`,
 * which a queued upload overlays with its intended result.
 */
export function getUploadState(media) {
  if (media.sync_state === "failed") return "failed";
  if (media.sync_state === "waiting") return "pending";
  return media.upload_state ?? "draft";
}
