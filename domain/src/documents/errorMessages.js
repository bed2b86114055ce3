export const DOCUMENTS_ERROR_MESSAGES = {};
