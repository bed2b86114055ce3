export const REPORTS_ERROR_MESSAGES = {
  export_file_unreachable:
    "A plan, photo or document could not be downloaded, so nothing was exported. Check your connection and try again.",
  export_worker_failed:
    "The export stopped unexpectedly. Reload this page and try again, with fewer pins if it happens twice.",
  export_too_many_rows: ({ max_row_count }) =>
    `A spreadsheet holds at most ${max_row_count.toLocaleString("en-GB")} rows. Narrow the filters and try again.`,
};
