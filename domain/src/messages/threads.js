export const MAX_MESSAGE_LENGTH = 5000;

/** The fields that locate a thread, from any ids of its site or pin. */
export function getThreadScope({ site_id, drawing_id, pin_id }) {
  return { site_id, drawing_id: pin_id ? drawing_id : null, pin_id: pin_id ?? null };
}

export function getThreadId({ site_id, pin_id }) {
  return pin_id ? `pin_${pin_id}` : `site_${site_id}`;
}

/** Counted as the server receives them, so a message written offline is unread when it arrives. */
export function countMessagesFromOthers(thread, userId) {
  return thread.message_count - (thread.counts_by_author[userId] ?? 0);
}

/** `threadRead` is the user's `threadReads` document, if they have opened the thread. */
export function countUnreadMessages(thread, threadRead, userId) {
  return Math.max(0, countMessagesFromOthers(thread, userId) - (threadRead?.read_count ?? 0));
}
