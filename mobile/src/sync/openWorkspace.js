import { isEqual } from "es-toolkit";
import { createListRepository } from "../database/createListRepository.js";
import { createRecordRepository } from "../database/createRecordRepository.js";
import { createStorageClient } from "../database/createStorageClient.js";
import { createTagIndex } from "../database/createTagIndex.js";
import { evictCachedList } from "../database/evictCachedList.js";
import { createFileCache } from "./createFileCache.js";
import { createListCache } from "./lists/createListCache.js";
import { getAccess, removeRevokedData } from "./lists/removeRevokedData.js";
import { createItemSender } from "./queue/createItemSender.js";
import { listItemsWithFollowUps } from "./queue/createQueueItem.js";
import { createSyncQueue } from "./queue/createSyncQueue.js";
import { settleSentItems } from "./queue/settleSentItems.js";

// The access that every stored list has been checked against.
const CHECKED_ACCESS_KEY = "checkedAccess";

/**
 * Everything that one user (`owner` is `{ userId, companyId }`) keeps on this phone for one company.
 * It reads storage only, and rejects rather than open without the stored drafts and queue.
 * `events` is the sync queue's, plus `onListChange`.
 */
export async function openWorkspace({
  services,
  owner,
  connection,
  getMembership,
  getNow,
  events,
}) {
  const { api, files, mediaStore } = services;
  const storageClient = createStorageClient(services.storage);
  const { listRepository, ...tagIndex } = createTagIndex({
    storageClient,
    owner,
    listRepository: createListRepository({ storageClient, owner }),
  });
  // Cached lists can be read again from the server, so they give way to the user's own work.
  const freeSpace = () => evictCachedList({ storageClient, owner, listRepository });
  const [draftRepository, queueRepository, valueRepository] = ["drafts", "queue", "values"].map(
    (kind) => createRecordRepository({ storageClient, owner, kind, freeSpace }),
  );
  const fileCache = createFileCache({ files, mediaStore, userId: owner.userId });
  const lists = createListCache({ api, repository: listRepository, getMembership, ...events });
  const sender = createItemSender({ api, mediaStore, fileCache, owner, getNow });
  const queue = createSyncQueue({
    repository: queueRepository,
    sender,
    connection,
    getNow,
    events,
  });

  const [storedDrafts, values] = await Promise.all([
    draftRepository.list(),
    valueRepository.list(),
    queue.load(),
  ]);
  const submittedIds = new Set();
  const isSubmitted = (id) => submittedIds.has(id) || queue.hasItem(id);
  let isResuming = false;

  async function removeUnreadableData() {
    const unsentItems = queue.getItems().filter((item) => item.state !== "sent");
    await removeRevokedData({
      repository: listRepository,
      fileCache,
      membership: getMembership(),
      unsentDocumentIds: new Set(
        listItemsWithFollowUps(unsentItems).map((item) => item.document_id),
      ),
    });
  }

  const forgetCheckedAccess = () => valueRepository.remove(CHECKED_ACCESS_KEY);

  // Only a check at opening is recorded: during a later one, a list may still be saving.
  async function checkStoredAccess() {
    const access = getAccess(getMembership());
    if (isEqual(access, values.find(({ id }) => id === CHECKED_ACCESS_KEY)?.value)) return;
    await Promise.all([forgetCheckedAccess(), removeUnreadableData()]);
    if (isEqual(access, getAccess(getMembership()))) {
      await valueRepository.save({ id: CHECKED_ACCESS_KEY, value: access });
    }
  }

  return {
    owner,
    lists,
    queue,
    fileCache,
    tagIndex,
    valueRepository,
    storedValues: values,
    storedDrafts: storedDrafts.filter((draft) => !isSubmitted(draft.id)),

    /** Resolves false, and stores nothing, when the draft has already been submitted. */
    async saveDraft(draft) {
      if (isSubmitted(draft.id)) return false;
      await draftRepository.save(draft);
      return !isSubmitted(draft.id);
    },

    removeDraft: draftRepository.remove,

    /** Queues `item`, which replaces the draft with the same id, if there is one. */
    async submitItem(item) {
      if (isSubmitted(item.id)) return;
      await queue.enqueue(item);
      submittedIds.add(item.id);
      await draftRepository.remove(item.id).catch(events.onError);
    },

    /** The regular work while online. */
    async resumeSync() {
      queue.processSyncQueue();
      if (isResuming) return;
      isResuming = true;
      try {
        await queue.retryRenewedItems();
        await settleSentItems({
          queue,
          lists,
          listRepository,
          draftRepository,
          membership: getMembership(),
          now: getNow(),
        });
      } catch (error) {
        events.onError(error);
      }
      isResuming = false;
    },

    /** Removes what the membership no longer covers, and reads the watched lists again. */
    async applyAccessChange() {
      // Stopped first: a list saved under the new access no longer names the files to remove.
      lists.suspend();
      await forgetCheckedAccess().catch(events.onError);
      await removeUnreadableData().catch(events.onError);
      lists.restart();
    },

    /** Applies a change of access made while the company was closed. Without one, it reads nothing. */
    checkStoredAccess: () => checkStoredAccess().catch(events.onError),

    close() {
      queue.stop();
      lists.close();
    },
  };
}
