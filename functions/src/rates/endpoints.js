import { idSchema, isCompanyAdmin, RATE_LIMITS } from "@threadmark/domain";
import { z } from "zod";
import { createFileEndpoint } from "../files/createFileEndpoint.js";
import { applyRateImport } from "./applyRateImport.js";
import { previewRateImport } from "./previewRateImport.js";

// `analyzeRateFile` validates these, and finds each that is null.
const choicesSchema = z.object({
  sheet_index: z.unknown().default(null),
  column_indexes: z.unknown().default(null),
});

function createRateFileEndpoint(schema, handleAnalysis) {
  return createFileEndpoint({
    maxBytes: RATE_LIMITS.file_bytes,
    schema,
    isPermitted: isCompanyAdmin,
    async run(context, bytes, input) {
      const { analyzeRateFile } = await import("./file/analyzeRateFile.js");
      const analysis = await analyzeRateFile(bytes, {
        sheetIndex: input.sheet_index,
        columnIndexes: input.column_indexes,
      });
      return handleAnalysis(context, analysis, input);
    },
  });
}

export const previewRateFile = createRateFileEndpoint(choicesSchema, previewRateImport);

/** Takes the file again, so that the server keeps nothing between a preview and its import. */
export const importRateFile = createRateFileEndpoint(
  choicesSchema.extend({
    request_id: idSchema,
    plan_hash: z.string(),
    retires_missing: z.boolean(),
    file_name: z.string().max(255),
  }),
  applyRateImport,
);
