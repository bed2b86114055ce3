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
