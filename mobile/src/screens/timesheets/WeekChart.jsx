import { formatHours, WEEKDAY_NAMES } from "@threadmark/domain";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import ProgressBar from "../../components/ui/ProgressBar.jsx";
import { SPACING, useAppTheme } from "../../styles/index.js";

const BAR_HEIGHT = 64;
const MIN_SCALE_MINUTES = 8 * 60;
// Seven columns of "10.25" fit a 320 dp window at the default text size. A team's totals are longer.
const MIN_LABEL_LENGTH = 5;
const WINDOW_WIDTH_PER_CHARACTER = 64;

function DayColumn({ name, hours, fraction, nameProps }) {
  const { colors, tones } = useAppTheme();
  return (
    <View style={styles.column}>
      <AppText variant="caption" tone="secondary" numberOfLines={1}>
        {hours}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View style={{ height: BAR_HEIGHT * fraction, backgroundColor: tones.primary.accent }} />
      </View>
      <AppText numberOfLines={1} {...nameProps}>
        {name.slice(0, 3)}
      </AppText>
    </View>
  );
}

function DayRow({ name, hours, fraction, nameProps }) {
  return (
    <View style={styles.row}>
      <View style={styles.rowLabels}>
        <AppText {...nameProps}>{name}</AppText>
        <AppText variant="caption" tone="secondary">
          {hours}
        </AppText>
      </View>
      <ProgressBar progress={fraction} label={name} />
    </View>
  );
}

/** A bar for each of `summarizeWeek`'s `days`: columns, or rows when the text is too large for them. */
export default function WeekChart({ days, today }) {
  const { width, fontScale } = useWindowDimensions();
  const labelLengths = days.map((day) => formatHours(day.worked_min).length);
  const labelLength = Math.max(MIN_LABEL_LENGTH, ...labelLengths);
  const hasColumns = width >= labelLength * WINDOW_WIDTH_PER_CHARACTER * fontScale;
  const DayBar = hasColumns ? DayColumn : DayRow;
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.worked_min));
  return (
    <View style={hasColumns && styles.columns}>
      {days.map(({ date, worked_min }, dayIndex) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${WEEKDAY_NAMES[dayIndex]}, ${formatHours(worked_min)} hours`}
          style={hasColumns && styles.day}
        >
          <DayBar
            name={WEEKDAY_NAMES[dayIndex]}
            hours={worked_min > 0 ? formatHours(worked_min) : "–"}
            fraction={worked_min / scaleMinutes}
            nameProps={
              date === today
                ? { variant: "captionStrong", tone: "primary" }
                : { variant: "caption", tone: "secondary" }
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  day: { flex: 1 },
  column: { alignItems: "center", gap: SPACING.xs },
  track: {
    width: 24,
    height: BAR_HEIGHT,
    justifyContent: "flex-end",
    borderRadius: 6,
    overflow: "hidden",
  },
  row: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  rowLabels: { flexDirection: "row", justifyContent: "space-between" },
});
