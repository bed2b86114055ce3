import { z } from "zod";
import { idSchema } from "../errors/parseInput.js";
import { pinDetailsSchema, pinPositionSchema } from "./pinSchemas.js";

export const movePinSchema = pinPositionSchema.extend({ pin_id: idSchema });

/** Only the fields that the user changed, so that a colleague's edit of the other one stands. */
export const updatePinSchema = pinDetailsSchema.partial().extend({ pin_id: idSchema });

export const setPinArchivedSchema = z.object({ pin_id: idSchema, archived: z.boolean() });
