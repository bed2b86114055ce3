export const JOIN_SCREENS = {};
