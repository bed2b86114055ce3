import { AppError } from "@threadmark/domain";
import { minBy, noop, range } from "es-toolkit";
import { getKeyPrefix } from "./storageKeys.js";

// Android cannot read a value over 2 MB, and a character takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 400_000;

function serializeInChunks(rows) {
  const chunks = [];
  let chunkLength = Infinity;
  for (const text of rows.map((row) => JSON.stringify(row))) {
    if (chunkLength + text.length > MAX_CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1).push(text);
    chunkLength += text.length;
  }
  return chunks.map((texts) => `[${texts.join(",")}]`);
}

/**
 * Cached lists. Each is a header and chunks of rows. A save writes the chunks of the other of two
 * generations and then the header, so an interrupted save leaves the previous list whole.
 */
export function createListRepository({ storageClient, owner }) {
  const headerPrefix = getKeyPrefix(owner, "lists");
  const chunkPrefix = getKeyPrefix(owner, "chunks");
  const lastOperations = new Map();

  const readHeader = (key) => storageClient.readJson(headerPrefix + key);
  const getChunkKeys = ({ key, generation, chunk_count }) =>
    range(chunk_count).map((index) => `${chunkPrefix}${key}/${generation}/${index}`);

  function runInOrder(key, operation) {
    const result = (lastOperations.get(key) ?? Promise.resolve()).then(operation);
    lastOperations.set(key, result.then(noop, noop));
    return result;
  }

  async function readList(key) {
    const header = await readHeader(key);
    if (!header) return null;
    const chunks = await Promise.all(getChunkKeys(header).map(storageClient.readJson));
    if (chunks.includes(null))
      throw new AppError("storage_read_failed", `List "${key}" lacks a chunk`);
    return { ...header, rows: chunks.flat() };
  }

  async function writeList({ rows, ...details }) {
    const previousHeader = await readHeader(details.key);
    const chunks = serializeInChunks(rows);
    const generation = previousHeader?.generation === 0 ? 1 : 0;
    const header = { ...details, generation, chunk_count: chunks.length };
    const chunkKeys = getChunkKeys(header);
    try {
      for (const [index, text] of chunks.entries())
        await storageClient.writeText(chunkKeys[index], text);
      await storageClient.writeText(headerPrefix + header.key, JSON.stringify(header));
    } catch (error) {
      await storageClient.removeKeys(chunkKeys);
      throw error;
    }
    if (previousHeader) await storageClient.removeKeys(getChunkKeys(previousHeader));
  }

  async function deleteList(key) {
    const header = await readHeader(key);
    if (!header) return;
    await storageClient.removeKeys([headerPrefix + key]);
    await storageClient.removeKeys(getChunkKeys(header));
  }

  async function listHeaders() {
    const keys = await storageClient.listKeys(headerPrefix);
    return (await Promise.all(keys.map(storageClient.readJson))).filter(Boolean);
  }

  const remove = (key) => runInOrder(key, () => deleteList(key));

  return {
    readHeader,
    listHeaders,
    remove,
    /** `{ key, rows, ...header fields }`, or null. */
    read: (key) => runInOrder(key, () => readList(key)),
    save: (list) => runInOrder(list.key, () => writeList(list)),

    async removeAll() {
      await storageClient.removeKeys(await storageClient.listKeys(chunkPrefix));
      await storageClient.removeKeys(await storageClient.listKeys(headerPrefix));
    },

    /** Resolves false when there is nothing left to remove. */
    async removeOldest() {
      const header = minBy(await listHeaders(), ({ refreshed_at }) => Date.parse(refreshed_at));
      if (header) await remove(header.key);
      return Boolean(header);
    },
  };
}
