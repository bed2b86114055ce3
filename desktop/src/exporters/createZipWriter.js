import { Zip, ZipPassThrough } from "fflate";

// fflate writes no ZIP64 records, so an archive must stay under 4 GB and 65,535 entries.
const PART_LIMITS = { byteCount: 2 * 1024 ** 3, entryCount: 60_000 };

function openPart() {
  const part = { blobs: [], chunks: [], byteCount: 0, entryCount: 0 };
  part.zip = new Zip((error, chunk) => {
    if (error) throw error;
    part.chunks.push(chunk);
  });
  return part;
}

/**
 * Writes ZIP archives one entry at a time, uncompressed because PDFs and photos are compressed
 * already. Finished entries are Blobs, which a browser keeps out of the heap and can page to disk.
 * Past `limits` it starts another archive.
 */
export function createZipWriter(limits = PART_LIMITS) {
  const parts = [openPart()];

  function getPartWithSpace(byteCount) {
    const part = parts.at(-1);
    const isFull =
      part.byteCount + byteCount > limits.byteCount || part.entryCount === limits.entryCount;
    if (isFull && part.entryCount > 0) parts.push(openPart());
    return parts.at(-1);
  }

  return {
    addEntry(path, bytes) {
      const part = getPartWithSpace(bytes.length);
      const entry = new ZipPassThrough(path);
      part.zip.add(entry);
      entry.push(bytes, true);
      part.blobs.push(new Blob(part.chunks.splice(0)));
      part.byteCount += bytes.length;
      part.entryCount += 1;
    },

    /** The archives as `{ name, blob }`. */
    finishArchives(baseName) {
      return parts.map((part, index) => {
        part.zip.end();
        const suffix = parts.length > 1 ? ` part ${index + 1} of ${parts.length}` : "";
        const blob = new Blob([...part.blobs, ...part.chunks], { type: "application/zip" });
        return { name: `${baseName}${suffix}.zip`, blob };
      });
    },
  };
}

export async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}
