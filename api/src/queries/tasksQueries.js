const getOpenFilters = () => [["state", "==", "open"]];

/** One row or none. */
export const taskQuery = { name: "task", collection: "tasks", parameters: ["id"] };

export const assigneeOpenTasksQuery = {
  name: "assigneeOpenTasks",
  collection: "tasks",
  parameters: ["assignee_id"],
  getFilters: getOpenFilters,
};

export const openTasksQuery = {
  name: "openTasks",
  collection: "tasks",
  getFilters: getOpenFilters,
};

export const recentlyDoneTasksQuery = {
  name: "recentlyDoneTasks",
  collection: "tasks",
  getFilters: () => [["state", "==", "done"]],
  order: ["completed_at", "desc"],
  limit: 50,
};

/** The pins of a drawing that fall due first. The range leaves out those with no due date. */
export const drawingFirstDuePinsQuery = {
  name: "drawingFirstDuePins",
  collection: "pins",
  parameters: ["site_id", "drawing_id"],
  getFilters: () => [
    ["archived", "==", false],
    ["next_due", ">", ""],
  ],
  order: ["next_due", "asc"],
  limit: 20,
};

export const recentNotificationsQuery = {
  name: "recentNotifications",
  collection: "notifications",
  order: ["created_at", "desc"],
  limit: 20,
};
