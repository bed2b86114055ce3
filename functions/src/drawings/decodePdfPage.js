import { PDFiumLibrary } from "@hyzyla/pdfium";
import { AppError, MAX_PLAN_SIDE_PX } from "@threadmark/domain";

async function loadDocument(library, bytes) {
  try {
    return await library.loadDocument(bytes);
  } catch (error) {
    // The wrapper reports PDFium's error codes only as these messages.
    const isEncrypted = /Password required|security scheme/.test(error.message);
    throw new AppError(
      isEncrypted ? "drawing_password_protected" : "drawing_file_corrupt",
      `PDFium could not load the document: ${error.message}`,
    );
  }
}

function renderPage(page) {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = MAX_PLAN_SIDE_PX / Math.max(originalWidth, originalHeight);
  if (!Number.isFinite(scale)) throw new AppError("drawing_file_corrupt", "The page has no size");
  const scaleSide = (points) => Math.max(1, Math.round(points * scale));
  return page.render({
    width: scaleSide(originalWidth),
    height: scaleSide(originalHeight),
    scale: 1,
    render: "bitmap",
  });
}

/** One page as RGBA pixels on white, with its /Rotate applied and its longer side at the limit. */
export async function decodePdfPage(bytes, pageNumber) {
  // A WebAssembly heap never shrinks, so each file gets its own.
  const library = await PDFiumLibrary.init();
  const document = await loadDocument(library, bytes);
  const pageCount = document.getPageCount();
  if (pageNumber > pageCount) {
    throw new AppError("drawing_page_missing", `pageNumber ${pageNumber} exceeds ${pageCount}`, {
      page_count: pageCount,
    });
  }
  const { data, width, height } = await renderPage(document.getPage(pageNumber - 1));
  return { data, raw: { width, height, channels: 4 }, pageCount };
}
