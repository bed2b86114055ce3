export const TIMESHEETS_ERROR_MESSAGES = {
  shift_end_before_start: "The end is before the start.",
  shift_too_long: "A shift can last 24 hours at most.",
  shift_in_future: "That time has not happened yet.",
  shift_overlaps: ({ period }) => `This overlaps another entry${period ? `: ${period}` : ""}.`,
  break_too_long: "The break is longer than the shift.",
  extra_hours_too_long: "Overtime and travel add up to more than the hours worked.",
  extended_timesheets_required: "Approving hours needs extended timesheets on your subscription.",
  entry_not_approvable: ({ name }) =>
    `An entry by ${name} is unfinished, removed or needs correcting, so nothing was approved.`,
};
