import { pick } from "es-toolkit";
import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useTask } from "../../hooks/useTasks.js";
import AppScreen from "../shared/AppScreen.jsx";
import TaskForm from "./TaskForm.jsx";

const MISSING_TASK_STATE = {
  icon: "clipboard-off-outline",
  title: "This task is no longer available",
};

/** Edits `task_id`, or adds a task. A new one may be given a `title`, and a pin's ids. */
export default function TaskFormScreen({ route }) {
  const params = route.params ?? {};
  const { task, list } = useTask(params.task_id);
  if (params.task_id && !task) {
    return (
      <AppScreen title="Edit task">
        <ScrollBody>
          <ListStateView list={list} isEmpty empty={MISSING_TASK_STATE} />
        </ScrollBody>
      </AppScreen>
    );
  }
  const source = task ?? params;
  const pinIds = source.pin_id ? pick(source, ["site_id", "drawing_id", "pin_id"]) : null;
  return <TaskForm task={task} pinIds={pinIds} initialTitle={params.title} />;
}
