import { formatCount, formatMoney } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import { SPACING } from "../../styles/index.js";

/** `total` is absent while the lines cannot be priced. */
export default function PriceSummary({ lineCount, total }) {
  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="bodyStrong" role="heading">
          Price
        </AppText>
        <AppText variant="caption" tone="secondary">
          {lineCount === 0 ? "No rate lines" : `${formatCount(lineCount, "rate line")}, before VAT`}
        </AppText>
      </View>
      {Boolean(total) && (
        <AppText variant="headline" aria-live="polite">
          {formatMoney(total)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
