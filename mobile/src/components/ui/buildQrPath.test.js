import decodeQrCode from "jsqr";
import sharp from "sharp";
import { buildQrPath } from "./buildQrPath.js";

const SIDE_PX = 300;

test.each(["7K4M-2QXD-9HTB", "Drws tân – 4"])("a scanner reads %s back", async (text) => {
  const { path, size } = buildQrPath(text);
  const svg = `<svg width="${SIDE_PX}" height="${SIDE_PX}" viewBox="0 0 ${size} ${size}">
    <rect width="${size}" height="${size}" fill="white"/><path d="${path}"/></svg>`;

  const pixels = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();

  expect(decodeQrCode(new Uint8ClampedArray(pixels), SIDE_PX, SIDE_PX).data).toBe(text);
});
