import {
  AppError,
  assertFileSize,
  MAX_DRAWING_FILE_BYTES,
  parseInput,
  renderOptionsSchema,
} from "@threadmark/domain";
import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";
import { decodeImage } from "./decodeImage.js";
import { decodePdfPage } from "./decodePdfPage.js";

const SUPPORTED_EXTENSIONS = ["pdf", "png", "jpg", "webp"];
// PDF readers accept other bytes, such as a mail gateway's, before the header.
const PDF_HEADER_SEARCH_BYTES = 1024;
// Line work is sharp and small as PNG. A PNG past this size holds a scan or a photograph.
const MAX_PNG_BYTES = 3 * 1024 * 1024;

async function detectExtension(bytes) {
  const hasPdfHeader = Buffer.from(bytes.subarray(0, PDF_HEADER_SEARCH_BYTES)).includes("%PDF-");
  const extension = (await fileTypeFromBuffer(bytes))?.ext ?? (hasPdfHeader ? "pdf" : null);
  if (!SUPPORTED_EXTENSIONS.includes(extension)) {
    throw new AppError("drawing_type_unsupported", `The content has the type "${extension}"`, {
      extension,
    });
  }
  return extension;
}

async function encodePlan(image, originalExtension) {
  const output = { resolveWithObject: true };
  if (originalExtension !== "jpg") {
    const png = await image.clone().png().toBuffer(output);
    if (png.data.length <= MAX_PNG_BYTES) return { ...png, extension: "png" };
  }
  const jpeg = await image.jpeg({ quality: 88, chromaSubsampling: "4:4:4" }).toBuffer(output);
  return { ...jpeg, extension: "jpg" };
}

/**
 * Turns a PDF, JPEG, PNG or WebP, recognised by content, into one upright image on white of at most
 * 4096 px a side. `pageNumber` counts from 1; `rotationDegrees` then turns the result clockwise.
 */
export async function renderDrawingImage(bytes, { pageNumber, rotationDegrees } = {}) {
  const options = parseInput(renderOptionsSchema, {
    page_number: pageNumber,
    rotation_degrees: rotationDegrees,
  });
  assertFileSize(bytes.length, MAX_DRAWING_FILE_BYTES);
  const originalExtension = await detectExtension(bytes);
  const { data, raw, pageCount } = await (originalExtension === "pdf"
    ? decodePdfPage(bytes, options.page_number)
    : decodeImage(bytes));
  const image = sharp(data, { raw }).removeAlpha().rotate(options.rotation_degrees);
  const plan = await encodePlan(image, originalExtension);
  return {
    bytes: plan.data,
    width_px: plan.info.width,
    height_px: plan.info.height,
    page_count: pageCount,
    plan_extension: plan.extension,
    original_extension: originalExtension,
  };
}
