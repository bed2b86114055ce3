export const TEMPLATES_SCREENS = {};
