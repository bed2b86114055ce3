import { canReadDocument } from "@threadmark/domain";
import { createListMatcher } from "./queryPlans.js";

// Rules refuse a query that names an absent `id`, but allow a read of that document. So such a list
// is read as its one document, and is empty when that is absent or outside the member's access.

export function isDocumentRequest({ query }) {
  return query.parameters?.includes("id") ?? false;
}

/** `{ rows, cursor }` from the `document` that `request` names, or from null. */
export function buildDocumentResult(request, document) {
  const isListed =
    document !== null &&
    createListMatcher(request)(document) &&
    canReadDocument(request.membership, request.query.collection, document);
  return { rows: isListed ? [document] : [], cursor: null };
}
