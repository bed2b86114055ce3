export const TAGS_SCREENS = {};
