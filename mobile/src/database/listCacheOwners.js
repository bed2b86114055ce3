import { uniqBy } from "es-toolkit";
import { getKeyPrefix, parseKey } from "./storageKeys.js";

/** Each `{ userId, companyId }` that has a cached list on this phone. */
export async function listCacheOwners(storageClient) {
  const owners = (await storageClient.listKeys(""))
    .map(parseKey)
    .filter(({ kind }) => kind === "lists")
    .map(({ owner }) => owner);
  return uniqBy(owners, (owner) => getKeyPrefix(owner, "lists"));
}
