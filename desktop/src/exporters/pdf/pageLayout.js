import { range } from "es-toolkit";
import { COLORS } from "../../styles/colors.js";

export const MARGINS = { top: 48, right: 42, bottom: 56, left: 42 };
export const LEFT = MARGINS.left;
export const CONTENT_WIDTH = 595.28 - MARGINS.left - MARGINS.right;

export const TEXT_STYLES = {
  title: { font: "bold", size: 30, color: COLORS.card },
  heading: { font: "bold", size: 17, color: COLORS.text },
  subheading: { font: "bold", size: 11, color: COLORS.text },
  body: { font: "regular", size: 9, color: COLORS.text },
  strong: { font: "bold", size: 9, color: COLORS.text },
  label: { font: "regular", size: 9, color: COLORS.secondaryText },
  finding: { font: "bold", size: 9, color: COLORS.dangerText },
  note: { font: "regular", size: 9, color: COLORS.warningText },
  caption: { font: "regular", size: 7.5, color: COLORS.secondaryText },
};

const ROW_PADDING = 4;
const CELL_GAP = 10;

export function applyTextStyle(document, { font, size, color }) {
  return document.font(font).fontSize(size).fillColor(color);
}

/** Inter has no glyph for a tab or another control character. */
function cleanText(text) {
  return text
    .normalize()
    .replace(/\r\n?/g, "\n")
    .replace(/[^\P{Cc}\n]/gu, " ");
}

/** Wrapped text, which flows onto further pages if it must. Leaves `document.y` under it. */
export function drawText(document, text, style, options = {}) {
  const { x = LEFT, y = document.y, width = CONTENT_WIDTH, ...textOptions } = options;
  applyTextStyle(document, style).text(cleanText(text), x, y, { width, ...textOptions });
}

export function measureText(document, text, { font, size }, width) {
  return document.font(font).fontSize(size).heightOfString(cleanText(text), { width });
}

/** Starts a new page unless `height` fits on this one. */
export function reserveHeight(document, height) {
  const isAtPageTop = document.y <= MARGINS.top;
  if (document.y + height > document.page.maxY() && !isAtPageTop) document.addPage();
}

export function drawSubheading(document, text) {
  document.y += 22;
  reserveHeight(document, 80);
  drawText(document, text, TEXT_STYLES.subheading);
  document.y += 4;
}

/** Prints `text` in the top margin of each page that `drawContent` adds. */
export function drawWithRunningHead(document, text, drawContent) {
  const firstPageIndex = document.bufferedPageRange().count;
  drawContent();
  const { y } = document;
  for (const pageIndex of range(firstPageIndex, document.bufferedPageRange().count)) {
    document.switchToPage(pageIndex);
    drawText(document, text, TEXT_STYLES.strong, {
      y: MARGINS.top - 18,
      height: 12,
      ellipsis: true,
    });
  }
  document.y = y;
}

export function drawRule(document, y, width = CONTENT_WIDTH) {
  document
    .moveTo(LEFT, y)
    .lineTo(LEFT + width, y)
    .lineWidth(0.5)
    .stroke(COLORS.border);
}

/**
 * A table row of `{ text, style, width, align, goTo }` cells, kept on one page where it can be. Only
 * the last cell may be taller than a page.
 */
export function drawRow(document, cells) {
  const height = Math.max(
    ...cells.map(({ text, style, width }) => measureText(document, text, style, width - CELL_GAP)),
  );
  reserveHeight(document, height + 2 * ROW_PADDING);
  const { page } = document;
  const top = document.y + ROW_PADDING;
  let x = LEFT;
  for (const { text, style, width, ...options } of cells) {
    drawText(document, text, style, { x, y: top, width: width - CELL_GAP, ...options });
    x += width;
  }
  document.y = (document.page === page ? top + height : document.y) + ROW_PADDING;
  drawRule(document, document.y, x - LEFT);
}

export function drawLabelledRow(document, label, text, options = {}) {
  const { labelWidth = 110, width = CONTENT_WIDTH, style = TEXT_STYLES.body } = options;
  drawRow(document, [
    { text: label, style: TEXT_STYLES.label, width: labelWidth },
    { text, style, width: width - labelWidth },
  ]);
}

/** A table whose header repeats on each page. A column is `{ header, width, align }`. */
export function drawTable(document, columns, rows) {
  const buildCells = (cells, style) =>
    columns.map(({ width, align }, index) => {
      const cell = typeof cells[index] === "string" ? { text: cells[index] } : cells[index];
      return { style, width, align, ...cell };
    });
  const headers = columns.map((column) => column.header);
  const drawHeader = () => drawRow(document, buildCells(headers, TEXT_STYLES.label));
  reserveHeight(document, 60);
  drawHeader();
  document.on("pageAdded", drawHeader);
  for (const cells of rows) drawRow(document, buildCells(cells, TEXT_STYLES.body));
  document.off("pageAdded", drawHeader);
}

/** A tinted label whose right edge is the right margin. */
export function drawBadge(document, { label, tone }, y) {
  const style = { ...TEXT_STYLES.strong, color: COLORS[`${tone}Text`] };
  const width = applyTextStyle(document, style).widthOfString(label) + 20;
  const x = LEFT + CONTENT_WIDTH - width;
  document.roundedRect(x, y, width, 19, 9.5).fill(COLORS[`${tone}Tint`]);
  applyTextStyle(document, style).text(label, x + 10, y + 4, { lineBreak: false });
}

/** Stands in `box` for an image that is not there, and says why. */
export function drawImageNotice(document, text, { x, y, width, height }, tone = "warning") {
  document.roundedRect(x, y, width, height, 4).fill(COLORS[`${tone}Tint`]);
  const style = { ...TEXT_STYLES.strong, color: COLORS[`${tone}Text`] };
  const textTop = y + (height - measureText(document, text, style, width - 24)) / 2;
  drawText(document, text, style, { x: x + 12, y: textTop, width: width - 24, align: "center" });
}
