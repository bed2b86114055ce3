import { isEqual, pick } from "es-toolkit";

/** An item may stay on the phone only if it is Failed, or waits for one that is. */
function isVisiblyHeld(item, queuedItems) {
  const awaitedIds = [item.document_id, ...item.depends_on];
  return (
    item.state === "failed" ||
    queuedItems.some(
      (other) =>
        other.sequence < item.sequence &&
        other.state !== "sent" &&
        awaitedIds.includes(other.document_id) &&
        isVisiblyHeld(other, queuedItems),
    )
  );
}

export function isQueueIdle(queuedItems) {
  return queuedItems.every((item) => item.state === "sent" || isVisiblyHeld(item, queuedItems));
}

async function findMissingFiles(paths, hasFile, location) {
  const results = await Promise.all(paths.map(hasFile));
  return paths
    .filter((_path, index) => !results[index])
    .map((path) => `${path} is not on the ${location}`);
}

/** The update's values are there, unless a later request has replaced them. */
function isUpdateApplied(document, data, laterRequestIds) {
  return (
    laterRequestIds.includes(document.request_id) ||
    isEqual(pick(document, Object.keys(data)), data)
  );
}

async function findItemViolations(item, context) {
  const { workspace, server } = context;
  const queuedItem = workspace.queue.getItems().find(({ id }) => id === item.id);
  if (queuedItem && queuedItem.state !== "sent") {
    const paths = [item, ...item.follow_ups].flatMap(({ uploads }) => uploads);
    const changes = isEqual(queuedItem.writes, item.writes)
      ? []
      : [`${item.title} changed in the queue`];
    return [
      ...changes,
      ...(await findMissingFiles(paths, workspace.fileCache.getLocalUri, "phone")),
    ];
  }

  const violations = await findMissingFiles(item.uploads, server.hasFile, "server");
  for (const { type, collection, id, data } of item.writes) {
    const document = await server.readDocument(collection, id);
    if (!document) violations.push(`${collection}/${id} was lost`);
    else if (type === "update" && !isUpdateApplied(document, data, context.laterRequestIds)) {
      violations.push(`An update of ${collection}/${id} was lost`);
    }
  }
  for (const followUp of item.follow_ups)
    violations.push(...(await findItemViolations(followUp, context)));
  return violations;
}

/** What is wrong with the end state of one user's confirmed `items` and `draftIds`. */
export async function findViolations({ items, attemptedIds, draftIds, workspace, server }) {
  const violations = [];
  for (const item of items) {
    const laterRequestIds = attemptedIds.slice(attemptedIds.indexOf(item.id) + 1);
    violations.push(...(await findItemViolations(item, { workspace, server, laterRequestIds })));
  }

  const storedDraftIds = workspace.storedDrafts.map(({ id }) => id);
  for (const id of draftIds) {
    const isSubmitted = workspace.queue.hasItem(id) || (await server.readDocument("histories", id));
    if (!isSubmitted && !storedDraftIds.includes(id)) violations.push(`Draft ${id} was lost`);
  }
  for (const { id } of items) {
    if (storedDraftIds.includes(id))
      violations.push(`Draft ${id} came back after it was submitted`);
  }
  for (const item of workspace.queue.getItems()) {
    // A replay that is taken for a refusal would make the user enter the work a second time.
    if (item.state === "failed" && item.error.code === "permission_denied")
      violations.push(`${item.title}: ${item.error.message}`);
  }
  return violations;
}
