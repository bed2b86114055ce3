import { PDFiumLibrary } from "@hyzyla/pdfium";

/** Each page of a PDF as `{ text, imageCount }`, with every run of white space as one space. */
export async function readPdfPages(bytes) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  const pages = [...document.pages()].map((page) => ({
    text: page.getText().replace(/\s+/g, " "),
    imageCount: [...page.objects()].filter((object) => object.type === "image").length,
  }));
  document.destroy();
  library.destroy();
  return pages;
}

export async function readPdfText(bytes) {
  return (await readPdfPages(bytes)).map((page) => page.text).join(" ");
}
