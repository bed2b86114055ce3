export const TASK_ROUTES = { TaskDetail: "TaskDetail", DuePins: "DuePins" };
