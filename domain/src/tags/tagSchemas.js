import { z } from "zod";
import { idSchema } from "../errors/parseInput.js";
import { MAX_TAG_CODE_LENGTH, TAG_KIND_LABELS } from "./tagCodes.js";

export const MAX_LABEL_PINS_PER_REQUEST = 50;

const codeSchema = z.string().max(MAX_TAG_CODE_LENGTH);

/** `expected_pin_id` is the pin that the user agreed to move the tag from, or null for a new tag. */
export const attachTagSchema = z.object({
  code: codeSchema,
  kind: z.enum(Object.keys(TAG_KIND_LABELS)),
  pin_id: idSchema,
  expected_pin_id: idSchema.nullable(),
});

export const detachTagSchema = z.object({ code: codeSchema, pin_id: idSchema });

export const issuePinLabelsSchema = z.object({
  pin_ids: z.array(idSchema).min(1).max(MAX_LABEL_PINS_PER_REQUEST),
});

/** The tag of a pin to print: a printed code serves again, but a chip's UID is not one. */
export function findPrintableTag(pinTags) {
  return pinTags.find((tag) => tag.kind !== "nfc") ?? null;
}
