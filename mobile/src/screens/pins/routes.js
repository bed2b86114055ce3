export const PINS_SCREENS = {};
