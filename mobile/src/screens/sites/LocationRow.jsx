import { formatCount } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import AttentionBadges from "../../components/ui/AttentionBadges.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import StatusSummaryBar from "../../components/ui/StatusSummaryBar.jsx";
import { SPACING } from "../../styles/index.js";

/** A site, building, floor or drawing, with the status of its pins. */
export default function LocationRow({
  location,
  summary,
  noPinsText,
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
      subtitle={subtitle || (location.archived ? "Archived" : noPinsText)}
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
      {summary.total > 0 && (
        <View style={styles.compliance}>
          <StatusSummaryBar summary={summary} style={styles.bar} />
          <AppText
            variant="captionStrong"
            tone="secondary"
            aria-label={`${summary.compliant_percent}% compliant`}
            style={styles.percent}
          >
            {`${summary.compliant_percent}%`}
          </AppText>
        </View>
      )}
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
  compliance: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  bar: { flex: 1 },
  // As wide as "100%", so that the bars of a list end together.
  percent: { minWidth: 38, textAlign: "right" },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
