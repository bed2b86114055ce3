export const CAPTURE_SCREENS = {};
