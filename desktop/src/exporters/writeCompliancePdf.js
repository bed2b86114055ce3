import { createZipWriter, readBlobBytes } from "./createZipWriter.js";
import { writePdfVolumes } from "./pdf/writePdfVolumes.js";

/** One PDF, or its volumes in a ZIP. Resolves with `{ files, missingCount }`. */
export async function writeCompliancePdf(report, baseName, io) {
  const zip = createZipWriter();
  let missingCount = 0;
  for await (const volume of writePdfVolumes(report, baseName, io)) {
    missingCount += volume.missingCount;
    if (volume.isOnlyVolume) return { files: [volume], missingCount };
    zip.addEntry(volume.name, await readBlobBytes(volume.blob));
  }
  return { files: zip.finishArchives(baseName), missingCount };
}
