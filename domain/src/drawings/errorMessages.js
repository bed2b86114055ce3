import { formatCount } from "../vocabulary/formatting.js";

export const DRAWINGS_ERROR_MESSAGES = {
  drawing_type_unsupported: ({ extension }) =>
    `${extension ? `That is a ${extension.toUpperCase()} file` : "That file is not a PDF or an image"}. Save the plan as a PDF, JPEG, PNG or WebP, then choose it.`,
  drawing_file_corrupt:
    "That file is damaged or incomplete, so it cannot be opened. Get a new copy and try again.",
  drawing_password_protected:
    "That PDF is password-protected. Save a copy without the password, then choose it.",
  drawing_too_many_pixels: ({ width_px, height_px, max_megapixels }) =>
    `That image is ${width_px} × ${height_px} pixels, over the limit of ${max_megapixels} megapixels. Save it at a lower resolution.`,
  drawing_page_missing: ({ page_count }) =>
    `That file has only ${formatCount(page_count, "page")}.`,
  drawing_revision_conflict:
    "Someone else has just replaced this plan. Go back and look at their revision first.",
  drawing_revision_limit: ({ max_revisions }) =>
    `A drawing keeps up to ${max_revisions} revisions. Upload this plan as a new drawing.`,
  too_many_pins_to_copy: ({ max_pins }) =>
    `Up to ${formatCount(max_pins, "pin")} can be copied at once. Choose fewer disciplines.`,
};
