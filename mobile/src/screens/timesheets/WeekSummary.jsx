import { formatHours, WEEKDAY_NAMES } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import { SPACING, useAppTheme } from "../../styles/index.js";

const BAR_HEIGHT = 64;
const MIN_SCALE_MINUTES = 8 * 60;
const HOUR_KINDS = { standard_min: "Standard", overtime_min: "Overtime", travel_min: "Travel" };

function DayBar({ day, dayName, scaleMinutes, isToday }) {
  const { colors, tones } = useAppTheme();
  const hours = formatHours(day.worked_min);
  const height = (BAR_HEIGHT * day.worked_min) / scaleMinutes;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
  return (
    <View accessible role="img" aria-label={`${dayName}, ${hours} hours`} style={styles.day}>
      <AppText variant="caption" tone="secondary" {...textProps}>
        {day.worked_min > 0 ? hours : "–"}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View style={{ height, backgroundColor: tones.primary.accent }} />
      </View>
      <AppText
        variant={isToday ? "captionStrong" : "caption"}
        tone={isToday ? "primary" : "secondary"}
        {...textProps}
      >
        {dayName.slice(0, 3)}
      </AppText>
    </View>
  );
}

/** `summary` is from `summarizeWeek`. */
export default function WeekSummary({ summary, today, isExtended }) {
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...summary.days.map((day) => day.worked_min));
  return (
    <>
      <View accessible style={styles.total}>
        <AppText variant="display">{`${formatHours(summary.worked_min)} hours`}</AppText>
        <AppText variant="caption" tone="secondary">
          Weekly total
        </AppText>
      </View>
      <View style={styles.days}>
        {summary.days.map((day, dayIndex) => (
          <DayBar
            key={day.date}
            day={day}
            dayName={WEEKDAY_NAMES[dayIndex]}
            scaleMinutes={scaleMinutes}
            isToday={day.date === today}
          />
        ))}
      </View>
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
  days: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center", gap: SPACING.xs },
  track: {
    width: 24,
    height: BAR_HEIGHT,
    justifyContent: "flex-end",
    borderRadius: 6,
    overflow: "hidden",
  },
  kinds: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  kind: { flexGrow: 1 },
});
