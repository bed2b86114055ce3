import { mapValues } from "es-toolkit";
import jsQR from "jsqr";
import sharp from "sharp";

const PIXELS_PER_MM = 8;

/** Renders the first page of a label document, and decodes the QR code in one area, given in mm. */
export async function decodePrintedLabel(html, { x, y, width, height }) {
  const [pageSvg] = html.match(/<svg.*?<\/svg>/s);
  const area = mapValues({ left: x, top: y, width, height }, (mm) =>
    Math.round(mm * PIXELS_PER_MM),
  );
  const pixels = await sharp(Buffer.from(pageSvg), { density: 72 * PIXELS_PER_MM })
    .extract(area)
    .flatten({ background: "white" })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return jsQR(new Uint8ClampedArray(pixels), area.width, area.height)?.data;
}
