import { canEditTask, formatDateTime, isTaskOverdue } from "@threadmark/domain";
import { pick } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Badge from "../../components/ui/Badge.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useNow } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { useSiteOptions } from "../../hooks/useSiteOptions.js";
import { useTask } from "../../hooks/useTasks.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { SPACING } from "../../styles/index.js";
import AppScreen from "../shared/AppScreen.jsx";
import SyncStateBadge from "../shared/SyncStateBadge.jsx";
import { describeDueTime } from "./describeDueTime.js";
import TaskPinRow from "./TaskPinRow.jsx";
import { useTaskCompletion } from "./useTaskCompletion.js";

const MISSING_TASK_STATE = {
  icon: "clipboard-off-outline",
  title: "This task is no longer on your list",
  message: "It was done some time ago, or passed to someone else.",
};

function getStateBadge(task, now, timeZone) {
  if (task.state === "done") return { label: "Done", icon: "check", tone: "success" };
  const tone = isTaskOverdue(task, now) ? "danger" : "primary";
  return { label: describeDueTime(task.due_at, now, timeZone), icon: "clock-outline", tone };
}

function TaskSummary({ task }) {
  const { timeZone } = useSession();
  const now = useNow();
  const siteName = useSiteOptions().getSiteName(task.site_id);
  const formatInstant = (instant) => formatDateTime(instant, timeZone);
  const formatEvent = (instant, name) => [name, formatInstant(instant)].filter(Boolean).join(", ");
  return (
    <>
      <Card>
        <View style={styles.badges}>
          <Badge {...getStateBadge(task, now, timeZone)} />
          <SyncStateBadge syncState={task.sync_state} />
        </View>
        <AppText variant="headline" role="heading">
          {task.title}
        </AppText>
        {Boolean(task.note) && (
          <AppText tone="secondary" selectable>
            {task.note}
          </AppText>
        )}
      </Card>
      <Card>
        <DetailItem label="Due" value={formatInstant(task.due_at)} />
        <DetailItem
          label="Reminder"
          value={task.remind_at ? formatInstant(task.remind_at) : "None"}
        />
        {task.assignee_name && <DetailItem label="Assigned to" value={task.assignee_name} />}
        {siteName && <DetailItem label="Site" value={siteName} />}
        <DetailItem label="Added" value={formatEvent(task.created_at, task.created_by_name)} />
        {task.completed_at && (
          <DetailItem
            label="Completed"
            value={formatEvent(task.completed_at, task.completed_by_name)}
          />
        )}
      </Card>
    </>
  );
}

export default function TaskDetailScreen({ navigation, route }) {
  const { task_id } = route.params;
  const { membership, isReadOnly } = useSession();
  const { task, list } = useTask(task_id);
  const { toggleTask, canToggleTask } = useTaskCompletion();
  const isOpen = task?.state === "open";
  const pinIds = task?.pin_id && pick(task, ["site_id", "drawing_id", "pin_id"]);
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
          <TaskSummary task={task} />
        ) : (
          <ListStateView list={list} isEmpty empty={MISSING_TASK_STATE} />
        )}
        {pinIds && (
          <TaskPinRow
            pinIds={pinIds}
            onPress={() => navigation.navigate(ROUTES.PinDetail, pinIds)}
          />
        )}
      </ScrollBody>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
