import { assertFileSize, MAX_PLAN_SIDE_PX } from "@threadmark/domain";
import { useServices } from "./useServices.js";

const JPEG_QUALITY = 0.9;

/**
 * Returns `pickFile(source)`, where `source` is "files" or "photos". It resolves with
 * `{ uri, name, size_bytes }`, or null when cancelled, and rejects past `maxBytes`.
 */
export function useFilePicker(maxBytes) {
  const { documentPicker, imagePicker, imageProcessor, files } = useServices();

  async function pickPhoto() {
    const [photo] = await imagePicker.pickMedia({ limit: 1 });
    if (!/^image\/hei[cf]/.test(photo?.content_type)) return photo ?? null;
    // Only the phone can decode HEIC, the default of many cameras.
    const options = { maxSide: MAX_PLAN_SIDE_PX, quality: JPEG_QUALITY };
    const { uri } = await imageProcessor.resizeImage(photo.uri, options);
    const name = photo.name.replace(/(\.[^.]+)?$/, ".jpg");
    return { uri, name, size_bytes: await files.getUriSize(uri) };
  }

  return async function pickFile(source) {
    // Providers report types unreliably, so a type filter would hide valid files.
    const file = await (source === "photos" ? pickPhoto() : documentPicker.pickFile());
    if (file) assertFileSize(file.size_bytes, maxBytes);
    return file;
  };
}
