import { formatCount, formatDate, summarizeGroups } from "@threadmark/domain";
import { chunk, groupBy, sumBy, uniq } from "es-toolkit";
import PDFDocument from "pdfkit";
import { toBlob } from "pdfkit/output";
import { readBlobBytes } from "../createZipWriter.js";
import { drawCover, drawSummary, getReportTitle } from "./drawFrontPages.js";
import { getPrintedImagePath } from "./drawMediaGrid.js";
import { drawPlan } from "./drawPlans.js";
import { drawRecord } from "./drawRecord.js";
import { drawRule, drawText, LEFT, MARGINS, TEXT_STYLES } from "./pageLayout.js";

export const VOLUME_LIMITS = { recordCount: 500, byteCount: 96 * 1024 ** 2 };
const IMAGE_BATCH_SIZE = 100;

const listMedia = (records) =>
  records.flatMap(({ histories }) => histories.flatMap((history) => history.media));

/** Consecutive runs of `records`, each within `VOLUME_LIMITS` unless one record alone exceeds them. */
function splitIntoVolumes(records, drawingsById) {
  const volumes = [{ records: [], drawingIds: new Set(), byteCount: 0 }];
  for (const record of records) {
    const { id: drawingId, size_bytes: planByteCount } = drawingsById[record.row.drawing_id];
    const photos = listMedia([record]).filter((media) => media.kind === "photo");
    const photoByteCount = sumBy(photos, (photo) => photo.size_bytes ?? 0);
    const getByteCountWith = ({ byteCount, drawingIds }) =>
      byteCount + photoByteCount + (drawingIds.has(drawingId) ? 0 : planByteCount);
    const recordCount = volumes.at(-1).records.length;
    const isFull =
      recordCount === VOLUME_LIMITS.recordCount ||
      getByteCountWith(volumes.at(-1)) > VOLUME_LIMITS.byteCount;
    if (isFull && recordCount > 0)
      volumes.push({ records: [], drawingIds: new Set(), byteCount: 0 });
    const volume = volumes.at(-1);
    volume.byteCount = getByteCountWith(volume);
    volume.drawingIds.add(drawingId);
    volume.records.push(record);
  }
  return volumes.map((volume) => volume.records);
}

/** The image in `blob`, or null for none and for bytes that are not a JPEG or PNG. */
async function openImage(document, blob) {
  const bytes = blob && (await readBlobBytes(blob));
  try {
    return bytes && document.openImage(bytes);
  } catch {
    return null;
  }
}

async function loadImages(document, paths, { loadFiles, reportFraction }) {
  const images = new Map();
  for (const batch of chunk(paths, IMAGE_BATCH_SIZE)) {
    const blobs = await loadFiles(batch);
    for (const [index, path] of batch.entries()) {
      images.set(path, await openImage(document, blobs[index]));
    }
    reportFraction(images.size / paths.length);
  }
  return images;
}

function drawFooters(document, report, volume, recordsByPageIndex) {
  const pageCount = document.bufferedPageRange().count;
  const volumeText = volume.count > 1 ? `Volume ${volume.number} · ` : "";
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex += 1) {
    const page = document.switchToPage(pageIndex);
    const record = recordsByPageIndex[pageIndex];
    const subject = record ? `${record.number}. ${record.row.asset_ref}` : report.scopeName;
    const width = page.width - 2 * LEFT;
    // A fixed height stops text under the bottom margin from starting another page.
    const box = { y: page.height - 36, height: 12, ellipsis: true };
    const text = `${subject} · ${report.companyName} · ${formatDate(report.reportDate)}`;
    drawRule(document, box.y - 6, width);
    drawText(document, text, TEXT_STYLES.caption, { ...box, width: width - 130 });
    drawText(document, `${volumeText}Page ${pageIndex + 1} of ${pageCount}`, TEXT_STYLES.caption, {
      ...box,
      width,
      align: "right",
    });
  }
}

function createDocument(report, fonts) {
  const document = new PDFDocument({
    size: "A4",
    margins: MARGINS,
    font: null,
    autoFirstPage: false,
    bufferPages: true,
    displayTitle: true,
    lang: "en-GB",
    info: {
      Title: `${getReportTitle(report)}: ${report.scopeName}`,
      Author: report.companyName,
      Creator: "Threadmark",
    },
  });
  return document.registerFont("regular", fonts.regular).registerFont("bold", fonts.bold);
}

async function writeVolume(report, volume, { fonts, loadFiles, reportFraction }) {
  const { records } = volume;
  const document = createDocument(report, fonts);
  const output = toBlob(document);
  const plans = Object.entries(groupBy(records, (record) => record.row.drawing_id)).map(
    ([id, planRecords]) => ({ drawing: report.catalog.byId.drawings[id], records: planRecords }),
  );
  const imagePaths = [
    ...plans.map(({ drawing }) => drawing.file_path),
    ...listMedia(records).map(getPrintedImagePath),
  ];
  const images = await loadImages(document, uniq(imagePaths.filter(Boolean)), {
    loadFiles,
    reportFraction: (fraction) => reportFraction(0.8 * fraction),
  });

  drawCover(document, report, volume);
  if (!report.isPinRecord) drawSummary(document, report);
  for (const plan of plans) {
    const image = images.get(plan.drawing.file_path);
    drawPlan(document, {
      ...plan,
      image,
      reportDate: report.reportDate,
      withKey: !report.isPinRecord,
    });
  }
  const recordsByPageIndex = [];
  for (const record of records) {
    const firstPageIndex = document.bufferedPageRange().count;
    drawRecord(document, record, { report, images });
    recordsByPageIndex.length = document.bufferedPageRange().count;
    recordsByPageIndex.fill(record, firstPageIndex);
  }
  drawFooters(document, report, volume, recordsByPageIndex);
  document.end();
  return {
    blob: await output,
    missingCount: imagePaths.filter((path) => !images.get(path)).length,
  };
}

/**
 * Yields the report's volumes as `{ name, blob, missingCount, isOnlyVolume }`. Only one volume's
 * images are in memory at a time. `io` is `{ fonts, loadFiles(paths), reportProgress(fraction, text) }`.
 */
export async function* writePdfVolumes(baseReport, baseName, io) {
  const { records, reportDate, catalog } = baseReport;
  const rows = records.map((record) => record.row);
  const groups = {
    building: summarizeGroups(rows, "building", reportDate),
    discipline: summarizeGroups(rows, "discipline", reportDate),
  };
  const report = { ...baseReport, groups };
  const recordLists = splitIntoVolumes(records, catalog.byId.drawings);
  const count = recordLists.length;
  for (const [index, volumeRecords] of recordLists.entries()) {
    const volumeText = count > 1 ? ` volume ${index + 1} of ${count}` : "";
    const progressText = `Writing${volumeText || ` ${formatCount(records.length, "record")}`}`;
    const reportFraction = (fraction) =>
      io.reportProgress((index + fraction) / count, progressText);
    const volume = { number: index + 1, count, records: volumeRecords };
    reportFraction(0);
    const result = await writeVolume(report, volume, { ...io, reportFraction });
    yield { ...result, name: `${baseName}${volumeText}.pdf`, isOnlyVolume: count === 1 };
  }
}
