import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import { SPACING } from "../../styles/index.js";

/** The first row of a card. The badge wraps under the title when space is short. */
export default function CardHeading({
  leading,
  title,
  titleVariant = "bodyStrong",
  subtitle,
  badge,
}) {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.body}>
        <View style={styles.titles}>
          <AppText variant={titleVariant}>{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
