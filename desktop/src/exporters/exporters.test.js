import { renderPhoto } from "@threadmark/dev/seed/photos/renderPhoto.js";
import { range, sumBy } from "es-toolkit";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import readExcelFile from "read-excel-file/node";
import { buildReportData, readReportFonts } from "../../../tests/support/buildReportData.js";
import { readPdfPages, readPdfText } from "../../../tests/support/readPdfPages.js";
import { buildComplianceCsvTable, buildComplianceSheets } from "./complianceTables.js";
import { createZipWriter, readBlobBytes } from "./createZipWriter.js";
import { cleanFileName } from "./fileNames.js";
import { VOLUME_LIMITS } from "./pdf/writePdfVolumes.js";
import { writeCompliancePdf } from "./writeCompliancePdf.js";
import { writeCsv } from "./writeCsv.js";
import { writeXlsx } from "./writeXlsx.js";

// PDFKit's dependencies read `import.meta`, which Jest cannot load, so Node loads the real package.
jest.mock("pdfkit", () =>
  process.getBuiltinModule("node:module").createRequire(`${process.cwd()}/`)("pdfkit"),
);

async function writeCsvBytes(options) {
  return Buffer.from(
    await writeCsv(buildComplianceCsvTable(buildReportData(options))).arrayBuffer(),
  );
}

async function writeXlsxBytes(options) {
  const blob = await writeXlsx(buildComplianceSheets(buildReportData(options)));
  return Buffer.from(await blob.arrayBuffer());
}

/** Plans are absent, so that every image on a page is a photo. */
async function writePdf({ reportFields, ...options }, photoBytes) {
  const report = { ...buildReportData(options), ...reportFields };
  const photo = new Blob([photoBytes ?? (await renderPhoto()).thumbnailBytes]);
  const { files } = await writeCompliancePdf(report, "Report", {
    fonts: readReportFonts(),
    loadFiles: async (paths) => paths.map((path) => (path.includes("/media/") ? photo : null)),
    reportProgress() {},
  });
  return { name: files[0].name, bytes: await readBlobBytes(files[0].blob) };
}

