export const MESSAGES_ERROR_MESSAGES = {};
