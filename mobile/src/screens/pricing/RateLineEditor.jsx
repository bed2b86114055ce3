import { MAX_NUMBER_LENGTH, parseQuantityInput, stepQuantityInput } from "@threadmark/domain";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import FieldError from "../../components/inputs/FieldError.jsx";
import InputBox from "../../components/inputs/InputBox.jsx";
import AppText from "../../components/ui/AppText.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import { SIZES, SPACING, useAppTheme } from "../../styles/index.js";
import { describeLine } from "./describeLine.js";

const QUANTITY_WIDTH = 80;
// Each of these is on the way to a quantity such as 0.5, so it is not yet a mistake.
const UNFINISHED_QUANTITY_PATTERN = /^0?[.,]?$/;

export default function RateLineEditor({ line, showsErrors, onQuantityChange, onRemove }) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { quantity, message } = parseQuantityInput(line.quantity);
  const error = showsErrors || !UNFINISHED_QUANTITY_PATTERN.test(line.quantity) ? message : null;
  const { title, unitPriceText, totalText } = describeLine(line, quantity);
  const details = [line.code, unitPriceText, line.state === "linked" && "Automatic"];

  function renderStepButton(step, icon, label) {
    const steppedQuantity = stepQuantityInput(line.quantity, step);
    return (
      <IconButton
        icon={icon}
        tone="primary"
        label={`${label} ${line.code}`}
        disabled={steppedQuantity === null}
        onPress={() => onQuantityChange(steppedQuantity)}
      />
    );
  }

  return (
    <View style={[styles.line, { borderColor: colors.border }]}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText numberOfLines={3}>{title}</AppText>
          <AppText variant="caption" tone="secondary">
            {details.filter(Boolean).join(" · ")}
          </AppText>
        </View>
        <IconButton
          icon="trash-can-outline"
          tone="secondary"
          label={`Remove ${line.code}`}
          style={styles.remove}
          onPress={onRemove}
        />
      </View>
      <View style={styles.amounts}>
        <View style={[styles.stepper, { width: 2 * SIZES.target + QUANTITY_WIDTH * fontScale }]}>
          <InputBox
            aria-label={`Quantity of ${line.code}`}
            placeholder="Qty"
            keyboardType="decimal-pad"
            inputStyle={styles.quantity}
            selectTextOnFocus
            maxLength={MAX_NUMBER_LENGTH}
            value={line.quantity}
            hasError={Boolean(error)}
            leading={renderStepButton(-1, "minus", "One fewer of")}
            trailing={renderStepButton(1, "plus", "One more of")}
            onChangeText={onQuantityChange}
          />
        </View>
        {totalText && <AppText variant="bodyStrong">{totalText}</AppText>}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1 },
  heading: { flexDirection: "row", alignItems: "flex-start" },
  titles: { flex: 1 },
  remove: { marginRight: -SPACING.md, marginTop: -SPACING.sm },
  amounts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  stepper: { maxWidth: "100%" },
  quantity: { paddingHorizontal: 0, textAlign: "center" },
});
