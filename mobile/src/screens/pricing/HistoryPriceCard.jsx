import { getErrorMessage } from "@threadmark/domain";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Card from "../../components/ui/Card.jsx";
import { useHistoryPrice } from "../../hooks/useHistoryPrice.js";
import { SPACING, useAppTheme } from "../../styles/index.js";
import { describeLine } from "./describeLine.js";
import PriceSummary from "./PriceSummary.jsx";

// Scaled with the text. With less width than this, the total wraps below the description.
const MIN_TITLE_WIDTH = 140;

function PricedLine({ line }) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { title, unitPriceText, totalText } = describeLine(line, line.quantity);
  return (
    <View style={[styles.line, { borderColor: colors.border }]}>
      <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <AppText>{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {unitPriceText
            ? `${line.code} · ${line.quantity} × ${unitPriceText}`
            : `${line.quantity} × ${line.code}`}
        </AppText>
      </View>
      {totalText && <AppText variant="bodyStrong">{totalText}</AppText>}
    </View>
  );
}

/** Renders nothing for unpriced work, or for a member who may not see its price. */
export default function HistoryPriceCard({ history }) {
  const price = useHistoryPrice(history);
  if (!price) return null;
  const lines = price.price_total ? price.priced_lines : price.rate_lines;

  return (
    <Card>
      <PriceSummary lineCount={lines.length} total={price.price_total} />
      {price.priced_lines.map((line, index) => (
        <PricedLine key={index} line={line} />
      ))}
      {price.is_estimate && (
        <AppText variant="caption" tone="secondary">
          The price is confirmed when this history has synced.
        </AppText>
      )}
      {Boolean(price.validation_error) && (
        <Banner
          rounded
          tone="danger"
          icon="alert-circle-outline"
          message={getErrorMessage({ code: price.validation_error })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
