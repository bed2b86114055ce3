import { z } from "zod";
import { AppError } from "./AppError.js";

export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** Returns `input` parsed by a zod `schema`, or throws `invalid_input` with the first issue. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = issue.path.join(".");
  throw new AppError("invalid_input", `Invalid input at "${path}": ${issue.message}`, {
    path,
    reason: issue.message,
  });
}
