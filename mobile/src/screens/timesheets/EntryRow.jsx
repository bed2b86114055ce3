import {
  calculateWorkedMinutes,
  formatDate,
  formatHours,
  formatMinutes,
  getErrorMessage,
  getLocalDateTime,
  getWeekdayIndex,
  isEntryCounted,
  isEntryOpen,
  WEEKDAY_NAMES,
} from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import FieldError from "../../components/inputs/FieldError.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Badge from "../../components/ui/Badge.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useSession } from "../../hooks/useSession.js";
import { SPACING } from "../../styles/index.js";
import SyncStateBadge from "../shared/SyncStateBadge.jsx";

const NO_BREAK_SPACE = "\u00a0";
const PART_LABELS = { break_min: "break", overtime_min: "overtime", travel_min: "travel" };

const getWeekdayName = (date) => WEEKDAY_NAMES[getWeekdayIndex(date)].slice(0, 3);

function describeTimes(entry, timeZone) {
  const start = getLocalDateTime(entry.start_at, timeZone);
  const day = `${getWeekdayName(start.date)} ${formatDate(start.date)}`;
  if (entry.end_at === null) return { day, times: `From ${start.time}` };
  const end = getLocalDateTime(entry.end_at, timeZone);
  const endDay = end.date === start.date ? "" : ` ${getWeekdayName(end.date)}`;
  return { day, times: `${start.time} to ${end.time}${endDay}` };
}

function EntryHours({ entry }) {
  if (isEntryOpen(entry))
    return <Badge label="Not clocked out" icon="timer-outline" tone="warning" />;
  if (!isEntryCounted(entry)) return <Badge label="Not counted" icon="exclamation" tone="danger" />;
  return <AppText variant="title">{`${formatHours(calculateWorkedMinutes(entry))} h`}</AppText>;
}

export default function EntryRow({ entry, siteName, ...rowProps }) {
  const { timeZone } = useSession();
  const { day, times } = describeTimes(entry, timeZone);
  const parts = Object.entries(PART_LABELS)
    .filter(([field]) => entry[field] > 0)
    .map(([field, label]) =>
      `${formatMinutes(entry[field])} ${label}`.replaceAll(" ", NO_BREAK_SPACE),
    );

  return (
    <ListRow
      overline={day}
      title={times}
      subtitle={[siteName, ...parts].filter(Boolean).join(" · ")}
      trailing={<EntryHours entry={entry} />}
      {...rowProps}
    >
      {Boolean(entry.note) && (
        <AppText variant="caption" numberOfLines={3}>
          {entry.note}
        </AppText>
      )}
      {entry.validation_error && (
        <FieldError message={getErrorMessage({ code: entry.validation_error })} />
      )}
      {(entry.approved_at || entry.sync_state) && (
        <View style={styles.badges}>
          {entry.approved_at && (
            <Badge
              label={`Approved by ${entry.approved_by_name}`}
              icon="lock-outline"
              tone="success"
            />
          )}
          <SyncStateBadge syncState={entry.sync_state} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
