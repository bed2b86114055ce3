import { AppError } from "@threadmark/domain";
import { printAsync, printToFileAsync } from "expo-print";

const A4_SIZE_PT = { width: 595, height: 842 };

export const printer = {
  /** Opens the system print dialog, which previews the PDF. */
  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user closes the dialog.
      if (error.code === "ERR_PRINT_INCOMPLETE") return;
      throw new AppError("print_failed", `Cannot print "${uri}": ${error.message}`);
    }
  },

  /** Renders HTML to an A4 PDF with no margins in the cache directory, and returns its uri. */
  async createPdf(html) {
    try {
      return (await printToFileAsync({ html, ...A4_SIZE_PT })).uri;
    } catch (error) {
      throw new AppError("print_failed", `Cannot render HTML to PDF: ${error.message}`);
    }
  },
};
