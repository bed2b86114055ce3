import {
  calculateWorkedMinutes,
  canApproveEntry,
  formatCount,
  formatHours,
  isEntryCounted,
  summarizeWeek,
} from "@threadmark/domain";
import { sumBy } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Avatar from "../../components/ui/Avatar.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import Icon from "../../components/ui/Icon.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useCommand } from "../../hooks/useCommand.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import { useSiteOptions } from "../../hooks/useSiteOptions.js";
import { SPACING, useAppTheme } from "../../styles/index.js";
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
export default function PersonHoursCard({ person: { name, entries }, weekStart }) {
  const { colors } = useAppTheme();
  const { haptics } = useServices();
  const { membership, company, timeZone, isReadOnly } = useSession();
  const { getSiteName } = useSiteOptions();
  const approval = useCommand("approveTimesheets");
  const [isExpanded, setIsExpanded] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const approvableEntries = entries.filter(
    (entry) => !entry.sync_state && canApproveEntry(membership, company, entry),
  );
  const shiftCount = formatCount(approvableEntries.length, "shift");
  const dividerStyle = [styles.divider, { borderTopColor: colors.border }];

  function handleDismiss() {
    approval.clearError();
    setIsConfirming(false);
  }

  async function handleApprove() {
    const { error } = await approval.run({
      timesheet_ids: approvableEntries.map((entry) => entry.id),
    });
    if (error) return;
    haptics.signalSuccess();
    setIsConfirming(false);
  }

  return (
    <Card padded={false}>
      <ListRow
        plain
        leading={<Avatar name={name} />}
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
      {isExpanded && !isReadOnly && approvableEntries.length > 0 && (
        <View style={[dividerStyle, styles.approval]}>
          <Button
            label={`Approve ${shiftCount}`}
            icon="check"
            onPress={() => setIsConfirming(true)}
          />
        </View>
      )}
      <ConfirmDialog
        visible={isConfirming && approvableEntries.length > 0}
        title={`Approve ${shiftCount}?`}
        message={`This locks ${formatHours(sumBy(approvableEntries, calculateWorkedMinutes))} hours of ${name}'s for payroll. They cannot be changed afterwards.`}
        confirmLabel="Approve"
        busy={approval.isRunning}
        error={approval.error}
        onConfirm={handleApprove}
        onDismiss={handleDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  divider: { borderTopWidth: 1 },
  approval: { padding: 14 },
});
