import { addMinutes, MAX_SHIFT_MINUTES } from "@threadmark/domain";

/** The entries of `entry`'s user that start within `shiftCount` longest shifts of its start. */
export function listNearbyEntries(store, { company_id, user_id, start_at }, shiftCount = 1) {
  const getLimit = (sign) => new Date(addMinutes(start_at, sign * shiftCount * MAX_SHIFT_MINUTES));
  return store.list("timesheets", { company_id, user_id }, (query) =>
    query.where("start_at", ">=", getLimit(-1)).where("start_at", "<=", getLimit(1)),
  );
}
