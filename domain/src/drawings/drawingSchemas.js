import { z } from "zod";
import { idSchema } from "../errors/parseInput.js";
import { MAX_DRAWING_FILE_BYTES } from "../files/fileKinds.js";
import { buildFilePath } from "../files/filePaths.js";
import { nameSchema } from "../sites/siteSchemas.js";

/** 4096 x 4096 px is 67 MB decoded; Android refuses to draw a bitmap over 100 MB. */
export const MAX_PLAN_SIDE_PX = 4096;
/** An A0 sheet scanned at 300 dpi has 139 million pixels. */
export const MAX_DRAWING_MEGAPIXELS = 200;
export const MAX_DRAWING_REVISIONS = 100;

const sideSchema = z.int().min(1).max(MAX_PLAN_SIDE_PX);

export const drawingDetailsSchema = z.object({ name: nameSchema });

export const revisionDetailsSchema = z.object({
  revision_note: z.string().trim().max(200, "Use 200 characters or fewer"),
});

export const renderOptionsSchema = z.object({
  page_number: z.int().min(1).default(1),
  rotation_degrees: z.literal([0, 90, 180, 270]).default(0),
});

/** Describes the two files that a phone has uploaded for one revision. */
export const uploadedPlanSchema = z.object({
  file_id: idSchema,
  plan_extension: z.enum(["png", "jpg"]),
  original_extension: z.enum(["pdf", "png", "jpg", "webp"]),
  width_px: sideSchema,
  height_px: sideSchema,
  size_bytes: z.int().min(1).max(MAX_DRAWING_FILE_BYTES),
});

export function getPlanPaths(companyId, drawingId, plan) {
  const buildPath = (fileName) => buildFilePath(companyId, "drawings", drawingId, fileName);
  return {
    file_path: buildPath(`plan-${plan.file_id}.${plan.plan_extension}`),
    original_path: buildPath(`original-${plan.file_id}.${plan.original_extension}`),
  };
}
