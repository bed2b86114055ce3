import { isTaskOverdue } from "@threadmark/domain";
import { sumBy } from "es-toolkit";
import { useNow } from "./useClock.js";
import { useDuePinCounts } from "./useDuePinCounts.js";
import { useOwnOpenTasks } from "./useTasks.js";

/** The user's overdue tasks plus the overdue pins that they can see; null until either is known. */
export function useOverdueCount() {
  const now = useNow();
  const tasks = useOwnOpenTasks();
  const sites = useDuePinCounts();
  const count =
    tasks.rows.filter((task) => isTaskOverdue(task, now)).length +
    sumBy(sites.rows, (site) => site.overdue);
  const isKnown = count > 0 || (tasks.status === "ready" && sites.status === "ready");
  return isKnown ? count : null;
}
