import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";
import FieldError from "./FieldError.jsx";
import FieldLabel from "./FieldLabel.jsx";

/** A label above any control, with its error, or else its help text, below. */
export default function Field({
  label,
  labelVariant,
  hideLabel = false,
  required,
  error,
  help,
  style,
  children,
}) {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <FieldLabel label={label} variant={labelVariant} required={required} />}
      {children}
      <FieldError message={error} />
      {Boolean(help) && !error && (
        <AppText variant="caption" tone="secondary">
          {help}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
