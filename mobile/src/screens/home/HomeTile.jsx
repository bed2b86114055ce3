import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import CountBadge from "../../components/ui/CountBadge.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import { SPACING } from "../../styles/index.js";

// Two tiles a row, or one when large text would break a title.
const MIN_TILE_WIDTH = 130;

export default function HomeTile({ icon, title, caption, count, countTone, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}>
      <Card onPress={onPress} accessibilityLabel={`${title}, ${caption}`} style={styles.card}>
        <View style={styles.top}>
          <IconTile icon={icon} />
          <CountBadge count={count ?? 0} tone={countTone} />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: "40%", flexGrow: 1 },
  card: { flexGrow: 1 },
  top: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
  text: { gap: SPACING.xs / 2 },
});
