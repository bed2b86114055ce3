import { AppError, MAX_DRAWING_MEGAPIXELS, MAX_PLAN_SIDE_PX } from "@threadmark/domain";
import sharp from "sharp";

// Scanners and cameras write JPEGs that decode with warnings, which sharp refuses by default.
const DECODE_OPTIONS = { failOn: "error", limitInputPixels: false, autoOrient: true };

function throwCorruptFileError(error) {
  throw new AppError("drawing_file_corrupt", `The image could not be decoded: ${error.message}`);
}

/** Upright sRGB pixels on white, reduced to the side limit. */
export async function decodeImage(bytes) {
  const image = sharp(bytes, DECODE_OPTIONS);
  const { width, height } = await image.metadata().catch(throwCorruptFileError);
  if (width * height > MAX_DRAWING_MEGAPIXELS * 1_000_000) {
    throw new AppError("drawing_too_many_pixels", `The image is ${width} x ${height} px`, {
      width_px: width,
      height_px: height,
      max_megapixels: MAX_DRAWING_MEGAPIXELS,
    });
  }
  const { data, info } = await image
    .resize(MAX_PLAN_SIDE_PX, MAX_PLAN_SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptFileError);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return { data, raw, pageCount: 1 };
}
