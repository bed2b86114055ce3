// `params` holds the result of `getEntryStartRange`.
const getStartFilters = (_membership, params) => [
  ["start_at", ">=", params.earliest_start],
  ["start_at", "<", params.latest_start],
];

/** Every entry in a period that the member may read. */
export const periodTimesheetsQuery = {
  name: "periodTimesheets",
  collection: "timesheets",
  getFilters: getStartFilters,
};

export const userPeriodTimesheetsQuery = {
  name: "userPeriodTimesheets",
  collection: "timesheets",
  parameters: ["user_id"],
  getFilters: getStartFilters,
};

/** Its key has no date, so the stored copy still serves when a new week starts offline. */
export const userRecentTimesheetsQuery = {
  name: "userRecentTimesheets",
  collection: "timesheets",
  parameters: ["user_id"],
  order: ["start_at", "desc"],
  limit: 40,
};
