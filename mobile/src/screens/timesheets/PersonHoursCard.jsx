import { formatCount, formatHours, isEntryCounted, summarizeWeek } from "@threadmark/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import Icon from "../../components/ui/Icon.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useSession } from "../../hooks/useSession.js";
import { useSiteNames } from "../../hooks/useSite.js";
import { SPACING, useAppTheme } from "../../styles/index.js";
import ApproveButton from "./ApproveButton.jsx";
import EntryRow from "./EntryRow.jsx";

function describeEntries(entries) {
  const approvedCount = entries.filter((entry) => entry.approved_at).length;
  const uncountedCount = entries.filter((entry) => !isEntryCounted(entry)).length;
  return [
    formatCount(entries.length, "shift"),
    approvedCount > 0 && `${approvedCount} approved`,
    uncountedCount > 0 && `${uncountedCount} not counted`,
  ]
    .filter(Boolean)
    .join(" · ");
}

/** One person's week, which opens to show its shifts and, with extended timesheets, to approve them. */
export default function PersonHoursCard({
  person: { name, entries, approvableEntries },
  weekStart,
}) {
  const { colors } = useAppTheme();
  const { timeZone } = useSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const getSiteName = useSiteNames(isExpanded ? entries.map((entry) => entry.site_id) : []);
  const dividerStyle = [styles.divider, { borderTopColor: colors.border }];

  return (
    <Card padded={false}>
      <ListRow
        plain
        title={name}
        subtitle={describeEntries(entries)}
        trailing={
          <View style={styles.total}>
            <AppText variant="title">{`${formatHours(summarizeWeek(entries, weekStart, timeZone).worked_min)} h`}</AppText>
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} tone="secondary" />
          </View>
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        entries.map((entry) => (
          <EntryRow
            key={entry.id}
            plain
            entry={entry}
            siteName={getSiteName(entry.site_id)}
            style={dividerStyle}
          />
        ))}
      {isExpanded && approvableEntries.length > 0 && (
        <View style={[dividerStyle, styles.approval]}>
          <ApproveButton
            variant="outline"
            label={`Approve ${formatCount(approvableEntries.length, "shift")}`}
            entries={approvableEntries}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  divider: { borderTopWidth: 1 },
  approval: { padding: 14 },
});
