import { formatMoney, formatUnit } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import { SPACING } from "../../styles/index.js";

/** `note` is a line below the rate, such as what it was before. */
export default function RateRow({ rate, note, onPress }) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={styles.row}>
        <AppText variant="captionStrong" tone="primary" style={styles.code}>
          {rate.code}
        </AppText>
        <AppText variant="bodyStrong">{formatMoney(rate.unit_price)}</AppText>
        {Boolean(rate.unit) && (
          <AppText variant="caption" tone="secondary" style={styles.unit}>
            {formatUnit(rate.unit)}
          </AppText>
        )}
      </View>
      <AppText numberOfLines={3}>{rate.description}</AppText>
      {Boolean(note) && (
        <AppText variant="caption" tone="warning" numberOfLines={3}>
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.xs },
  code: { flexGrow: 1, flexShrink: 1, marginRight: SPACING.sm },
  unit: { flexShrink: 1 },
});
