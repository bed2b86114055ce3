/**
 * A unit of work for the sync queue. It never changes once queued.
 *
 * - `id`: unique, and the `request_id` of its writes or command.
 * - `kind`, `title`, `subtitle`: how the queue's screen shows it.
 * - `document_id`: items for one document are sent in order. Defaults to `id`.
 * - `depends_on`: further document ids whose earlier items must be sent first.
 * - `uploads`: storage paths of files on this phone, sent first. `size_bytes` is their total.
 * - `writes`: `[{ type, collection, id, data }]`, one batch. The first is read back after a refusal.
 * - `command`: `{ name, input }`, in place of `writes`.
 * - `previews`: `[{ collection, id, data }]`, fields to show until the server has written them. When
 *   `data` lacks the document's parent ids, `scope` gives them, so that its lists get refreshed.
 * - `count_change`: `{ site_id, drawing_id, increments }`, its effect on those two pin summaries.
 * - `failure_writes`: tried once when the item fails, to tell colleagues.
 * - `follow_ups`: items that join the queue when this one is sent. They are stored inside it, so a
 *   record and its files are queued in one write.
 */
export function createQueueItem(fields) {
  return {
    subtitle: null,
    document_id: fields.id,
    depends_on: [],
    uploads: [],
    size_bytes: 0,
    writes: [],
    command: null,
    previews: [],
    count_change: null,
    failure_writes: [],
    follow_ups: [],
    ...fields,
  };
}

/** The fields that an owner-written document starts with. `author` is `useEnqueue`'s. */
export function getOwnerFields(author) {
  return { created_by: author.id, created_at: author.now };
}

export function listItemsWithFollowUps(items) {
  return items.flatMap((item) => [item, ...item.follow_ups]);
}
