import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import Papa from "papaparse";
import writeXlsxFile from "write-excel-file/universal";
import { parseRateFile } from "./parseRateFile.js";

const HEADER = ["Code", "Description", "Unit", "Rate"];
const ROWS = [
  ["001", "Batt and mastic, up to 0.25 m²", "each", "45.50"],
  ["010", "Doorset – flat entrance; FD30S", "each", "1245.00"],
];
const RATES = ROWS.map(([code, description, unit, unit_price]) => ({
  code,
  description,
  unit,
  unit_price,
}));
const CLEAN_RESULT = { rates: RATES, row_errors: [] };

const buildCsv = (rows, options) => Buffer.from(Papa.unparse(rows, options));
const parseRows = (rows, options) => parseRateFile(buildCsv(rows), options);

async function buildWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  const blob = await writeXlsxFile(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

function editWorkbookPart(bytes, path, editText) {
  const parts = unzipSync(bytes);
  return zipSync({ ...parts, [path]: strToU8(editText(strFromU8(parts[path]))) });
}

function summarizeResult({ rates, row_errors }) {
  return [...rates.map((rate) => rate.unit_price), ...row_errors.map((error) => error.error_code)];
}

async function parsePrices(...prices) {
  const rows = prices.map((price, index) => [`A${index}`, "Work", "each", price]);
  return summarizeResult(await parseRows([HEADER, ...rows]));
}

describe("text files", () => {
  test.each([",", ";", "\t", "|"])("reads the delimiter %j under a title", async (delimiter) => {
    const text = `Rates, north, 2027\n\n${Papa.unparse([HEADER, ...ROWS], { delimiter })}`;
    expect(await parseRateFile(Buffer.from(text))).toEqual(CLEAN_RESULT);
  });

  test.each(["utf-8", "windows-1252", "utf-16le", "utf-16be"])("reads %s", async (encoding) => {
    const bytes = iconv.encode(Papa.unparse([HEADER, ...ROWS]), encoding, { addBOM: true });
    expect(await parseRateFile(bytes)).toEqual(CLEAN_RESULT);
  });

  test("skips blank rows, headings, a repeated header and a total", async () => {
    const rows = [
      HEADER,
      ["Walls"],
      ROWS[0],
      [],
      HEADER,
      ["2", "Doors", "", ""],
      ROWS[1],
      ["", "Total", "", "1290.50"],
    ];
    expect(await parseRows(rows)).toEqual(CLEAN_RESULT);
  });

  test("numbers a refused row as a spreadsheet does", async () => {
    const rows = [["Title"], [], HEADER, ["A", "Two\nlines", "m", "1"], ["B", "Work", "m", "POA"]];
    expect((await parseRows(rows)).row_errors).toEqual([
      { row_number: 5, error_code: "rate_price_not_a_number" },
    ]);
  });

  test("refuses a row whose unquoted comma shifts its price", async () => {
    const result = await parseRateFile(Buffer.from(`${HEADER}\nA,Doorset,each,1,245.00`));
    expect(summarizeResult(result)).toEqual(["rate_row_too_wide"]);
  });

  test("refuses a file whose open quote would hide later rows", async () => {
    const bytes = Buffer.from(`${HEADER}\nA,"Collar,each,1\nB,Batt,each,2`);
    await expect(parseRateFile(bytes)).rejects.toMatchObject({ details: { row_number: 2 } });
  });

  test("returns any schedule that was written as CSV", async () => {
    const textArbitrary = fc.stringMatching(/^[A-Z][\w,;"'£²é|-]{0,20}$/);
    const rateArbitrary = fc.record({
      code: fc.stringMatching(/^0\d{1,5}$/),
      description: textArbitrary,
      unit: textArbitrary,
      unit_price: fc.nat(99_999_999).map((pence) => (pence / 100).toFixed(2)),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(rateArbitrary, { selector: (rate) => rate.code }),
        fc.constantFrom(",", ";", "\t"),
        fc.constantFrom(".", ","),
        async (rates, delimiter, separator) => {
          const rows = rates.map(({ code, description, unit, unit_price }) => [
            code,
            description,
            unit,
            unit_price.replace(".", separator),
          ]);
          const result = await parseRateFile(buildCsv([HEADER, ...rows], { delimiter }));
          expect(result).toEqual({ rates, row_errors: [] });
        },
      ),
      { seed: 5 },
    );
  });
});

describe("columns", () => {
  test.each([
    [["ITEM CODE", "item description", "UOM", "Rate (£)"]],
    [["SOR Ref.", "Item", "Unit of measure", "Unit price ex VAT"]],
    [["Item", "Details", "Per", "Cost"]],
    [["Sl.No.", "Particulars", "Units", "unit_price"]],
    [["Item No", "Description of work", "Unit", "£"]],
  ])("recognises the header %j", async (header) => {
    expect(await parseRows([header, ...ROWS])).toEqual(CLEAN_RESULT);
  });

  test("finds columns in any order", async () => {
    const rows = [HEADER, ...ROWS].map((row) => [...row].reverse());
    expect(await parseRows(rows)).toEqual(CLEAN_RESULT);
  });

  test.each(["Amount", "Rate inc VAT"])("does not take %p for the price", async (title) => {
    const rows = [[title, ...HEADER], ...ROWS.map((row) => ["9", ...row])];
    expect(await parseRows(rows)).toEqual(CLEAN_RESULT);
  });

  test.each([
    ["there is no header", ROWS],
    ["two columns could be the price", [["Code", "Description", "Rate 2026", "Rate 2027"]]],
  ])("asks for the columns when %s", async (_, rows) => {
    await expect(parseRows(rows)).rejects.toMatchObject({ code: "rate_columns_required" });
  });

  test("reads chosen columns from the first row", async () => {
    const columnIndexes = { code: 0, description: 1, unit: 2, unit_price: 3 };
    expect(await parseRows(ROWS, { columnIndexes })).toEqual(CLEAN_RESULT);
  });
});

describe("prices", () => {
  test.each([
    ["£1,245.00", "1245.00"],
    ["1.245,00", "1245.00"],
    ["1 245,5 £", "1245.50"],
    ["£1,245", "1245.00"],
    [" 38 ", "38.00"],
    ["0", "0.00"],
    ["2.00501", "2.01"],
    ["", "rate_price_missing"],
    ["POA", "rate_price_not_a_number"],
    ["€5", "rate_price_not_a_number"],
    ["15%", "rate_price_is_percentage"],
    ["1,245", "1245.00"],
    ["1.245", "rate_price_ambiguous"],
    ["(5.00)", "rate_price_out_of_range"],
    ["0.004", "rate_price_out_of_range"],
  ])("%p gives %s", async (text, expected) => {
    expect(await parsePrices(text)).toEqual([expected]);
  });

  test("1,245 is ambiguous in a file with semicolons", async () => {
    const bytes = buildCsv([HEADER, ["A", "Work", "m", "1,245"]], { delimiter: ";" });
    expect(summarizeResult(await parseRateFile(bytes))).toEqual(["rate_price_ambiguous"]);
  });

  test("the column's other prices settle a thousands separator", async () => {
    expect(await parsePrices("1.245", "45,50")).toEqual(["1245.00", "45.50"]);
  });
});

describe("duplicate codes", () => {
  test("rows that differ are all refused", async () => {
    const result = await parseRows([HEADER, ["a1", "Work", "m", "1"], ["A1", "Work", "m", "2"]]);
    expect(summarizeResult(result)).toEqual(["rate_code_conflict", "rate_code_conflict"]);
  });

  test("an identical row is reported once", async () => {
    const result = await parseRows([HEADER, ROWS[0], ROWS[0]]);
    expect(summarizeResult(result)).toEqual(["45.50", "rate_code_repeated"]);
  });
});

describe("workbooks", () => {
  const parseWorkbookRow = async (row) =>
    parseRateFile(await buildWorkbook({ Rates: [HEADER, row] }));

  test("chooses the sheet that has prices", async () => {
    const bytes = await buildWorkbook({ Cover: [["Our rates"]], Rates: [HEADER, ...ROWS] });
    expect(await parseRateFile(bytes)).toEqual(CLEAN_RESULT);
  });

  test("prefers a visible sheet to a hidden one", async () => {
    const bytes = editWorkbookPart(
      await buildWorkbook({ Old: [HEADER, ["1", "Old", "m", 1]], New: [HEADER, ...ROWS] }),
      "xl/workbook.xml",
      (xml) => xml.replace('name="Old"', 'name="Old" state="hidden"'),
    );
    expect(await parseRateFile(bytes)).toEqual(CLEAN_RESULT);
  });

  test.each([
    ["000", 1, "001"],
    ["0.00", 1.1, "1.10"],
  ])("keeps the zeros that format %s gives a code", async (format, value, expected) => {
    const { rates } = await parseWorkbookRow([{ value, format }, "Work", "m", 5]);
    expect(rates[0].code).toBe(expected);
  });

  test.each([
    ["a stored number", ["A", "Work", "m", 1.245], "1.25"],
    [
      "a percentage",
      ["A", "Uplift", "m", { value: 0.15, format: "0%" }],
      "rate_price_is_percentage",
    ],
    [
      "a code that became a date",
      [{ value: new Date("2027-02-01"), format: "d-mmm-yy" }, "Work", "m", 5],
      "rate_code_is_date",
    ],
  ])("reads %s", async (_, row, expected) => {
    expect(summarizeResult(await parseWorkbookRow(row))).toEqual([expected]);
  });
});

describe("refused files", () => {
  const SHEET_PATH = "xl/worksheets/sheet1.xml";
  const buildCleanWorkbook = () => buildWorkbook({ Rates: [HEADER, ...ROWS] });
  const buildLongRows = (length) => Array.from({ length }, (_, index) => [index, "Work", "m", 1]);

  test.each([
    ["an empty file", "rate_file_empty", () => Buffer.alloc(0)],
    ["a PDF", "rate_file_unsupported", () => Buffer.from("%PDF-1.7\n")],
    ["a row wider than a spreadsheet", "rate_file_unsupported", () => Buffer.alloc(20_000, ",")],
    ["a file over 10 MB", "rate_file_too_large", () => Buffer.alloc(10 * 1024 * 1024 + 1, "a")],
    ["20,001 rates", "rate_count_exceeded", () => buildCsv([HEADER, ...buildLongRows(20_001)])],
    [
      "a truncated workbook",
      "rate_file_unreadable",
      async () => (await buildCleanWorkbook()).subarray(0, -200),
    ],
    [
      "a workbook that inflates past the limit",
      "rate_workbook_too_large",
      async () =>
        editWorkbookPart(await buildCleanWorkbook(), SHEET_PATH, (xml) => xml.padEnd(65 * 2 ** 20)),
    ],
    [
      "a workbook with a value in its last cell",
      "rate_workbook_too_large",
      async () =>
        editWorkbookPart(await buildCleanWorkbook(), SHEET_PATH, (xml) =>
          xml.replace("</sheetData>", '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&'),
        ),
    ],
  ])("%s gives %s", async (_, code, buildBytes) => {
    await expect(parseRateFile(await buildBytes())).rejects.toMatchObject({ code });
  });
});
