export const CREDITS_ERROR_MESSAGES = {};
