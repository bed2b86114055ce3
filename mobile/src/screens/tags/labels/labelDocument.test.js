import { LABEL_SHEETS, placeLabelsOnPages } from "@threadmark/domain";
import { range } from "es-toolkit";
import { decodePrintedLabel } from "../../../../../tests/support/decodePrintedLabel.js";
import { buildLabelDocument } from "./labelDocument.js";
import { layOutLabel } from "./layOutLabel.js";

const buildLabel = (overrides) => ({
  code: "7K4M2Q9XR",
  asset_ref: "FD-401",
  company_name: "Northgate Fire Services",
  ...overrides,
});

// The corners are from Avery's templates, in millimetres.
describe.each([
  ["L7160", { x: 139.3, y: 243.7 }],
  ["L7163", { x: 106.3, y: 243.7 }],
  ["L7165", { x: 106.3, y: 216.2 }],
])("a sheet of %s", (sheetName, lastCorner) => {
  const sheet = LABEL_SHEETS[sheetName];

  test("has a QR code that decodes within its last label", async () => {
    const labelCount = sheet.columnCount * sheet.rowCount;
    const labels = range(labelCount).map((index) => buildLabel({ code: `TAG-${index + 1}` }));
    const html = await buildLabelDocument(labels, sheet, 0);
    expect(await decodePrintedLabel(html, { ...sheet, ...lastCorner })).toBe(`TAG-${labelCount}`);
  });

  test("keeps the longest texts inside a label", () => {
    const label = {
      code: "W".repeat(500),
      asset_ref: "W".repeat(60),
      company_name: "Wolverhampton ".repeat(9),
    };
    const { lines } = layOutLabel(label, sheet);
    expect(lines[0].y - lines[0].fontSize).toBeGreaterThan(0);
    expect(lines.at(-1).y).toBeLessThan(sheet.height);
  });
});

test("a part-used sheet is filled from its first free label", () => {
  const pages = placeLabelsOnPages(["a", "b"], LABEL_SHEETS.L7160, 20);
  expect(pages.map(([{ label, x, y }]) => [label, Math.round(x), Math.round(y)])).toEqual([
    ["a", 139, 244],
    ["b", 7, 15],
  ]);
});

test("a long reference wraps at its hyphens", () => {
  const asset_ref = "RIV-ALDER-L04-CORRIDOR-FD-486";
  const { lines } = layOutLabel(buildLabel({ asset_ref }), LABEL_SHEETS.L7160);
  expect(lines.slice(0, 3).map(({ text }) => text)).toEqual([
    "RIV-ALDER-L04-",
    "CORRIDOR-FD-",
    "486",
  ]);
});

test("a company's name stays text", async () => {
  const html = await buildLabelDocument(
    [buildLabel({ company_name: "A & <b>B" })],
    LABEL_SHEETS.L7160,
    0,
  );
  expect(html).toContain(">A &amp; &lt;b&gt;B</text>");
});
