import { formatHours } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import { SPACING } from "../../styles/index.js";
import WeekChart from "./WeekChart.jsx";

const HOUR_KINDS = { standard_min: "Standard", overtime_min: "Overtime", travel_min: "Travel" };

/** `summary` is from `summarizeWeek`. */
export default function WeekSummary({ summary, today, isExtended }) {
  return (
    <>
      <View accessible style={styles.total}>
        <AppText variant="display">{`${formatHours(summary.worked_min)} hours`}</AppText>
        <AppText variant="caption" tone="secondary">
          Weekly total
        </AppText>
      </View>
      <WeekChart days={summary.days} today={today} />
      {isExtended && (
        <View style={styles.kinds}>
          {Object.entries(HOUR_KINDS).map(([field, label]) => (
            <View key={field} style={styles.kind}>
              <DetailItem label={label} value={`${formatHours(summary[field])} h`} />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  kinds: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  kind: { flexGrow: 1 },
});
