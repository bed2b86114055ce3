import { z } from "zod";

const coordinateSchema = z.number().min(0).max(1);

export const pinPositionSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

export const pinDetailsSchema = z.object({
  asset_ref: z
    .string()
    .trim()
    .min(1, "Enter an asset reference")
    .max(60, "Use 60 characters or fewer"),
  description: z.string().trim().max(200, "Use 200 characters or fewer"),
});
