export const CREDITS_SCREENS = {};
