export const FILES_ERROR_MESSAGES = {};
