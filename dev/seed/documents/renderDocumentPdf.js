import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";

/** A one-page A4 PDF with a heading and numbered paragraphs. */
export function renderDocumentPdf({ title, paragraphs }, companyName) {
  const pdf = new PDFDocument({ size: "A4", margin: 56 });
  pdf.font("Helvetica").fontSize(10).text(`${companyName}. Sample document, not for use on site.`);
  pdf.moveDown().font("Helvetica-Bold").fontSize(22).text(title);
  pdf.moveDown().font("Helvetica").fontSize(12);
  pdf.list(paragraphs, { listType: "numbered", paragraphGap: 10, textIndent: 20 });
  pdf.end();
  return buffer(pdf);
}
