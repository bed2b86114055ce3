import { z } from "zod";

const LEVEL_MESSAGE = "Enter a whole number from -20 to 200";

export const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name")
  .max(100, "Use 100 characters or fewer");

export const siteSchema = z.object({
  name: nameSchema,
  address: z.string().trim().max(200, "Use 200 characters or fewer"),
});

export const buildingSchema = z.object({ name: nameSchema });

export const floorSchema = z.object({
  name: nameSchema,
  level: z.int(LEVEL_MESSAGE).min(-20, LEVEL_MESSAGE).max(200, LEVEL_MESSAGE),
});
