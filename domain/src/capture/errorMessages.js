export const CAPTURE_ERROR_MESSAGES = {};
