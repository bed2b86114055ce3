import * as queries from "@threadmark/api/queries/index.js";
import pLimit from "p-limit";
import { getListKeyPrefix, getParameterKeyPrefix, listKeyPrefixes } from "../lists/listKeys.js";
import { listStoredRequests } from "../lists/listStoredRequests.js";
import { listPendingChanges } from "../lists/overlayPendingRows.js";

// Long enough for the server's triggers to have run.
const SETTLE_DELAY_MS = 30_000;
const MAX_CONCURRENT_REFRESHES = 8;
// The collections that the server changes after a write to another.
const DERIVED_COLLECTIONS = { histories: ["pins", "pinSummaries"], pins: ["pinSummaries"] };

/** The key prefixes of the lists of `query` that may hold `change`, or its effects. */
function listAffectedKeyPrefixes(query, { collection, id, scope }) {
  const isDerived = DERIVED_COLLECTIONS[collection]?.includes(query.collection);
  if (query.collection !== collection && !isDerived) return [];
  if ("company_id" in scope) {
    return [getParameterKeyPrefix(query, { ...scope, id: isDerived ? scope.pin_id : id })];
  }
  // An update with no scope may be in any list that is read whole, and a tag's removal in any drawing's.
  return !query.isIncremental || collection === "tags" ? [getListKeyPrefix(query)] : [];
}

/** A predicate for the keys of the lists that `changes` affect, so that no other header is read. */
function createAffectedKeyMatcher(changes) {
  const prefixes = new Set(
    Object.values(queries).flatMap((query) =>
      changes.flatMap((change) => listAffectedKeyPrefixes(query, change)),
    ),
  );
  return (key) => listKeyPrefixes(key).some((prefix) => prefixes.has(prefix));
}

/**
 * Refreshes the stored lists that sent items belong in, then forgets those items. Until then they are
 * overlaid on the lists, so work does not vanish from a phone that loses its signal just after sending.
 */
export async function settleSentItems({
  queue,
  lists,
  listRepository,
  draftRepository,
  membership,
  now,
}) {
  // `sent_at` is in the future when the clock has since been corrected.
  const isSettled = (item) =>
    item.state === "sent" && Math.abs(Date.parse(now) - Date.parse(item.sent_at)) > SETTLE_DELAY_MS;
  const sentItems = queue.getItems().filter(isSettled);
  if (sentItems.length === 0) return;

  const isAffected = createAffectedKeyMatcher(sentItems.flatMap(listPendingChanges));
  const requests = await listStoredRequests(listRepository, membership, isAffected);
  const limitRefreshes = pLimit(MAX_CONCURRENT_REFRESHES);
  await Promise.all(
    requests.map(({ request }) => limitRefreshes(lists.refresh, request.query, request.params)),
  );

  for (const { id } of sentItems) {
    // A draft that outlived its submission would come back as unsent.
    await draftRepository.remove(id);
    await queue.removeItem(id);
  }
}
