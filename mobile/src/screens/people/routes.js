export const PEOPLE_SCREENS = {};
