export const TENDERS_SCREENS = {};
