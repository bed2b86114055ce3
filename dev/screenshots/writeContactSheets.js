import { chunk } from "es-toolkit";
import path from "node:path";
import sharp from "sharp";
import { DEVICE_SCALE_FACTOR, VARIANTS } from "./variants.js";

const COLUMN_COUNT = 4;
const SCREENS_PER_SHEET = 8;
const SCREEN_SIZE = VARIANTS.light.viewport;
const GAP_PX = 16;
const CAPTION_HEIGHT_PX = 28;
const CELL_WIDTH_PX = SCREEN_SIZE.width + GAP_PX;
const CELL_HEIGHT_PX = SCREEN_SIZE.height + CAPTION_HEIGHT_PX + GAP_PX;

async function buildCellLayers(filePath, index) {
  const left = GAP_PX + (index % COLUMN_COUNT) * CELL_WIDTH_PX;
  const top = GAP_PX + Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT_PX;
  const caption = `<svg width="${SCREEN_SIZE.width}" height="${CAPTION_HEIGHT_PX}"><text y="18" font-family="sans-serif" font-size="15">${path.basename(filePath, ".png")}</text></svg>`;
  const image = sharp(filePath);
  const { width } = await image.metadata();
  const screen = await image.resize(width / DEVICE_SCALE_FACTOR).toBuffer();
  return [
    { input: Buffer.from(caption), left, top },
    { input: screen, left, top: top + CAPTION_HEIGHT_PX },
  ];
}

/** Lays `filePaths` out as `{pathPrefix}-1.png` and so on, and returns those paths. */
export function writeContactSheets(filePaths, pathPrefix) {
  return Promise.all(
    chunk(filePaths, SCREENS_PER_SHEET).map(async (sheetFilePaths, sheetIndex) => {
      const sheetPath = `${pathPrefix}-${sheetIndex + 1}.png`;
      const width = GAP_PX + Math.min(sheetFilePaths.length, COLUMN_COUNT) * CELL_WIDTH_PX;
      const height = GAP_PX + Math.ceil(sheetFilePaths.length / COLUMN_COUNT) * CELL_HEIGHT_PX;
      const layers = await Promise.all(sheetFilePaths.map(buildCellLayers));
      await sharp({ create: { width, height, channels: 3, background: "#d9dee7" } })
        .composite(layers.flat())
        .toFile(sheetPath);
      return sheetPath;
    }),
  );
}
