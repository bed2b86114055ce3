import { range } from "es-toolkit";
import pLimit from "p-limit";

// Some iOS releases refuse a keychain value over 2,048 bytes.
const CHUNK_LENGTH = 1800;

/** SecureStore allows only letters, digits, ".", "-" and "_" in a key. */
function encodeKey(key) {
  return key.replace(/[^a-zA-Z\d-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function getChunkKeys(key, { slot, chunk_count }) {
  return range(chunk_count).map((index) => `${encodeKey(key)}.${slot}.${index}`);
}

/**
 * Strings of any length under any key, over expo-secure-store. A value's chunks are written to the
 * slot that is not in use, and a header then points at them, so an interrupted write keeps the
 * previous value.
 */
export function createSecureStore(library) {
  const options = { keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const runExclusively = pLimit(1);

  const readHeader = async (key) => JSON.parse(await library.getItemAsync(encodeKey(key), options));

  async function deleteChunks(key, header) {
    if (!header) return;
    for (const chunkKey of getChunkKeys(key, header)) {
      await library.deleteItemAsync(chunkKey, options);
    }
  }

  async function readValue(key) {
    const header = await readHeader(key);
    if (!header) return null;
    const chunks = await Promise.all(
      getChunkKeys(key, header).map((chunkKey) => library.getItemAsync(chunkKey, options)),
    );
    // Android discards an entry that it can no longer decrypt.
    return chunks.includes(null) ? null : decodeURIComponent(chunks.join(""));
  }

  async function writeValue(key, value) {
    const previousHeader = await readHeader(key);
    const asciiValue = encodeURIComponent(value);
    const header = {
      slot: previousHeader?.slot === 0 ? 1 : 0,
      chunk_count: Math.ceil(asciiValue.length / CHUNK_LENGTH),
    };
    for (const [index, chunkKey] of getChunkKeys(key, header).entries()) {
      const chunk = asciiValue.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
      await library.setItemAsync(chunkKey, chunk, options);
    }
    await library.setItemAsync(encodeKey(key), JSON.stringify(header), options);
    await deleteChunks(key, previousHeader);
  }

  async function deleteValue(key) {
    // An entry that cannot be decrypted must still be removable.
    const header = await readHeader(key).catch(() => null);
    await library.deleteItemAsync(encodeKey(key), options);
    await deleteChunks(key, header);
  }

  return {
    getItem: (key) => runExclusively(readValue, key),
    setItem: (key, value) => runExclusively(writeValue, key, value),
    removeItem: (key) => runExclusively(deleteValue, key),
  };
}
