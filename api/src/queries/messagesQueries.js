const THREAD_PARAMETERS = ["site_id", "drawing_id", "pin_id"];

/** Every thread. `name` cannot change within a format version: stored lists find their query by it. */
export const threadsQuery = { name: "recentThreads", collection: "threads", isIncremental: true };

/** One row, or none before the thread's first message. */
export const threadQuery = { name: "thread", collection: "threads", parameters: THREAD_PARAMETERS };

export const threadReadsQuery = {
  name: "threadReads",
  collection: "threadReads",
  isIncremental: true,
};

/** One row, or none before the user first reads the thread. */
export const threadReadQuery = {
  name: "threadRead",
  collection: "threadReads",
  parameters: ["thread_id"],
};

export const lastChangedThreadQuery = {
  name: "lastChangedThread",
  collection: "threads",
  order: ["updated_at", "desc"],
  limit: 1,
};

export const lastChangedThreadReadQuery = {
  ...lastChangedThreadQuery,
  name: "lastChangedThreadRead",
  collection: "threadReads",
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
