import { assigneeOpenTasksQuery, openTasksQuery, recentlyDoneTasksQuery } from "@threadmark/api";
import { isStaff } from "@threadmark/domain";
import { buildTaskItem, buildTaskStateItem, buildTaskUpdateItem } from "../sync/items/taskItems.js";
import { useEnqueue } from "./useEnqueue.js";
import { combineLists, useList } from "./useList.js";
import { useSession } from "./useSession.js";

/** The open tasks assigned to the user. A guest has none. */
export function useOwnOpenTasks() {
  const { membership } = useSession();
  return useList(
    assigneeOpenTasksQuery,
    isStaff(membership) ? { assignee_id: membership.user_id } : null,
  );
}

/** One task, open or recently done. Other people's are read only when it is not the user's own. */
export function useTask(taskId) {
  const findTask = (list) => list.rows.find((row) => row.id === taskId);
  const ownTasks = useOwnOpenTasks();
  const params = taskId && !findTask(ownTasks) ? {} : null;
  const lists = [
    ownTasks,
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
