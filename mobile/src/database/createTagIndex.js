import { drawingTagsQuery } from "@threadmark/api";
import { differenceBy, groupBy, union, without } from "es-toolkit";
import pLimit from "p-limit";
import { getKeyPrefix } from "./storageKeys.js";

// A tag's id ends with its code's hash, whose last digits choose one of 256 buckets. A key for each
// tag would slow every listing of the storage's keys.
const BUCKET_DIGIT_COUNT = 2;
const FINGERPRINT_DIGIT_COUNT = 12;

const getBucketName = (tagId) => tagId.slice(-BUCKET_DIGIT_COUNT);
const getFingerprint = (tagId) => tagId.slice(-FINGERPRINT_DIGIT_COUNT);
const isTagList = (header) => header?.query_name === drawingTagsQuery.name;
const listTags = (list) => list?.rows.filter((row) => row.pin_id !== null) ?? [];

/**
 * A hash index from a tag's id to the stored drawings that hold it. The returned `listRepository`
 * is the given one, with saves and removals that keep the index up to date.
 */
export function createTagIndex({ storageClient, owner, listRepository }) {
  // Among the chunks, so that the index goes when all of the owner's lists do.
  const keyPrefix = `${getKeyPrefix(owner, "chunks")}tagIndex/`;
  const completionKey = `${keyPrefix}complete`;
  const runExclusively = pLimit(1);

  const readBucket = async (name) => (await storageClient.readJson(keyPrefix + name)) ?? {};

  /** Replaces the list keys of each of `tags` with `updateListKeys(listKeys)`. */
  async function updateEntries(tags, updateListKeys) {
    const tagsByBucket = groupBy(tags, ({ id }) => getBucketName(id));
    const updates = Object.entries(tagsByBucket).map(async ([name, bucketTags]) => {
      const bucket = await readBucket(name);
      for (const fingerprint of bucketTags.map(({ id }) => getFingerprint(id))) {
        bucket[fingerprint] = updateListKeys(bucket[fingerprint] ?? []);
        if (bucket[fingerprint].length === 0) delete bucket[fingerprint];
      }
      await storageClient.writeText(keyPrefix + name, JSON.stringify(bucket));
    });
    await Promise.all(updates);
  }

  const addEntries = (listKey, tags) => updateEntries(tags, (keys) => union(keys, [listKey]));

  /** Indexes the lists that were stored without an index, once. */
  async function completeIndex() {
    if (await storageClient.readJson(completionKey)) return;
    for (const { key } of (await listRepository.listHeaders()).filter(isTagList)) {
      await addEntries(key, listTags(await listRepository.read(key)));
    }
    await storageClient.writeText(completionKey, "true");
  }

  // An unreadable list must still be replaceable and removable.
  const readIndexedTags = (listKey) => listRepository.read(listKey).then(listTags, () => []);

  // Entries are written before their list and removed after it. An interruption or an eviction can
  // leave an entry without its list, which a lookup ignores, but never the reverse.
  async function saveTagList(list) {
    const indexedTags = await readIndexedTags(list.key);
    await addEntries(
      list.key,
      differenceBy(listTags(list), indexedTags, ({ id }) => id),
    );
    await listRepository.save(list);
    await completeIndex();
  }

  async function removeTagList(listKey) {
    const tags = await readIndexedTags(listKey);
    await listRepository.remove(listKey);
    await updateEntries(tags, (keys) => without(keys, listKey));
  }

  return {
    listRepository: {
      ...listRepository,
      save: (list) =>
        isTagList(list) ? runExclusively(saveTagList, list) : listRepository.save(list),
      remove: async (key) =>
        isTagList(await listRepository.readHeader(key))
          ? runExclusively(removeTagList, key)
          : listRepository.remove(key),
    },

    /** The `{ site_id, drawing_id }` of each stored drawing whose tags may include `tagId`. */
    async findDrawings(tagId) {
      await runExclusively(completeIndex);
      const listKeys = (await readBucket(getBucketName(tagId)))[getFingerprint(tagId)] ?? [];
      const headers = await Promise.all(listKeys.map(listRepository.readHeader));
      return headers.filter(Boolean).map((header) => header.params);
    },
  };
}
