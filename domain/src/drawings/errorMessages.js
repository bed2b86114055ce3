export const DRAWINGS_ERROR_MESSAGES = {};
