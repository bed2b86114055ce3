import { isAdmin, MAX_DRAWING_FILE_BYTES, renderOptionsSchema } from "@threadmark/domain";
import { createFileEndpoint } from "../files/createFileEndpoint.js";

/** Returns the image as base64, because a phone's streaming upload reads its response as text. */
export const renderDrawing = createFileEndpoint({
  maxBytes: MAX_DRAWING_FILE_BYTES,
  schema: renderOptionsSchema,
  isPermitted: isAdmin,
  async run(_context, fileBytes, input) {
    const { renderDrawingImage } = await import("./renderDrawingImage.js");
    const { bytes, ...plan } = await renderDrawingImage(fileBytes, {
      pageNumber: input.page_number,
      rotationDegrees: input.rotation_degrees,
    });
    return { ...plan, size_bytes: bytes.length, base64: bytes.toString("base64") };
  },
});
