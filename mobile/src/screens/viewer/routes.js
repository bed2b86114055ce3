export const VIEWER_SCREENS = {};
