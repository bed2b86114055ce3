/**
 * The server's queries that have a range or an order, by the file in functions/src that makes them.
 * Conditions are `[field, operator]`. Equality alone needs no composite index.
 */
export const SERVER_PLANS = {
  "tasks/deliverDueReminders.js": {
    collection: "tasks",
    conditions: [
      ["state", "=="],
      ["reminded_at", "=="],
      ["remind_at", "<="],
    ],
    order: ["remind_at", "asc"],
  },
  "timesheets/listNearbyEntries.js": {
    collection: "timesheets",
    conditions: [
      ["company_id", "=="],
      ["user_id", "=="],
      ["start_at", ">="],
    ],
  },
};

/** The calls of `sumReadable` in functions/src. A sum reads its field from the index. */
export const SERVER_SUMS = [
  { collection: "threads", field: "message_count" },
  { collection: "threadReads", field: "read_count" },
];
