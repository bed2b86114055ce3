import { formatDate } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import { SPACING } from "../../styles/index.js";

const RECENT_WEEK_NAMES = ["This week", "Last week"];

/** `week` is from `useWeek`. */
export default function WeekPicker({ week: { offset, setOffset, startDate, endDate } }) {
  const weeksAgo = Math.abs(offset);
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" label="Previous week" onPress={() => setOffset(offset - 1)} />
      <View style={styles.titles}>
        <AppText variant="bodyStrong" role="heading" style={styles.text}>
          {RECENT_WEEK_NAMES[weeksAgo] ?? `${weeksAgo} weeks ago`}
        </AppText>
        <AppText variant="caption" tone="secondary" style={styles.text}>
          {`${formatDate(startDate).replace(/ \d+$/, "")} to ${formatDate(endDate)}`}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label="Next week"
        disabled={offset === 0}
        onPress={() => setOffset(offset + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", margin: -SPACING.sm },
  titles: { flex: 1, paddingVertical: SPACING.sm },
  text: { textAlign: "center" },
});
