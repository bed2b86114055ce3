import { AppError } from "@threadmark/domain";
import { Open } from "unzipper-esm";

const MAX_INFLATED_BYTES = 64 * 1024 * 1024;

/**
 * The XML parts of an XLSX file, as bytes by path. Sizes are counted while inflating, because an
 * archive can declare any size.
 */
export async function unzipWorkbook(bytes) {
  const { files } = await Open.buffer(bytes);
  const parts = {};
  let inflatedByteCount = 0;
  for (const file of files.filter(({ path }) => /\.(xml|rels)$/.test(path))) {
    const chunks = [];
    for await (const chunk of file.stream()) {
      inflatedByteCount += chunk.length;
      if (inflatedByteCount > MAX_INFLATED_BYTES) {
        throw new AppError(
          "rate_workbook_too_large",
          `The workbook inflates to more than ${MAX_INFLATED_BYTES} bytes`,
        );
      }
      chunks.push(chunk);
    }
    parts[file.path] = Buffer.concat(chunks);
  }
  return parts;
}
