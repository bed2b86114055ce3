export const SITES_SCREENS = {};
