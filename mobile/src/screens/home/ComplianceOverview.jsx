import { formatCount, isCompanyAdmin } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import Skeleton from "../../components/ui/Skeleton.jsx";
import StatusSummaryBar from "../../components/ui/StatusSummaryBar.jsx";
import { usePinSummaries } from "../../hooks/usePinSummaries.js";
import { useSession } from "../../hooks/useSession.js";
import { SPACING } from "../../styles/index.js";

function Metric({ count, label, tone }) {
  return (
    <View accessible style={styles.metric}>
      <AppText variant="title" tone={count > 0 ? tone : "default"}>
        {count.toLocaleString("en-GB")}
      </AppText>
      <AppText variant="caption" tone="onBrandSecondary">
        {label}
      </AppText>
    </View>
  );
}

function describeAbsentFigures(status, membership) {
  if (status === "unavailable") return "Your figures appear here when you are back online.";
  if (status === "error") return "Your figures could not be loaded.";
  return isCompanyAdmin(membership)
    ? "Open Sites to add a building and its plans. Compliance shows here from the first pin."
    : "Compliance shows here once the drawings that you can see have pins.";
}

/** The status of every pin that the member can see. It is drawn for a navy background. */
export default function ComplianceOverview() {
  const { membership } = useSession();
  const { list, getSummary } = usePinSummaries();
  const summary = getSummary("company_id", membership.company_id);

  if (list.status === "loading") {
    return (
      <View accessible aria-label="Loading figures" style={styles.overview}>
        <Skeleton width="56%" height={38} />
        <Skeleton height={6} />
        <Skeleton width="80%" height={42} />
      </View>
    );
  }
  if (summary.total === 0) {
    return (
      <View style={styles.greeting}>
        <AppText variant="headline">Hello, {membership.display_name.split(" ")[0]}</AppText>
        <AppText tone="onBrandSecondary">{describeAbsentFigures(list.status, membership)}</AppText>
        {list.status === "error" && (
          <Button
            variant="outline"
            compact
            icon="refresh"
            label="Retry"
            loading={list.isRefreshing}
            style={styles.retry}
            onPress={() => list.refresh()}
          />
        )}
      </View>
    );
  }
  return (
    <View style={styles.overview}>
      <View accessible style={styles.headline}>
        <AppText variant="display">{`${summary.compliant_percent}%`}</AppText>
        <AppText variant="label" tone="onBrandSecondary">
          {`of ${formatCount(summary.total, "pin")} compliant`}
        </AppText>
      </View>
      <StatusSummaryBar summary={summary} />
      <View style={styles.metrics}>
        <Metric count={summary.defect} label="Open defects" tone="danger" />
        <Metric count={summary.due_soon} label="Due soon" />
        <Metric count={summary.not_inspected} label="Not inspected" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  greeting: { gap: SPACING.xs },
  retry: { alignSelf: "flex-start", marginTop: SPACING.sm },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  metrics: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  metric: { flexGrow: 1, minWidth: "28%" },
});
