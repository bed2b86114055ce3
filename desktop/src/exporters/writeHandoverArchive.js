import {
  calculateFileHash,
  formatCount,
  getCalendarDate,
  getFileExtension,
} from "@threadmark/domain";
import { chunk, keyBy } from "es-toolkit";
import { buildComplianceSheets } from "./complianceTables.js";
import { createZipWriter, readBlobBytes } from "./createZipWriter.js";
import { cleanFileName, createNameAllocator } from "./fileNames.js";
import { writePdfVolumes } from "./pdf/writePdfVolumes.js";
import { writeXlsx } from "./writeXlsx.js";

const MANIFEST_FORMAT = "threadmark-handover/1";
const DOWNLOAD_BATCH_SIZE = 24;

/** Each stored file of `record` as `{ storage_path, path }`, where `path` is for people to browse. */
function listStoredFiles(record, timeZone) {
  const allocateName = createNameAllocator();
  const floorsById = keyBy(record.floors, (floor) => floor.id);
  const pinsById = keyBy(record.pins, (pin) => pin.id);
  const nameFile = (storagePath, ...segments) => ({
    storage_path: storagePath,
    path: `${allocateName(segments.map(cleanFileName).join("/"))}.${getFileExtension(storagePath)}`,
  });

  const plans = record.drawings.flatMap((drawing) =>
    [drawing, ...drawing.earlier_revisions].flatMap((revision) => {
      const directories = ["Plans", floorsById[drawing.floor_id].name, drawing.name];
      const name = `Revision ${revision.revision_number}`;
      return [
        nameFile(revision.file_path, ...directories, name),
        nameFile(revision.original_path, ...directories, `${name} as uploaded`),
      ];
    }),
  );
  const mediaFiles = record.media.map((media) => {
    const directories = [
      "Media",
      floorsById[media.floor_id].name,
      pinsById[media.pin_id].asset_ref,
    ];
    const date = getCalendarDate(media.captured_at ?? media.created_at, timeZone);
    return nameFile(media.storage_path, ...directories, `${date} ${media.kind}`);
  });
  const documents = record.documents.flatMap((document) =>
    [document, ...document.earlier_versions].map(({ file_path, version }) =>
      nameFile(file_path, "Documents", document.title, `Version ${version}`),
    ),
  );
  return [...plans, ...mediaFiles, ...documents];
}

/** `io` is as for `writePdfVolumes`. Resolves with `{ files, missingCount }`. */
export async function writeHandoverArchive({ report, record }, baseName, io) {
  const zip = createZipWriter();
  const files = [];
  const missingFiles = [];

  async function addFile(file, blob) {
    const bytes = await readBlobBytes(blob);
    zip.addEntry(file.path, bytes);
    files.push({ ...file, size_bytes: bytes.length, sha256: calculateFileHash(bytes) });
  }

  const volumes = writePdfVolumes(report, "Compliance report", {
    ...io,
    reportProgress: (fraction, text) => io.reportProgress(fraction / 2, text),
  });
  for await (const { name, blob } of volumes) await addFile({ path: name }, blob);
  await addFile({ path: "Compliance report.xlsx" }, await writeXlsx(buildComplianceSheets(report)));
  await addFile({ path: "record.json" }, new Blob([JSON.stringify(record, null, 1)]));

  const storedFiles = listStoredFiles(record, report.timeZone);
  for (const [batchIndex, batch] of chunk(storedFiles, DOWNLOAD_BATCH_SIZE).entries()) {
    io.reportProgress(
      0.5 + (batchIndex * DOWNLOAD_BATCH_SIZE) / storedFiles.length / 2,
      `Adding ${formatCount(storedFiles.length, "original file")}`,
    );
    const blobs = await io.loadFiles(batch.map((file) => file.storage_path));
    for (const [index, file] of batch.entries()) {
      if (blobs[index]) await addFile(file, blobs[index]);
      else missingFiles.push(file);
    }
  }

  const manifest = {
    format: MANIFEST_FORMAT,
    company: report.companyName,
    site: record.site.name,
    building: record.building.name,
    created_at: report.createdAt,
    created_by_name: report.authorName,
    time_zone: report.timeZone,
    files,
    missing_files: missingFiles,
  };
  zip.addEntry("manifest.json", new TextEncoder().encode(JSON.stringify(manifest, null, 2)));
  return { files: zip.finishArchives(baseName), missingCount: missingFiles.length };
}
