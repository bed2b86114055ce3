import { formatPinLocation } from "@threadmark/domain";
import { getPlanCrop } from "../../components/getPlanCrop.js";
import { COLORS } from "../../styles/colors.js";
import {
  applyTextStyle,
  CONTENT_WIDTH,
  drawImageNotice,
  drawTable,
  drawText,
  LEFT,
  measureText,
  reserveHeight,
  TEXT_STYLES,
} from "./pageLayout.js";
import { buildDueCell, buildStatusCell, describePinStatus } from "./pinStatusText.js";

const CROWDED_PLAN_PIN_COUNT = 120;
const MISSING_PLAN_TEXT = "Plan missing: its image could not be read from storage";
// The space under the heading, and the header row.
const KEY_HEADER_HEIGHT = 50;
const KEY_ROW_HEIGHT = 19;
const KEY_COLUMNS = [
  { header: "No.", width: 42 },
  { header: "Asset", width: 110 },
  { header: "Description", width: CONTENT_WIDTH - 358 },
  { header: "Status", width: 108 },
  { header: "Next due", width: 98 },
];

export const getRecordAnchor = (record) => `record-${record.number}`;

function drawMarker(document, { number, row }, { planBox, radius, reportDate }) {
  const { tone } = describePinStatus(row, reportDate);
  const x = planBox.x + row.x * planBox.width;
  const y = planBox.y + row.y * planBox.height;
  const style = { font: "bold", size: radius * 1.1, color: COLORS.card };
  const textWidth = applyTextStyle(document, style).widthOfString(String(number));
  const halfWidth = Math.max(radius, textWidth / 2 + radius / 3);
  document.roundedRect(x - halfWidth, y - radius, 2 * halfWidth, 2 * radius, radius);
  document.lineWidth(radius / 8).fillAndStroke(COLORS[tone], COLORS.card);
  applyTextStyle(document, style).text(String(number), x - textWidth / 2, y - style.size * 0.61, {
    lineBreak: false,
  });
}

function drawFrame(document, { x, y, width, height }) {
  document.rect(x, y, width, height).lineWidth(0.5).stroke(COLORS.navyText);
}

function drawPlanImage(document, image, { x, y, width, height }) {
  if (image) document.image(image, x, y, { width, height });
}

/** A page with the whole plan and its numbered pins, and then their key if it needs one. */
export function drawPlan(document, { drawing, image, records, reportDate, withKey }) {
  const title = `${records[0].row.floor_name}: ${drawing.name}`;
  const layout = drawing.width_px > drawing.height_px ? "landscape" : "portrait";
  document.addPage({ ...document.options, layout }).outline.addItem(`Plan, ${title}`);
  const width = document.page.width - 2 * LEFT;
  drawText(document, title, TEXT_STYLES.heading, { width });
  const subtitle = `${formatPinLocation(records[0].row)} · Revision ${drawing.revision_number}`;
  drawText(document, subtitle, TEXT_STYLES.label, { width });

  const y = document.y + 10;
  const scale = Math.min(width / drawing.width_px, (document.page.maxY() - y) / drawing.height_px);
  const size = { width: drawing.width_px * scale, height: drawing.height_px * scale };
  const box = { x: LEFT + (width - size.width) / 2, y, ...size };
  if (!image) drawImageNotice(document, MISSING_PLAN_TEXT, box);
  drawPlanImage(document, image, box);
  drawFrame(document, box);
  const radius = records.length > CROWDED_PLAN_PIN_COUNT ? 4.5 : 7;
  for (const record of records) drawMarker(document, record, { planBox: box, radius, reportDate });
  if (!withKey) return;

  // The key shares the page only if it is upright and has room for all of it.
  document.y = box.y + box.height + 14;
  const heading = `Key to ${title}`;
  const headingHeight = measureText(document, heading, TEXT_STYLES.subheading, CONTENT_WIDTH);
  if (layout === "landscape") document.addPage();
  else reserveHeight(document, headingHeight + KEY_HEADER_HEIGHT + KEY_ROW_HEIGHT * records.length);
  drawText(document, heading, TEXT_STYLES.subheading, { paragraphGap: 6 });
  const keyRows = records.map((record) => [
    String(record.number),
    { text: record.row.asset_ref, style: TEXT_STYLES.strong, goTo: getRecordAnchor(record) },
    record.row.description,
    buildStatusCell(record.row, reportDate),
    buildDueCell(record.row, reportDate),
  ]);
  drawTable(document, KEY_COLUMNS, keyRows);
}

/** The part of the plan around a record's pin, in `box`. */
export function drawPlanCrop(document, { drawing, image, record, reportDate }, box) {
  if (!image) {
    drawImageNotice(document, MISSING_PLAN_TEXT, box);
    return;
  }
  const crop = getPlanCrop(drawing, record.row, box);
  const planBox = { ...crop, x: box.x + crop.x, y: box.y + crop.y };
  document.save().rect(box.x, box.y, box.width, box.height).clip();
  drawPlanImage(document, image, planBox);
  document.restore();
  drawFrame(document, box);
  drawMarker(document, record, { planBox, radius: 9, reportDate });
}
