import sharp from "sharp";
import { buildTowerLayout } from "./buildTowerLayout.js";
import { drawSheet } from "./drawSheet.js";

const DENSITY_DPI = 180;

/** A later issue of an Alder House plan, as sharp's `{ data, info }` of a PNG. */
export function renderTowerPlan(level, issueLetter) {
  const svg = drawSheet(buildTowerLayout(level), {
    siteName: "Riverside Estate",
    buildingName: "Alder House",
    floorName: `Floor ${level}`,
    drawingName: `General arrangement, issue ${issueLetter}`,
    drawingNumber: `ALD-0${level}-GA-${issueLetter}`,
  });
  return sharp(Buffer.from(svg), { density: DENSITY_DPI })
    .png()
    .toBuffer({ resolveWithObject: true });
}
