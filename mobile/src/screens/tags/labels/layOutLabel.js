import { formatTagCode } from "@threadmark/domain";
import { chunk, round, sumBy } from "es-toolkit";
import { buildQrPath } from "../../../components/ui/buildQrPath.js";

export const LABEL_FONT_FAMILY = "Helvetica, Arial, sans-serif";

// Lengths are in millimetres.
const EDGE_CLEARANCE = 3;
const MAX_QR_SHARE = 0.48;
const BASE_FONT_SHARE = 0.087;
// SVG text does not wrap, so lines are cut at a wide estimate of a character's width, in ems.
const CHARACTER_WIDTHS = { bold: 0.72, normal: 0.58 };
const LINE_HEIGHT = 1.25;

/** Breaks after a space or a hyphen where it can, so that a reference's number stays whole. */
function breakLines(text, maxLength) {
  const words = text
    .match(/[^\s-]*[\s-]|[^\s-]+/g)
    .flatMap((word) => chunk([...word], maxLength).map((part) => part.join("")));
  const lines = [""];
  for (const word of words) {
    if ((lines.at(-1) + word).trimEnd().length > maxLength) lines.push(word);
    else lines[lines.length - 1] += word;
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}

function wrapText(text, maxLength, maxLineCount) {
  const lines = breakLines(text, maxLength);
  if (lines.length <= maxLineCount) return lines;
  const lastLine = [...lines[maxLineCount - 1]].slice(0, maxLength - 1).join("");
  return [...lines.slice(0, maxLineCount - 1), `${lastLine}…`];
}

function listTextLines(label, textWidth, baseSize) {
  function createLines(text, size, weight, maxLineCount) {
    const maxLength = Math.floor(textWidth / (size * CHARACTER_WIDTHS[weight]));
    return wrapText(text, maxLength, maxLineCount).map((line) => ({ text: line, size, weight }));
  }

  const createReferenceLines = (scale, maxLineCount) =>
    createLines(label.asset_ref, baseSize * scale, "bold", maxLineCount);
  // A long reference is set smaller before any of it is cut.
  const fitReference = () =>
    createReferenceLines(1.7, 2).length === 1
      ? createReferenceLines(1.7, 1)
      : createReferenceLines(1, 5);

  return [
    label.asset_ref ? fitReference() : [],
    createLines(formatTagCode(label.code), baseSize * 1.15, "bold", 2),
    createLines(label.company_name, baseSize * 0.9, "normal", 2),
  ].flatMap((lines, groupIndex) =>
    lines.map((line, index) => ({
      ...line,
      gap: groupIndex > 0 && index === 0 ? baseSize / 2 : 0,
    })),
  );
}

/**
 * The QR code's SVG path and the lines of text of `label` (`{ code, asset_ref, company_name }`; a
 * blank one has no `asset_ref`), for both the preview and the printed page.
 */
export function layOutLabel(label, { width, height }) {
  const qrSide = Math.min(height - EDGE_CLEARANCE, width * MAX_QR_SHARE);
  const textLeft = round(EDGE_CLEARANCE / 2 + qrSide, 2);
  const { path, size } = buildQrPath(label.code);
  const lines = listTextLines(label, width - textLeft - EDGE_CLEARANCE, qrSide * BASE_FONT_SHARE);
  const getAdvance = (line) => line.gap + line.size * LINE_HEIGHT;

  let lineBottom = (height - sumBy(lines, getAdvance)) / 2;
  return {
    qr: {
      d: path,
      transform: `translate(${EDGE_CLEARANCE / 2} ${(height - qrSide) / 2}) scale(${qrSide / size})`,
    },
    lines: lines.map((line) => {
      lineBottom += getAdvance(line);
      const y = round(lineBottom - line.size * (LINE_HEIGHT - 1), 2);
      return {
        text: line.text,
        x: textLeft,
        y,
        fontSize: round(line.size, 2),
        fontWeight: line.weight,
      };
    }),
  };
}
