import {
  assigneeOpenTasksQuery,
  openTasksQuery,
  recentlyDoneTasksQuery,
  taskQuery,
} from "@threadmark/api";
import { isStaff } from "@threadmark/domain";
import { buildTaskItem, buildTaskStateItem, buildTaskUpdateItem } from "../sync/items/taskItems.js";
import { useEnqueue } from "./useEnqueue.js";
import { combineLists, useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useSession } from "./useSession.js";

/** The open tasks assigned to the user. A guest has none. */
export function useOwnOpenTasks() {
  const { membership } = useSession();
  return useList(
    assigneeOpenTasksQuery,
    isStaff(membership) ? { assignee_id: membership.user_id } : null,
  );
}

/** One task. Offline, it is looked for in the stored lists of open and recently done tasks. */
export function useTask(taskId) {
  const findTask = (list) => list.rows.find((row) => row.id === taskId);
  const ownTasks = useOwnOpenTasks();
  const { isOnline } = useNetworkStatus();
  const params = taskId && !isOnline && !findTask(ownTasks) ? {} : null;
  const lists = [
    ownTasks,
    useList(taskQuery, taskId && isOnline ? { id: taskId } : null),
    useList(openTasksQuery, params),
    useList(recentlyDoneTasksQuery, params),
  ];
  return { task: lists.map(findTask).find(Boolean), list: combineLists(...lists) };
}

/** Each resolves once the change is stored on the phone. */
export function useTaskActions() {
  const enqueue = useEnqueue();
  const { company } = useSession();
  return {
    createTask: (options) =>
      enqueue((context) => buildTaskItem({ ...context, ...options, companyId: company.id })),
    updateTask: (options) => enqueue((context) => buildTaskUpdateItem({ ...context, ...options })),
    setTaskDone: (task, isDone) =>
      enqueue((context) => buildTaskStateItem({ ...context, task, isDone })),
  };
}
