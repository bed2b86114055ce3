import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Icon from "../../components/ui/Icon.jsx";
import OutcomeBadge from "../../components/ui/OutcomeBadge.jsx";
import { RADIUS, SPACING, useAppTheme } from "../../styles/index.js";

/** The first row of a HistoryCard. With a null `number`, an icon takes its position. */
export default function HistoryHeading({ history, number, timeText }) {
  const { tones } = useAppTheme();
  const backgroundColor = tones[history.is_superseded ? "neutral" : "primary"].solid;
  return (
    <View style={styles.heading}>
      <View style={[styles.number, { backgroundColor }]}>
        {number ? (
          <AppText variant="captionStrong" tone="onSolid" maxFontSizeMultiplier={1.3}>
            {number}
          </AppText>
        ) : (
          <Icon name="history" size={16} tone="onSolid" />
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {history.template_name}
          </AppText>
          <OutcomeBadge outcome={history.outcome} />
        </View>
        <AppText variant="caption" tone="secondary">
          {[timeText, history.created_by_name].filter(Boolean).join(" · ")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  body: { flex: 1, gap: 2 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
