import { ROUTES } from "../../navigation/routeNames.js";
import DuePinsScreen from "./DuePinsScreen.jsx";
import NotificationSettingsScreen from "./NotificationSettingsScreen.jsx";
import { TASK_ROUTES } from "./routeNames.js";
import TaskDetailScreen from "./TaskDetailScreen.jsx";
import TaskFormScreen from "./TaskFormScreen.jsx";
import TasksScreen from "./TasksScreen.jsx";

export const TASKS_SCREENS = {
  [ROUTES.Tasks]: TasksScreen,
  [ROUTES.TaskForm]: TaskFormScreen,
  [ROUTES.NotificationSettings]: NotificationSettingsScreen,
  [TASK_ROUTES.TaskDetail]: TaskDetailScreen,
  [TASK_ROUTES.DuePins]: DuePinsScreen,
};
