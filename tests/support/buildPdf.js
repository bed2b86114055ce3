/**
 * A PDF with one page for each `{ width, height, rotate }`, in points. Before its rotation, a page's
 * top left quarter is red. PDF readers rebuild the cross-reference table, so it has none.
 */
export function buildPdf(pages, { isEncrypted = false } = {}) {
  const pageObjects = pages.flatMap(({ width, height, rotate = 0 }, index) => {
    const content = `1 0 0 rg 0 ${height / 2} ${width / 2} ${height / 2} re f`;
    return [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Rotate ${rotate} /Contents ${4 + index * 2} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ];
  });
  const pageReferences = pages.map((_, index) => `${3 + index * 2} 0 R`).join(" ");
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} >>`,
    ...pageObjects,
  ];
  const passwordHash = `<${"ab".repeat(32)}>`;
  const encryption = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${passwordHash} /U ${passwordHash} >>`;
  return Buffer.from(
    [
      "%PDF-1.4",
      ...objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj`),
      `trailer\n<< /Root 1 0 R ${isEncrypted ? encryption : ""} >>`,
      "%%EOF",
    ].join("\n"),
  );
}
