import { formatMoney } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import { SPACING } from "../../styles/index.js";

/** `note` is a line below the rate, such as what it was before. */
export default function RateRow({ rate, note, onPress }) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="captionStrong" tone="primary">
            {rate.code}
          </AppText>
          <AppText numberOfLines={3}>{rate.description}</AppText>
        </View>
        <View style={styles.price}>
          <AppText variant="bodyStrong">{formatMoney(rate.unit_price)}</AppText>
          {Boolean(rate.unit) && (
            <AppText variant="caption" tone="secondary">
              {rate.unit}
            </AppText>
          )}
        </View>
      </View>
      {Boolean(note) && (
        <AppText variant="caption" tone="warning">
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: "row", gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  price: { maxWidth: "50%", alignItems: "flex-end" },
});