describe("CSV", () => {
  const readFirstRow = async (answers) =>
    Papa.parse(String(await writeCsvBytes({ answers })), { header: true }).data[0];

  test("it starts with a byte order mark, so that Excel reads it as UTF-8", async () => {
    expect([...(await writeCsvBytes()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test.each(["=1+1", "+44 20", "-2+3", "@SUM(A1)", '=A1\n"second", line'])(
    "the answer %j stays text",
    async (notes) => {
      expect((await readFirstRow({ notes }))["Routine door check: Notes"]).toBe(`'${notes}`);
    },
  );

  test("a negative reading stays a number", async () => {
    expect((await readFirstRow({ gap: "-1.5" }))["Routine door check: Head gap (mm)"]).toBe("-1.5");
  });
});

describe("XLSX", () => {
  async function readHistoryRow(options) {
    const [, { data }] = await readExcelFile(await writeXlsxBytes(options));
    return Object.fromEntries(data[0].map((header, index) => [header, data[1][index]]));
  }

  test("numbers and dates are typed, and a formula stays text", async () => {
    expect(await readHistoryRow({ answers: { gap: "3.5", notes: "=1+1" } })).toMatchObject({
      "Head gap (mm)": 3.5,
      "Fitted on": new Date("2019-03-08"),
      Notes: "=1+1",
    });
  });

  test("a time is the company's wall-clock time", async () => {
    const { Inspected } = await readHistoryRow();
    expect(Inspected.getTime()).toBeCloseTo(Date.parse("2027-06-08T10:24Z"), -2);
  });

  test("an answer that is not of its field's type is kept as text", async () => {
    expect((await readHistoryRow({ answers: { gap: "wide" } }))["Head gap (mm)"]).toBe("wide mm");
  });

  test("the header row is frozen", async () => {
    const sheetXml = strFromU8(unzipSync(await writeXlsxBytes())["xl/worksheets/sheet1.xml"]);
    expect(sheetXml).toMatch(/<pane [^>]*ySplit="1"[^>]*state="frozen"/);
  });

  test.each([
    ["Doors [FD30/FD60]: annual survey of both leaves", "Doors  FD30 FD60   annual"],
    ["pins", "pins (2)"],
    ["History", "History (2)"],
  ])("the template %j has the sheet %j", async (templateName, expectedName) => {
    const [, { sheet }] = await readExcelFile(await writeXlsxBytes({ templateName }));
    expect(sheet).toBe(expectedName);
  });
});

describe("PDF", () => {
  test("all 20 photos of a history are printed", async () => {
    const pages = await readPdfPages((await writePdf({ photoCount: 20 })).bytes);
    expect(sumBy(pages, (page) => page.imageCount)).toBe(20);
  });

  test("an answer longer than a page is printed whole", async () => {
    const words = range(150).map((index) => `w${index}`);
    const text = await readPdfText(
      (await writePdf({ answers: { notes: words.join("\n") } })).bytes,
    );
    expect(text.match(/\bw\d+\b/g)).toEqual(words);
  });

  test("a page that continues a history names it", async () => {
    const pages = await readPdfPages((await writePdf({ photoCount: 20 })).bytes);
    expect(pages.at(-1).text).toMatch(/\d{4}, \d\d:\d\d · .+, continued/);
  });

  test("every page after the cover is numbered", async () => {
    const [, ...pages] = await readPdfPages((await writePdf({ pinCount: 3, photoCount: 9 })).bytes);
    expect(pages.map((page) => page.text.match(/Page \d+ of \d+/)[0])).toEqual(
      pages.map((_, index) => `Page ${index + 2} of ${pages.length + 1}`),
    );
  });

  test("a key's long heading is on the same page as its first row", async () => {
    const reportFields = buildReportData();
    const name =
      "General arrangement of the north wing, with its risers, lobbies, stair cores and roof access";
    Object.assign(reportFields.catalog.drawings[0], { name, width_px: 1200, height_px: 1350 });
    const pages = await readPdfPages((await writePdf({ reportFields })).bytes);
    expect(pages.find((page) => page.text.includes("Key to")).text).toContain("FD-1");
  });

  test("the record of a pass that is overdue does not say Compliant", async () => {
    const { bytes } = await writePdf({ reportFields: { reportDate: "2030-01-01" } });
    expect((await readPdfPages(bytes)).at(-1).text).toMatch(/^Passed, now overdue/);
  });

  test("a superseded history's badge says so", async () => {
    const { records, catalog } = buildReportData();
    const [original] = records[0].histories;
    records[0].histories.unshift({ ...original, id: "correction", supersedes_id: original.id });
    const { bytes } = await writePdf({ reportFields: { records, catalog } });
    expect((await readPdfText(bytes)).match(/Pass, superseded/g)).toHaveLength(1);
  });

  test("a photo whose bytes are not an image is stated as missing", async () => {
    const { bytes } = await writePdf({ photoCount: 1 }, "not a JPEG");
    expect(await readPdfText(bytes)).toContain("Photo missing: it could not be read from storage");
  });

  test("a photo with no capture time is given none", async () => {
    const { bytes } = await writePdf({
      photoCount: 1,
      media: { captured_at: null, source: "gallery" },
    });
    expect(await readPdfText(bytes)).toContain("Capture time not recorded, from the gallery");
  });

  test("a report past the size of a volume is a ZIP of volumes whose records number on", async () => {
    const media = { size_bytes: 0.4 * VOLUME_LIMITS.byteCount };
    const { name, bytes } = await writePdf({ pinCount: 3, photoCount: 1, media });
    const volumes = unzipSync(bytes);
    expect([name, ...Object.keys(volumes)]).toEqual([
      "Report.zip",
      "Report volume 1 of 2.pdf",
      "Report volume 2 of 2.pdf",
    ]);
    expect(await readPdfText(volumes["Report volume 2 of 2.pdf"])).toMatch(
      /records 3 to 3.*3\. FD-3/,
    );
  });
});

describe("ZIP", () => {
  test("entries past an archive's limit go into another archive", async () => {
    const zip = createZipWriter({ byteCount: 10, entryCount: 100 });
    for (const name of ["a", "b", "é"]) zip.addEntry(name, new Uint8Array(4));
    const archives = zip.finishArchives("Handover");
    const entries = await Promise.all(
      archives.map(async ({ name, blob }) => [
        name,
        Object.keys(unzipSync(await readBlobBytes(blob))),
      ]),
    );
    expect(entries).toEqual([
      ["Handover part 1 of 2.zip", ["a", "b"]],
      ["Handover part 2 of 2.zip", ["é"]],
    ]);
  });

  test.each([
    ["../FD/1", "-FD-1"],
    ["..", "Unnamed"],
    ["CON", "CON_"],
    ['Riser: "A"? ', "Riser- -A--"],
  ])("the name %j is stored as %j", (name, expectedName) => {
    expect(cleanFileName(name)).toBe(expectedName);
  });
});
