const THREAD_PARAMETERS = ["site_id", "drawing_id", "pin_id"];

/** Older threads are reached from their site or pin, or by raising `limit`. */
export const recentThreadsQuery = {
  name: "recentThreads",
  collection: "threads",
  order: ["last_message_at", "desc"],
  limit: 100,
};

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
