import { canSetTaskState, getErrorMessage } from "@threadmark/domain";
import { useToast } from "../../components/ui/useToast.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import { useTaskActions } from "../../hooks/useTasks.js";

/** `toggleTask` marks a task done or reopens it, and offers to undo that. */
export function useTaskCompletion() {
  const { haptics } = useServices();
  const { membership, isReadOnly } = useSession();
  const { setTaskDone } = useTaskActions();
  const showToast = useToast();
  const showError = (error) => showToast(getErrorMessage(error));

  async function toggleTask(task) {
    const isDone = task.state === "open";
    try {
      await setTaskDone(task, isDone);
    } catch (error) {
      showError(error);
      return;
    }
    haptics.signalSuccess();
    showToast(isDone ? "Task done" : "Task reopened", {
      label: "Undo",
      onPress: () => setTaskDone(task, !isDone).catch(showError),
    });
  }

  return { toggleTask, canToggleTask: (task) => !isReadOnly && canSetTaskState(membership, task) };
}
