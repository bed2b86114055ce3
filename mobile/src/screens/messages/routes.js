export const MESSAGES_SCREENS = {};
