import { partition } from "es-toolkit";
import { getScope } from "../access/scope.js";

/**
 * The document that stays in a drawing when `tag` leaves it. A read of changed documents cannot see
 * a deletion or a move to another drawing, so it reads this instead.
 */
export function buildTagTombstone(tag) {
  const { code, kind } = tag;
  return { id: `${tag.id}_${tag.drawing_id}`, ...getScope(tag), code, kind, pin_id: null };
}

/**
 * The tags among one drawing's `tagDocuments` that no later tombstone cancels. A queued tag, whose
 * `updated_at` is null, is later than every tombstone.
 */
export function listAttachedTags(tagDocuments) {
  const [tombstones, tags] = partition(tagDocuments, ({ pin_id }) => pin_id === null);
  const removalTimes = new Map(tombstones.map(({ code, updated_at }) => [code, updated_at]));
  return tags.filter(
    ({ code, updated_at }) =>
      !removalTimes.has(code) || updated_at === null || updated_at > removalTimes.get(code),
  );
}
