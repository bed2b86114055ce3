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

/** The levels of a site, from the top. `detailsSchema` holds the fields that an admin edits. */
export const SITE_LEVELS = {
  sites: { entity: "site", parentField: "company_id", detailsSchema: siteSchema },
  buildings: { entity: "building", parentField: "site_id", detailsSchema: buildingSchema },
  floors: { entity: "floor", parentField: "building_id", detailsSchema: floorSchema },
  drawings: {
    entity: "drawing",
    parentField: "floor_id",
    detailsSchema: z.object({ name: nameSchema }),
  },
};
