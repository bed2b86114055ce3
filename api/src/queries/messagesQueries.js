const THREAD_PARAMETERS = ["site_id", "drawing_id", "pin_id"];

/**
 * Every thread, since one of any age may be unread. `name` cannot change within a format version:
 * lists that are already stored find their query by it.
 */
export const threadsQuery = { name: "recentThreads", collection: "threads", isIncremental: true };

/** One row, or none before the thread's first message. */
export const threadQuery = { name: "thread", collection: "threads", parameters: THREAD_PARAMETERS };

export const threadReadsQuery = {
  name: "threadReads",
  collection: "threadReads",
  isIncremental: true,
};

export const latestMessagesQuery = {
  name: "latestMessages",
  collection: "messages",
  parameters: THREAD_PARAMETERS,
  order: ["received_at", "desc"],
  limit: 50,
};

export const earlierMessagesQuery = {
  ...latestMessagesQuery,
  name: "earlierMessages",
  getFilters: (_membership, { before_at }) => [["received_at", "<", before_at]],
};
