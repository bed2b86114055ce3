export const DRAWINGS_SCREENS = {};
