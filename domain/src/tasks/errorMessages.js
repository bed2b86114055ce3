export const TASKS_ERROR_MESSAGES = {};
