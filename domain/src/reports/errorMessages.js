export const REPORTS_ERROR_MESSAGES = {};
