export const TEMPLATES_ERROR_MESSAGES = {};
