import boldFontUrl from "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?url";
import regularFontUrl from "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url";
import { AppError, serializeError } from "@threadmark/domain";
import { expose } from "comlink";
import { buildComplianceCsvTable, buildComplianceSheets } from "./complianceTables.js";
import { readBlobBytes } from "./createZipWriter.js";
import { downloadFiles } from "./downloadFiles.js";
import { writeCompliancePdf } from "./writeCompliancePdf.js";
import { writeCsv } from "./writeCsv.js";
import { writeHandoverArchive } from "./writeHandoverArchive.js";
import { writeXlsx } from "./writeXlsx.js";

async function writeTables({ format, tables }, baseName) {
  const blob = format === "csv" ? writeCsv(tables[0]) : await writeXlsx(tables);
  return { files: [{ name: `${baseName}.${format}`, blob }], missingCount: 0 };
}

async function createPdfIo(page) {
  const fontBlobs = await downloadFiles([regularFontUrl, boldFontUrl]);
  const [regular, bold] = await Promise.all(fontBlobs.map(readBlobBytes));
  return {
    fonts: { regular, bold },
    reportProgress: (fraction, text) => page.reportProgress(fraction, text),
    async loadFiles(paths) {
      const urls = await page.signPaths(paths).catch((error) => {
        throw new AppError("export_file_unreachable", `Signing failed: ${error.message}`);
      });
      return downloadFiles(urls);
    },
  };
}

const JOBS = {
  tables: writeTables,
  csv: (report, baseName) =>
    writeTables({ format: "csv", tables: [buildComplianceCsvTable(report)] }, baseName),
  xlsx: (report, baseName) =>
    writeTables({ format: "xlsx", tables: buildComplianceSheets(report) }, baseName),
  pdf: async (report, baseName, page) =>
    writeCompliancePdf(report, baseName, await createPdfIo(page)),
  handover: async (handover, baseName, page) =>
    writeHandoverArchive(handover, baseName, await createPdfIo(page)),
};

// Comlink drops the `code` of a thrown error, so a failure is returned as data.
expose((kind, data, baseName, page) =>
  JOBS[kind](data, baseName, page).catch((error) => ({ error: serializeError(error) })),
);
