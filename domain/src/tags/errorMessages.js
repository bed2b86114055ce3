export const TAGS_ERROR_MESSAGES = {};
