import {
  formatDateTime,
  formatMoney,
  listAnswerLines,
  listHistoryNotes,
  listPinDetails,
  SIGNATURE_BOX,
} from "@threadmark/domain";
import { describeOutcome } from "../../components/describeOutcome.js";
import { COLORS } from "../../styles/colors.js";
import { drawMediaGrid } from "./drawMediaGrid.js";
import { drawPlanCrop, getRecordAnchor } from "./drawPlans.js";
import { drawChanges, drawMessages } from "./drawRecordLogs.js";
import {
  CONTENT_WIDTH,
  drawBadge,
  drawLabelledRow,
  drawRow,
  drawRule,
  drawText,
  drawWithRunningHead,
  LEFT,
  reserveHeight,
  TEXT_STYLES,
} from "./pageLayout.js";
import { describePinStatus } from "./pinStatusText.js";

const CROP_SIZE = { width: 210, height: 124 };
const QUESTION_WIDTH = 230;
const SIGNATURE_SCALE = 0.22;
const TITLE_WIDTH = CONTENT_WIDTH - 125;

function drawRecordHead(document, record, { report, images }) {
  const { row } = record;
  const { catalog, reportDate } = report;
  const drawing = catalog.byId.drawings[row.drawing_id];
  const titleTop = document.y;
  drawBadge(document, describePinStatus(row, reportDate), titleTop);
  drawText(document, `${record.number}. ${row.asset_ref}`, TEXT_STYLES.heading, {
    y: titleTop,
    width: TITLE_WIDTH,
  });
  if (row.description) drawText(document, row.description, TEXT_STYLES.label);

  const top = document.y + 10;
  const cropBox = { x: LEFT + CONTENT_WIDTH - CROP_SIZE.width, y: top, ...CROP_SIZE };
  const image = images.get(drawing.file_path);
  drawPlanCrop(document, { drawing, image, record, reportDate }, cropBox);
  document.y = top;
  const layout = { labelWidth: 72, width: CONTENT_WIDTH - CROP_SIZE.width - 14 };
  for (const { label, text, is_finding } of listPinDetails(record, reportDate)) {
    const style = is_finding ? TEXT_STYLES.finding : TEXT_STYLES.body;
    drawLabelledRow(document, label, text, { ...layout, style });
  }
  document.y = Math.max(document.y, top + CROP_SIZE.height);
}

function drawSignature(document, { label, strokes }) {
  const height = SIGNATURE_BOX.height * SIGNATURE_SCALE + 8;
  reserveHeight(document, height);
  const top = document.y;
  drawText(document, label, TEXT_STYLES.label, { y: top + 4, width: QUESTION_WIDTH - 10 });
  document
    .save()
    .translate(LEFT + QUESTION_WIDTH, top + 4)
    .scale(SIGNATURE_SCALE);
  document.path(strokes.join("")).lineWidth(5).lineCap("round").lineJoin("round");
  document.stroke(COLORS.text).restore();
  document.y = Math.max(document.y, top + height);
  drawRule(document, document.y);
}

function drawAnswerLine(document, line) {
  if (line.strokes.length > 0) {
    drawSignature(document, line);
  } else if (line.is_section) {
    reserveHeight(document, 48);
    drawRow(document, [{ text: line.label, style: TEXT_STYLES.strong, width: CONTENT_WIDTH }]);
  } else {
    const answerStyle = line.is_finding ? TEXT_STYLES.finding : TEXT_STYLES.body;
    drawLabelledRow(document, line.label, line.text || "Not answered", {
      labelWidth: QUESTION_WIDTH,
      style: line.text ? answerStyle : TEXT_STYLES.label,
    });
  }
}

function drawPrice(document, price) {
  const layout = { labelWidth: QUESTION_WIDTH };
  if (price.validation_error || !price.priced_lines) {
    drawLabelledRow(document, "Price", "Its rate lines could not be priced", layout);
    return;
  }
  for (const { code, description, quantity, unit, unit_price } of price.priced_lines) {
    const text = `${quantity} ${unit} × ${formatMoney(unit_price)}`;
    drawLabelledRow(document, `${code} ${description}`, text, layout);
  }
  const total = formatMoney(price.price_total);
  drawLabelledRow(document, "Price before VAT", total, { ...layout, style: TEXT_STYLES.strong });
}

function drawHistory(document, history, record, context) {
  const { catalog, timeZone } = context.report;
  const template = catalog.byId.templates[history.template_id];
  const formatTime = (instant) => formatDateTime(instant, timeZone);
  document.y += 18;
  reserveHeight(document, 110);
  const top = document.y;
  drawBadge(document, describeOutcome(history, record.histories), top);
  const title = `${formatTime(history.effective_at)} · ${history.created_by_name}`;
  drawText(document, title, TEXT_STYLES.subheading, { y: top, width: TITLE_WIDTH });
  const provenance = [
    `${history.template_name}, version ${history.template_version}`,
    `Submitted ${formatTime(history.created_at)}`,
    `Received ${formatTime(history.received_at)}`,
  ];
  drawText(document, provenance.join(" · "), TEXT_STYLES.caption, { width: TITLE_WIDTH });
  document.y += 5;
  for (const note of listHistoryNotes(history, record.histories, template)) {
    drawText(document, note, TEXT_STYLES.note, { paragraphGap: 3 });
  }
  drawRule(document, document.y);
  drawWithRunningHead(document, `${title}, continued`, () => {
    for (const line of listAnswerLines(history, template)) drawAnswerLine(document, line);
    if (history.price) drawPrice(document, history.price);
    drawMediaGrid(document, history.media, { template, timeZone, images: context.images });
  });
}

/** A pin's record, from the top of a new page. `context` is `{ report, images }`. */
export function drawRecord(document, record, context) {
  const { row, histories, number, messages = [], events = [] } = record;
  document.addPage().outline.addItem(`${number}. ${row.asset_ref}`);
  document.addNamedDestination(getRecordAnchor(record));
  drawRecordHead(document, record, context);
  for (const history of histories) drawHistory(document, history, record, context);
  if (histories.length === 0) {
    drawText(document, "No history has been recorded.", TEXT_STYLES.label, { y: document.y + 18 });
  }
  drawMessages(document, messages, context.report);
  drawChanges(document, events, context.report);
  const chainText = row.chain_hash
    ? `Chain hash after entry ${row.chain_length}: ${row.chain_hash}`
    : "Chain hash: not yet issued";
  document.y += 10;
  reserveHeight(document, 12);
  drawText(document, chainText, TEXT_STYLES.caption);
}
