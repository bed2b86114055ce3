import fc from "fast-check";
import Papa from "papaparse";
import { parseRateFile } from "../parseRateFile.js";

const buildHeading = (code, text) => [code, text, "", ""];
const buildRate = (code, text) => [code, text, "each", "10.00"];

async function parseDescriptions(...rows) {
  const text = Papa.unparse([["Code", "Description", "Unit", "Rate"], ...rows]);
  const { rates } = await parseRateFile(Buffer.from(text));
  return rates.map((rate) => rate.description);
}

test.each(["1.7.2", "1.7a", "1.7(a)", "1.7 (a)", "1.7/2"])(
  "%s takes the heading of 1.7",
  async (code) => {
    const rows = [buildHeading("1.7", "Seal a cable tray:"), buildRate(code, "Group A")];
    expect(await parseDescriptions(...rows)).toEqual(["Group A – Seal a cable tray"]);
  },
);

test("nested headings are added nearest first", async () => {
  const rows = [
    buildHeading("1.7", "Seal a tray"),
    buildHeading("1.7.1.", "In masonry"),
    buildRate("1.7.1.1", "One side"),
  ];
  expect(await parseDescriptions(...rows)).toEqual(["One side – In masonry – Seal a tray"]);
});

test.each([
  ["a code that only begins the same", buildHeading("1.1", "Seal a tray"), "1.10"],
  ["a chapter", buildHeading("1", "Doors"), "1.1"],
  ["a section with no code", buildHeading("", "Doors"), "010"],
])("a whole description is unchanged under %s", async (_, heading, code) => {
  expect(await parseDescriptions(heading, buildRate(code, "110 mm collar"))).toEqual([
    "110 mm collar",
  ]);
});

test.each(["over 600 mm", "Not exceeding 2 m²", "110 mm dia."])(
  "%p takes the nearest heading",
  async (text) => {
    const rows = [["Walls"], ["Seal a pipe"], buildRate("001", text), ["Doors"]];
    expect(await parseDescriptions(...rows)).toEqual([`${text} – Seal a pipe`]);
  },
);

test("a long heading is cut short, and its rate is kept", async () => {
  const rows = [buildHeading("1.7", "x".repeat(2000)), buildRate("1.7.1", "Group A")];
  expect(await parseDescriptions(...rows)).toEqual([`Group A – ${"x".repeat(1989)}…`]);
});

test("a file with no headings keeps every description", async () => {
  const codes = fc.uniqueArray(fc.stringMatching(/^[12](\.[12]){0,3}$/), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(codes, async (list) => {
      const rows = list.map((code) => buildRate(code, "over 600 mm"));
      expect(await parseDescriptions(...rows)).toEqual(list.map(() => "over 600 mm"));
    }),
    { seed: 5, numRuns: 25 },
  );
});
