export const HISTORIES_SCREENS = {};
