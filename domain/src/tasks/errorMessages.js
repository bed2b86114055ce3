export const TASKS_ERROR_MESSAGES = {
  push_unavailable: "Reminders are set on this phone instead.",
};
