import { formatDateTime, isTaskOverdue } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Badge from "../../components/ui/Badge.jsx";
import Card from "../../components/ui/Card.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import { useNow } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { useSite } from "../../hooks/useSite.js";
import { SPACING } from "../../styles/index.js";
import SyncStateBadge from "../shared/SyncStateBadge.jsx";
import { describeDueTime } from "./describeDueTime.js";

function getStateBadge(task, now, timeZone) {
  if (task.state === "done") return { label: "Done", icon: "check", tone: "success" };
  const tone = isTaskOverdue(task, now) ? "danger" : "primary";
  return { label: describeDueTime(task.due_at, now, timeZone), icon: "clock-outline", tone };
}

/** `pinRow` goes between the task and its details, since it is where the work is. */
export default function TaskSummary({ task, pinRow }) {
  const { timeZone } = useSession();
  const now = useNow();
  const { site } = useSite(task.site_id);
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
      {pinRow}
      <Card>
        <DetailItem label="Due" value={formatInstant(task.due_at)} />
        <DetailItem
          label="Reminder"
          value={task.remind_at ? formatInstant(task.remind_at) : "None"}
        />
        {task.assignee_name && <DetailItem label="Assigned to" value={task.assignee_name} />}
        {site && <DetailItem label="Site" value={site.name} />}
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

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
