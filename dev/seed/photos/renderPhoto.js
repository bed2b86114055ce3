import { memoize } from "es-toolkit";
import sharp from "sharp";
import { drawPhoto, PHOTO_SIZE } from "./drawPhoto.js";

const VARIANT_COUNT = 6;
const THUMBNAIL_WIDTH_PX = 480;

const renderSvg = memoize(async (svg) => {
  const bytes = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const thumbnailBytes = await sharp(bytes).resize(THUMBNAIL_WIDTH_PX).jpeg().toBuffer();
  return { bytes, thumbnailBytes, width_px: PHOTO_SIZE.width, height_px: PHOTO_SIZE.height };
});

/**
 * A drawn JPEG: `{ bytes, thumbnailBytes, width_px, height_px }`. `subject` is "door", "gap", "seal"
 * or "damper", and `variant` is any natural number.
 */
export function renderPhoto({ subject = "door", variant = 0, hasDefect = false } = {}) {
  return renderSvg(drawPhoto({ subject, variant: variant % VARIANT_COUNT, hasDefect }));
}
