import { A4_SIZE_MM, placeLabelsOnPages } from "@threadmark/domain";
import { delay, escape, noop, round } from "es-toolkit";
import { QR_COLORS } from "../../../styles/qrColors.js";
import { LABEL_FONT_FAMILY, layOutLabel } from "./layOutLabel.js";

// Each page scales to the paper's width, because iOS and Android print a CSS millimetre differently.
const PAGE_STYLE =
  "@page{size:A4;margin:0}body{margin:0}svg{display:block;width:100%}svg+svg{break-before:page;page-break-before:always}";

// A page as tall as the paper can spill onto a blank one through rounding.
const PAGE_VIEW_BOX = `0 0 ${A4_SIZE_MM.width} ${A4_SIZE_MM.height - 1}`;

function buildTextElement({ text, x, y, fontSize, fontWeight }) {
  return `<text x="${x}" y="${y}" font-size="${fontSize}" font-weight="${fontWeight}">${escape(text)}</text>`;
}

function buildLabelElement({ label, x, y }, sheet) {
  const { qr, lines } = layOutLabel(label, sheet);
  const content = `<path transform="${qr.transform}" d="${qr.d}"/>${lines.map(buildTextElement).join("")}`;
  return `<g transform="translate(${round(x, 2)} ${round(y, 2)})">${content}</g>`;
}

/** The HTML of `labels` on A4 pages of `sheet`. It yields between pages, to keep the screen alive. */
export async function buildLabelDocument(labels, sheet, usedCount, onProgress = noop) {
  const slotsByPage = placeLabelsOnPages(labels, sheet, usedCount);
  const pages = [];
  for (const slots of slotsByPage) {
    const content = slots.map((slot) => buildLabelElement(slot, sheet)).join("");
    pages.push(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${PAGE_VIEW_BOX}" fill="${QR_COLORS.module}" font-family="${LABEL_FONT_FAMILY}">${content}</svg>`,
    );
    onProgress(pages.length / slotsByPage.length);
    await delay(0);
  }
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><title>Labels</title><style>${PAGE_STYLE}</style></head><body>${pages.join("")}</body></html>`;
}
