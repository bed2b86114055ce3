import { formatCount } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import AttentionBadges from "./AttentionBadges.jsx";
import Card from "./Card.jsx";
import StatusBadge from "./StatusBadge.jsx";
import StatusSummaryBar from "./StatusSummaryBar.jsx";

/** `summary` is the result of `summarizePinCounts`. */
export default function StatusSummaryCard({ summary, children }) {
  if (summary.total === 0) return null;
  const formatTotal = (pinCount, label) => formatCount(pinCount, label, label);
  const hasBadges = summary.compliant_in_date < summary.total;

  return (
    <Card>
      <View style={styles.headline}>
        <AppText variant="display">{`${summary.compliant_percent}%`}</AppText>
        <AppText
          variant="caption"
          tone="secondary"
        >{`compliant, ${formatCount(summary.total, "pin")}`}</AppText>
      </View>
      <StatusSummaryBar summary={summary} />
      {hasBadges && (
        <View style={styles.badges}>
          <AttentionBadges summary={summary} />
          {summary.remedial_done > 0 && (
            <StatusBadge
              status="remedial_done"
              label={formatTotal(summary.remedial_done, "remedial done")}
            />
          )}
          {summary.not_inspected > 0 && (
            <StatusBadge
              status="not_inspected"
              label={formatTotal(summary.not_inspected, "not inspected")}
            />
          )}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
