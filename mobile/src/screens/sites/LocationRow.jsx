import { formatCount } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AttentionBadges from "../../components/ui/AttentionBadges.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import StatusSummaryBar from "../../components/ui/StatusSummaryBar.jsx";
import { SPACING } from "../../styles/index.js";

/** A site, building, floor or drawing, with the status of its pins. */
export default function LocationRow({
  location,
  summary,
  details,
  badge,
  onOpenMenu,
  ...rowProps
}) {
  const subtitle = [details, summary.total > 0 && formatCount(summary.total, "pin")]
    .filter(Boolean)
    .join(" · ");
  const hasBadges = summary.defect > 0 || summary.overdue > 0 || Boolean(badge);

  return (
    <ListRow
      title={location.name}
      subtitle={subtitle || (location.archived ? "Archived" : "No pins yet")}
      action={
        onOpenMenu && (
          <IconButton
            icon="dots-vertical"
            label={`Options for ${location.name}`}
            tone="secondary"
            onPress={onOpenMenu}
          />
        )
      }
      {...rowProps}
    >
      {summary.total > 0 && <StatusSummaryBar summary={summary} />}
      {hasBadges && (
        <View style={styles.badges}>
          <AttentionBadges summary={summary} />
          {badge}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
