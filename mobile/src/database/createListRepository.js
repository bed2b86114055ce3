import { AppError } from "@threadmark/domain";
import { minBy, noop, range } from "es-toolkit";
import { buildChunks, filterByField, selectChunksByValue, selectRowChunks } from "./listChunks.js";
import { getKeyPrefix } from "./storageKeys.js";

/**
 * Cached lists. Each is a header and chunks of rows. A save writes the chunks of the other of two
 * generations and then the header, so an interrupted save leaves the previous list whole.
 */
export function createListRepository({ storageClient, owner }) {
  const headerPrefix = getKeyPrefix(owner, "lists");
  const chunkPrefix = getKeyPrefix(owner, "chunks");
  const lastOperations = new Map();

  const readHeader = (key) => storageClient.readJson(headerPrefix + key);
  const getChunkKey = ({ key, generation }, index) => `${chunkPrefix}${key}/${generation}/${index}`;
  const getChunkKeys = (header) =>
    range(header.chunk_count).map((index) => getChunkKey(header, index));

  function runInOrder(key, operation) {
    const result = (lastOperations.get(key) ?? Promise.resolve()).then(operation);
    lastOperations.set(key, result.then(noop, noop));
    return result;
  }

  async function readChunks(header, chunkIndexes) {
    const chunks = await Promise.all(
      chunkIndexes.map((index) => storageClient.readJson(getChunkKey(header, index))),
    );
    if (chunks.includes(null))
      throw new AppError("storage_read_failed", `List "${header.key}" lacks a chunk`);
    return chunks.flat();
  }

  const readAllRows = (header) => readChunks(header, selectRowChunks(header));

  /** The rows whose `field` is one of `values`, with any others that share their chunks. */
  async function readCandidateRows(header, field, values) {
    // A list that an earlier release stored has no index.
    if (!header.indexed_fields?.includes(field)) return readAllRows(header);
    const entries = await readChunks(header, selectChunksByValue(header, field, values));
    const [sortField] = header.indexed_fields;
    if (field === sortField) return entries;
    const sortValues = filterByField(entries, field, values).map((entry) => entry[sortField]);
    return readCandidateRows(header, sortField, sortValues);
  }

  function readList(key, readRows) {
    return runInOrder(key, async () => {
      const header = await readHeader(key);
      return header && { ...header, rows: await readRows(header) };
    });
  }

  async function writeList({ rows, ...details }) {
    const previousHeader = await readHeader(details.key);
    const chunks = buildChunks(rows, details.indexed_fields);
    const header = {
      ...details,
      generation: previousHeader?.generation === 0 ? 1 : 0,
      chunk_count: chunks.length,
      chunk_ranges: details.indexed_fields && chunks.map((chunk) => chunk.range),
    };
    const chunkKeys = getChunkKeys(header);
    try {
      for (const [index, { text }] of chunks.entries())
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

  async function listHeaders(isKeyIncluded = () => true) {
    const storageKeys = await storageClient.listKeys(headerPrefix);
    const keys = storageKeys.map((key) => key.slice(headerPrefix.length)).filter(isKeyIncluded);
    return (await Promise.all(keys.map(readHeader))).filter(Boolean);
  }

  const remove = (key) => runInOrder(key, () => deleteList(key));

  return {
    readHeader,
    listHeaders,
    remove,
    /** `{ key, rows, ...header fields }`, or null. */
    read: (key) => readList(key, readAllRows),
    /** As `read`, with only the rows whose `field` is one of `values`. */
    readMatching: (key, field, values) =>
      readList(key, async (header) =>
        filterByField(await readCandidateRows(header, field, values), field, values),
      ),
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
