export const PEOPLE_ERROR_MESSAGES = {};
