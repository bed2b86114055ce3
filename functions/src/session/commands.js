import { z } from "zod";

/** The phone measures its clock's offset against this. */
export const readServerTime = {
  schema: z.object({}),
  audience: "user",
  isTransactional: false,
  run: ({ now }) => ({ now }),
};
