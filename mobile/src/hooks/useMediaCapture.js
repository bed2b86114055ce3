import {
  buildFilePath,
  getExifCaptureInstant,
  getThumbnailPath,
  validateVideo,
} from "@threadmark/domain";
import { round } from "es-toolkit";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useFileCache } from "./useWorkspace.js";

const PHOTO_OPTIONS = { maxSide: 2048, quality: 0.75 };
const THUMBNAIL_OPTIONS = { maxSide: 480, quality: 0.65 };

// A capture is what the camera or the gallery gave, still in the cache directory:
// `{ kind, uri, source, captured_at, duration_s, content_type }`.

/** Turns captures into draft media, whose files are already where the upload will look for them. */
export function useMediaCapture() {
  const { createId, files, imagePicker, imageProcessor, videoProcessor } = useServices();
  const { company, timeZone } = useSession();
  const fileCache = useFileCache();

  const resizePhoto = (uri) => imageProcessor.resizeImage(uri, PHOTO_OPTIONS);

  async function prepareOriginal(capture) {
    if (capture.kind === "photo") {
      const image = await resizePhoto(capture.uri);
      return { uri: image.uri, extension: "jpg", image };
    }
    const extension = validateVideo({
      ...capture,
      size_bytes: await files.getUriSize(capture.uri),
    });
    return { uri: capture.uri, extension, image: await videoProcessor.createPoster(capture.uri) };
  }

  /** A file that cannot be removed only takes up space, so this never rejects. */
  async function removeMediaFiles(mediaItems) {
    const paths = mediaItems.flatMap((media) => [media.storage_path, getThumbnailPath(media)]);
    await Promise.allSettled(paths.map(fileCache.removeFile));
  }

  /** Resolves with the draft media. If it rejects, no file is left. */
  async function storeCapture(capture, fieldKey) {
    const { uri, extension, image } = await prepareOriginal(capture);
    const thumbnail = await imageProcessor.resizeImage(image.uri, THUMBNAIL_OPTIONS);
    const id = createId();
    const media = {
      id,
      company_id: company.id,
      kind: capture.kind,
      field_key: fieldKey,
      storage_path: buildFilePath(company.id, "media", id, `original.${extension}`),
      width_px: image.width_px,
      height_px: image.height_px,
      size_bytes: await files.getUriSize(uri),
      duration_s: capture.kind === "video" ? round(capture.duration_s, 1) : null,
      captured_at: capture.captured_at,
      source: capture.source,
      markup: [],
    };
    try {
      await fileCache.importFile(uri, media.storage_path);
      await fileCache.importFile(thumbnail.uri, getThumbnailPath(media));
    } catch (error) {
      await removeMediaFiles([media]);
      throw error;
    }
    return media;
  }

  async function pickCaptures(options) {
    const assets = await imagePicker.pickMedia(options);
    return assets.map((asset) => ({
      ...asset,
      source: "gallery",
      captured_at: getExifCaptureInstant(asset.exif, timeZone),
    }));
  }

  return { pickCaptures, resizePhoto, storeCapture, removeMediaFiles };
}
