import { createScopeMatcher } from "@threadmark/api";
import pLimit from "p-limit";
import { listStoredRequests } from "../lists/listStoredRequests.js";
import { listPendingChanges } from "../lists/overlayPendingRows.js";

// Long enough for the server's triggers to have run.
const SETTLE_DELAY_MS = 30_000;
const MAX_CONCURRENT_REFRESHES = 8;
// The collections that the server changes after a write to another.
const DERIVED_COLLECTIONS = { histories: ["pins", "pinSummaries"], pins: ["pinSummaries"] };

function isListAffected(request, changes) {
  const { collection } = request.query;
  const isInScope = createScopeMatcher(request);
  // An update with no scope may be in any list that is read whole, and a tag's removal in any drawing's.
  const holdsUnscopedChanges = !request.query.isIncremental || collection === "tags";
  return changes.some((change) => {
    const isRelated =
      change.collection === collection ||
      DERIVED_COLLECTIONS[change.collection]?.includes(collection);
    const hasScope = "company_id" in change.scope;
    return isRelated && (hasScope ? isInScope(change.scope) : holdsUnscopedChanges);
  });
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

  const changes = sentItems.flatMap(listPendingChanges);
  const storedRequests = await listStoredRequests(listRepository, membership);
  const requests = storedRequests
    .map(({ request }) => request)
    .filter((request) => isListAffected(request, changes));
  const limitRefreshes = pLimit(MAX_CONCURRENT_REFRESHES);
  await Promise.all(
    requests.map(({ query, params }) => limitRefreshes(lists.refresh, query, params)),
  );

  for (const { id } of sentItems) {
    // A draft that outlived its submission would come back as unsent.
    await draftRepository.remove(id);
    await queue.removeItem(id);
  }
}
