import { formatDateTime, hasFutureReminder, isTaskOverdue } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Icon from "../../components/ui/Icon.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useSession } from "../../hooks/useSession.js";
import { SPACING } from "../../styles/index.js";
import SyncStateBadge from "../shared/SyncStateBadge.jsx";
import { describeDueTime } from "./describeDueTime.js";

/** Without `onToggle` the user may not change the task's state. */
export default function TaskRow({ task, siteName, now, onOpen, onToggle }) {
  const { user, timeZone } = useSession();
  const isDone = task.state === "done";
  const timeTone = isTaskOverdue(task, now) ? "danger" : "secondary";
  const assigneeName = task.assignee_id !== user.id && task.assignee_name;
  const toggleButton = onToggle && (
    <IconButton
      icon={isDone ? "check-circle" : "checkbox-blank-circle-outline"}
      label={`${isDone ? "Reopen" : "Mark done"}: ${task.title}`}
      tone={isDone ? "success" : "secondary"}
      size={28}
      onPress={onToggle}
    />
  );

  return (
    <ListRow
      title={task.title}
      subtitle={[assigneeName, siteName].filter(Boolean).join(" · ")}
      action={toggleButton}
      onPress={onOpen}
    >
      <View style={styles.details}>
        <View style={styles.time}>
          <Icon name={isDone ? "check" : "clock-outline"} size={16} tone={timeTone} />
          <AppText variant="captionStrong" tone={timeTone} style={styles.timeText}>
            {isDone
              ? `Done ${formatDateTime(task.completed_at, timeZone)}`
              : describeDueTime(task.due_at, now, timeZone)}
          </AppText>
        </View>
        {hasFutureReminder(task, now) && (
          <Icon name="bell-outline" size={16} tone="secondary" label="Reminder set" />
        )}
        {task.pin_id && (
          <Icon name="map-marker-outline" size={16} tone="secondary" label="About a pin" />
        )}
        <SyncStateBadge syncState={task.sync_state} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  time: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: SPACING.xs },
  timeText: { flexShrink: 1 },
});
