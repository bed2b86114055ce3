import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";
import IconButton from "../ui/IconButton.jsx";
import Field from "./Field.jsx";
import InputBox from "./InputBox.jsx";

export default function TextField({
  label,
  labelVariant,
  hideLabel,
  required,
  error,
  help,
  prefix,
  suffix,
  password = false,
  trailing,
  style,
  ...inputProps
}) {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordProps = password && {
    secureTextEntry: !isPasswordVisible,
    autoCapitalize: "none",
    autoCorrect: false,
  };

  return (
    <Field {...{ label, labelVariant, hideLabel, required, error, help, style }}>
      <InputBox
        aria-label={label}
        accessibilityHint={error || help || undefined}
        hasError={Boolean(error)}
        leading={
          Boolean(prefix) && (
            <AppText tone="secondary" style={styles.prefix}>
              {prefix}
            </AppText>
          )
        }
        trailing={
          <>
            {Boolean(suffix) && (
              <AppText variant="label" tone="secondary" style={styles.suffix}>
                {suffix}
              </AppText>
            )}
            {password && (
              <IconButton
                icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
                label={isPasswordVisible ? "Hide password" : "Show password"}
                tone="secondary"
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            )}
            {trailing}
          </>
        }
        {...passwordProps}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  prefix: { marginLeft: 14, marginRight: -SPACING.sm },
  suffix: { marginRight: 14 },
});
