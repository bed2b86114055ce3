export const RATES_SCREENS = {};
