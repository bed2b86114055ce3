import { useEffect, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import {
  FONT_FAMILIES,
  RADIUS,
  SIZES,
  SPACING,
  TEXT_VARIANTS,
  useAppTheme,
} from "../../styles/index.js";

/**
 * In a Paper portal a new `value` arrives one commit after the keystroke, and TextInput would
 * restore the old text and move the cursor meanwhile. The typed text covers that one commit.
 */
function useTypedText(value, onChangeText) {
  const [typedText, setTypedText] = useState(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the second commit is the purpose
  useEffect(() => setTypedText(null), [typedText]);

  function handleChangeText(text) {
    setTypedText(text);
    onChangeText?.(text);
  }
  return [value === undefined ? undefined : (typedText ?? value), handleChangeText];
}

/** The bordered text input inside TextField and SearchField. */
export default function InputBox({
  value,
  onChangeText,
  onFocus,
  onBlur,
  hasError,
  borderColor,
  disabled = false,
  leading,
  trailing,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors, tones, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [text, handleChangeText] = useTypedText(value, onChangeText);
  const accentColor = tones[hasError ? "danger" : "primary"].accent;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: disabled ? tones.neutral.tint : colors.card,
          borderColor: isFocused || hasError ? accentColor : (borderColor ?? colors.inputBorder),
        },
        isFocused && { boxShadow: `0 0 0 1px ${accentColor}` },
        style,
      ]}
    >
      {leading}
      <TextInput
        value={text}
        editable={!disabled}
        placeholderTextColor={colors.placeholder}
        keyboardAppearance={dark ? "dark" : "light"}
        maxFontSizeMultiplier={2}
        onChangeText={handleChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          inputStyle,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADIUS.input },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: "top" },
});
