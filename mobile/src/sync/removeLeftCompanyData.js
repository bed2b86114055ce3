import { createListRepository } from "../database/createListRepository.js";
import { createRecordRepository } from "../database/createRecordRepository.js";
import { createStorageClient } from "../database/createStorageClient.js";
import { listCacheOwners } from "../database/listCacheOwners.js";
import { getLocalFilePath } from "../database/storageKeys.js";
import { collectUnsentIds, listStoredFiles } from "./downloads/storedFiles.js";

/** The ids of the documents whose files may exist on this phone alone. */
async function readUnsentIds(storageClient, owner) {
  const [drafts, items, values] = await Promise.all(
    ["drafts", "queue", "values"].map((kind) =>
      createRecordRepository({ storageClient, owner, kind }).list(),
    ),
  );
  const unsentItems = items.filter((item) => item.state !== "sent");
  return collectUnsentIds(
    drafts,
    unsentItems,
    values.map(({ value }) => value),
  );
}

async function removeCachedData({ storageClient, files }, owner) {
  const unsentIds = await readUnsentIds(storageClient, owner);
  for (const { path, collection } of await listStoredFiles(files, owner)) {
    const isUnsent = collection !== "drawings" && unsentIds.has(path.split("/")[2]);
    if (!isUnsent) await files.remove(getLocalFilePath(owner.userId, path));
  }
  // Last, so that an interrupted removal is found and repeated.
  await createListRepository({ storageClient, owner }).removeAll();
}

/** Removes the lists and files that `userId` has cached outside `companyIds`. Unsent work stays. */
export async function removeLeftCompanyData({ storage, files }, { userId, companyIds }) {
  const storageClient = createStorageClient(storage);
  for (const owner of await listCacheOwners(storageClient)) {
    if (owner.userId === userId && !companyIds.includes(owner.companyId)) {
      await removeCachedData({ storageClient, files }, owner);
    }
  }
}
