import { isEqual } from "es-toolkit";
import { createListRepository } from "./createListRepository.js";
import { listCacheOwners } from "./listCacheOwners.js";

/**
 * Removes one cached list, and resolves false when none is left. Lists of `owner`, which are in
 * `listRepository`, go after those of every other user and company.
 */
export async function evictCachedList({ storageClient, owner, listRepository }) {
  const owners = await listCacheOwners(storageClient);
  const otherOwner = owners.find((candidate) => !isEqual(candidate, owner));
  const repository = otherOwner
    ? createListRepository({ storageClient, owner: otherOwner })
    : listRepository;
  return repository.removeOldest();
}
