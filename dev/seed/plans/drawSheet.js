import { drawBox, drawFireWall, drawLine, drawText, INK, THIN_INK } from "./planSymbols.js";

export const SHEET_SIZE = { width: 1100, height: 1160 };
const MILLIMETRES_PER_UNIT = 25;
const TITLE_BLOCK_Y = 1030;

function drawGridBubble(x, y, label) {
  return `<circle cx="${x}" cy="${y}" r="11" fill="#fff" stroke="${THIN_INK}"/>${drawText(x, y + 4, label, { size: 11 })}`;
}

function drawGrid({ columns, rows }) {
  const drawGridLine = (...points) =>
    drawLine(...points, 0.5, "#9ca3af", 'stroke-dasharray="14 4 2 4"');
  const dimensions = columns.slice(1).map((x, index) => {
    const previousX = columns[index];
    const length = (x - previousX) * MILLIMETRES_PER_UNIT;
    return (
      drawLine(previousX, 80, x, 80) +
      drawLine(x - 4, 84, x + 4, 76, 1.2, INK) +
      drawText((x + previousX) / 2, 76, length, { size: 8 })
    );
  });
  return [
    ...columns.map(
      (x, index) => drawGridLine(x, 58, x, 980) + drawGridBubble(x, 47, "ABCDEFG"[index]),
    ),
    ...rows.map((y, index) => drawGridLine(58, y, 1050, y) + drawGridBubble(47, y, index + 1)),
    ...dimensions,
  ].join("");
}

function drawTitleBlock({ siteName, buildingName, floorName, drawingName, drawingNumber }) {
  const drawEntry = (x, offsetY, text, size = 9, weight = 400) =>
    drawText(x, TITLE_BLOCK_Y + offsetY, text, { size, weight, anchor: "start" });
  return [
    drawLine(20, TITLE_BLOCK_Y, 1080, TITLE_BLOCK_Y, 1.2, INK),
    ...[380, 780, 980].map((x) => drawLine(x, TITLE_BLOCK_Y, x, 1140)),
    drawEntry(36, 24, "KEY AND NOTES", 9, 700),
    drawFireWall(40, TITLE_BLOCK_Y + 42, 90, TITLE_BLOCK_Y + 42),
    drawEntry(104, 45, "60 minute compartment wall"),
    drawEntry(36, 70, "1. Doors in compartment walls are FD30S unless noted."),
    drawEntry(36, 84, "2. Do not scale. All dimensions are in millimetres."),
    drawEntry(396, 26, siteName.toUpperCase(), 10),
    drawEntry(396, 58, `${buildingName}, ${floorName}`, 22, 700),
    drawEntry(396, 84, drawingName, 13),
    drawEntry(796, 26, "DRAWING NUMBER", 8),
    drawEntry(796, 46, drawingNumber, 14, 700),
    drawEntry(796, 84, "SCALE 1:100    STATUS As built", 9),
    `<circle cx="1030" cy="1090" r="24" fill="none" stroke="${INK}"/><path d="M1030 1068l9 36l-9 -8l-9 8z" fill="${INK}"/>`,
    drawText(1030, 1058, "N", { size: 12, weight: 700 }),
  ].join("");
}

/** A whole drawing sheet as SVG: `layout` inside a border, with grid lines and a title block. */
export function drawSheet(layout, titles) {
  const { width, height } = SHEET_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Liberation Sans, Arial, sans-serif">
    <rect width="${width}" height="${height}" fill="#fff"/>
    ${drawBox(20, 20, width - 40, height - 40)}
    ${drawGrid(layout.grid)}
    ${layout.fragments.join("")}
    ${drawTitleBlock(titles)}
  </svg>`;
}
