export const TASKS_SCREENS = {};
