import { canEditTask } from "@threadmark/domain";
import { pick } from "es-toolkit";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useSession } from "../../hooks/useSession.js";
import { useTask } from "../../hooks/useTasks.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import TaskPinRow from "./TaskPinRow.jsx";
import TaskSummary from "./TaskSummary.jsx";
import { useTaskCompletion } from "./useTaskCompletion.js";

const MISSING_TASK_STATE = {
  icon: "clipboard-off-outline",
  title: "This task is no longer on your list",
  message: "It was done some time ago, or passed to someone else.",
};

export default function TaskDetailScreen({ navigation, route }) {
  const { task_id } = route.params;
  const { membership, isReadOnly } = useSession();
  const { task, list } = useTask(task_id);
  const { toggleTask, canToggleTask } = useTaskCompletion();
  const isOpen = task?.state === "open";
  const pinIds = task?.pin_id && pick(task, ["site_id", "drawing_id", "pin_id"]);
  const pinRow = pinIds && (
    <TaskPinRow pinIds={pinIds} onPress={() => navigation.navigate(ROUTES.PinDetail, pinIds)} />
  );
  const editAction = isOpen &&
    !isReadOnly &&
    canEditTask(membership, task) && {
      label: "Edit",
      onPress: () => navigation.navigate(ROUTES.TaskForm, { task_id }),
    };
  const footer = task && canToggleTask(task) && (
    <ActionFooter>
      <Button
        label={isOpen ? "Mark done" : "Reopen"}
        icon={isOpen ? "check" : "restore"}
        variant={isOpen ? "primary" : "outline"}
        onPress={() => toggleTask(task)}
      />
    </ActionFooter>
  );

  return (
    <AppScreen title="Task" actions={[editAction]} footer={footer}>
      <ScrollBody onRefresh={list.refresh} isRefreshing={list.isRefreshing}>
        {task ? (
          <TaskSummary task={task} pinRow={pinRow} />
        ) : (
          <ListStateView list={list} isEmpty empty={MISSING_TASK_STATE} />
        )}
      </ScrollBody>
    </AppScreen>
  );
}
