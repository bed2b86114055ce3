export const DOCUMENTS_SCREENS = {};
