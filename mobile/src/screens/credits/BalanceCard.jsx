import { EXTENSION_DAYS, formatCount } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import { MAX_FIXED_FONT_SCALE, SPACING } from "../../styles/index.js";

export default function BalanceCard({ credits }) {
  const tone = credits === 0 ? "warning" : "primary";
  return (
    <Card>
      <View style={styles.balance}>
        <View style={styles.figure}>
          <AppText variant="caption" tone="secondary">
            Company balance
          </AppText>
          <AppText variant="display" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {formatCount(credits, "credit")}
          </AppText>
        </View>
        <IconTile icon="ticket-outline" tone={tone} size={52} />
      </View>
      <AppText variant="caption" tone="secondary">
        One credit extends one drawing by {EXTENSION_DAYS} days. To add credits, ask whoever runs
        Threadmark for your company.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  figure: { flex: 1 },
});
