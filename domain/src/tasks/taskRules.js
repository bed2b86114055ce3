import { sortBy } from "es-toolkit";
import { z } from "zod";
import { canManageSite, isStaff } from "../access/accessPolicy.js";
import { getCalendarDate } from "../calendar/calendarDates.js";
import { idSchema } from "../errors/parseInput.js";

export const setTaskStateSchema = z.object({
  task_id: idSchema,
  completed_at: z.iso.datetime().nullable(),
});

export function isTaskOverdue(task, now) {
  return task.state === "open" && task.due_at < now;
}

export function canEditTask(membership, task) {
  return isStaff(membership) && task.created_by === membership.user_id;
}

/** Covers marking a task done and reopening it. */
export function canSetTaskState(membership, task) {
  const isInvolved = [task.created_by, task.assignee_id].includes(membership.user_id);
  return (isStaff(membership) && isInvolved) || canManageSite(membership, task);
}

/** Open `tasks` as `{ overdue, today, upcoming }`, each soonest first. */
export function groupTasksByDueDate(tasks, now, timeZone) {
  const today = getCalendarDate(now, timeZone);
  const groups = { overdue: [], today: [], upcoming: [] };
  for (const task of sortBy(tasks, ["due_at", "id"])) {
    if (isTaskOverdue(task, now)) groups.overdue.push(task);
    else groups[getCalendarDate(task.due_at, timeZone) === today ? "today" : "upcoming"].push(task);
  }
  return groups;
}
