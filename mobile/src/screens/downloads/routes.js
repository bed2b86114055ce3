export const DOWNLOADS_SCREENS = {};
