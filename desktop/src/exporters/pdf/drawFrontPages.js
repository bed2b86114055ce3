import {
  formatCount,
  formatDate,
  formatDateTime,
  listStatusShares,
  SUMMARY_FIGURES,
} from "@threadmark/domain";
import { COLORS, STATUS_SHARE_COLORS } from "../../styles/colors.js";
import {
  CONTENT_WIDTH,
  drawLabelledRow,
  drawSubheading,
  drawTable,
  drawText,
  LEFT,
  TEXT_STYLES,
} from "./pageLayout.js";

const BANNER_HEIGHT = 290;
const LOGO_PIN_PATH =
  "M24 8a10.5 10.5 0 0 0-10.5 10.5C13.5 26 24 38 24 38s10.5-12 10.5-19.5A10.5 10.5 0 0 0 24 8Z";
const LOGO_THREAD_PATH = "M2 40c8-8 14 2 22-1s13-7 22-4";
const SUMMARY_NOTES = [
  "A pin is compliant when its latest history is a pass and its next inspection is not overdue. Overdue and due soon overlap the other figures.",
  "This report holds the pins that match its filters, on the drawings that the person who exported it can see. Archived pins are left out.",
];
const RECORD_NOTES = [
  "A submitted history is never changed. A correction is a further history, and both are printed.",
  "Each record ends with its pin's chain hash, which covers every change and history up to this export. Choose the pin in Compliance report, then Verify record, and enter the hash to confirm that none has been altered since.",
];

const formatNumber = (number) => number.toLocaleString("en-GB");

function drawLogo(document, x, y) {
  document.save().translate(x, y).scale(0.6);
  document.roundedRect(0, 0, 48, 48, 12).fill(COLORS.primary);
  document.path(LOGO_THREAD_PATH).lineWidth(2.5).stroke(COLORS.gold);
  document.path(LOGO_PIN_PATH).fill(COLORS.card);
  document.circle(24, 18.5, 4).fill(COLORS.primary);
  document.restore();
}

function drawReadingNotes(document, notes) {
  drawSubheading(document, "Reading this report");
  for (const note of notes) drawText(document, note, TEXT_STYLES.label, { paragraphGap: 5 });
}

export function getReportTitle(report) {
  return report.isPinRecord ? "Pin record" : "Compliance report";
}

export function drawCover(document, report, volume) {
  document.addPage().rect(0, 0, document.page.width, BANNER_HEIGHT).fill(COLORS.navy);
  drawLogo(document, LEFT, 48);
  const brandStyle = { ...TEXT_STYLES.title, size: 14 };
  drawText(document, "Threadmark", brandStyle, { x: LEFT + 38, y: 54 });
  drawText(document, getReportTitle(report), TEXT_STYLES.title, { y: 165 });
  const subtitleStyle = { font: "regular", size: 14, color: COLORS.navyText };
  drawText(document, report.scopeName, subtitleStyle, { y: 208, height: 70, ellipsis: true });

  document.y = BANNER_HEIGHT + 24;
  drawLabelledRow(document, "Company", report.companyName);
  drawLabelledRow(document, "Position at", formatDate(report.reportDate));
  if (!report.isPinRecord) drawLabelledRow(document, "Pins", formatNumber(report.summary.total));
  if (volume.count > 1) {
    const range = [volume.records[0], volume.records.at(-1)].map((record) => record.number);
    const text = `${volume.number} of ${volume.count}, records ${range.join(" to ")}`;
    drawLabelledRow(document, "Volume", text);
  }
  drawLabelledRow(document, "Exported by", report.authorName);
  const exportTime = formatDateTime(report.createdAt, report.timeZone);
  drawLabelledRow(document, "Exported", `${exportTime} (all times are ${report.timeZone})`);

  if (report.isPinRecord) {
    drawReadingNotes(document, RECORD_NOTES);
    return;
  }
  drawSubheading(document, "Filters");
  for (const { label, text } of report.filterLines) drawLabelledRow(document, label, text);
}

function drawFigureTiles(document, summary) {
  const figures = Object.entries(SUMMARY_FIGURES);
  const step = (CONTENT_WIDTH + 8) / figures.length;
  const top = document.y + 12;
  figures.forEach(([key, { label }], index) => {
    const x = LEFT + index * step;
    const isPercent = key === "compliant_in_date";
    const text = isPercent ? `${summary.compliant_percent}%` : formatNumber(summary[key]);
    document
      .roundedRect(x, top, step - 8, 58, 6)
      .lineWidth(0.75)
      .stroke(COLORS.border);
    drawText(document, label, TEXT_STYLES.label, { x: x + 10, y: top + 9, width: step - 20 });
    drawText(document, text, TEXT_STYLES.heading, { x: x + 10, y: top + 26, width: step - 20 });
  });
  document.y = top + 74;
}

function drawStatusShares(document, summary) {
  const top = document.y;
  const shares = listStatusShares(summary);
  let x = LEFT;
  shares.forEach(({ label, count }, index) => {
    const width = (CONTENT_WIDTH * count) / Math.max(summary.total, 1);
    const legendX = LEFT + (index % 3) * (CONTENT_WIDTH / 3);
    const legendY = top + 20 + Math.floor(index / 3) * 15;
    document.rect(x, top, width, 10).circle(legendX + 4, legendY + 5.5, 3.5);
    document.fill(STATUS_SHARE_COLORS[index]);
    const legend = `${label}: ${formatNumber(count)}`;
    drawText(document, legend, TEXT_STYLES.body, { x: legendX + 13, y: legendY, width: 155 });
    x += width;
  });
}

function drawGroupTable(document, header, groups) {
  const figureKeys = Object.keys(SUMMARY_FIGURES);
  const figureHeaders = ["Pins", ...figureKeys.map((key) => SUMMARY_FIGURES[key].label)];
  drawSubheading(document, `By ${header.toLowerCase()}`);
  drawTable(
    document,
    [
      { header, width: CONTENT_WIDTH - 60 * figureHeaders.length },
      ...figureHeaders.map((text) => ({ header: text, width: 60, align: "right" })),
    ],
    groups.map(({ name, parent_name, summary }) => [
      parent_name ? `${name}, ${parent_name}` : name,
      ...["total", ...figureKeys].map((key) => formatNumber(summary[key])),
    ]),
  );
}

/** The figures of the whole report, the same in every volume. */
export function drawSummary(document, { summary, reportDate, groups }) {
  document.addPage().outline.addItem("Summary");
  drawText(document, "Summary", TEXT_STYLES.heading);
  const subtitle = `${formatCount(summary.total, "pin")} at ${formatDate(reportDate)}`;
  drawText(document, subtitle, TEXT_STYLES.label);
  drawFigureTiles(document, summary);
  drawStatusShares(document, summary);
  drawGroupTable(document, "Building", groups.building);
  drawGroupTable(document, "Discipline", groups.discipline);
  drawReadingNotes(document, [...SUMMARY_NOTES, ...RECORD_NOTES]);
}
