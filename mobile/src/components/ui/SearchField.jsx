import { StyleSheet } from "react-native";
import { SPACING, useAppTheme } from "../../styles/index.js";
import InputBox from "../inputs/InputBox.jsx";
import Icon from "./Icon.jsx";
import IconButton from "./IconButton.jsx";

export default function SearchField({
  label = "Search",
  placeholder = label,
  value,
  onChangeText,
  ...inputProps
}) {
  const { colors } = useAppTheme();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      borderColor={colors.borderStrong}
      leading={<Icon name="magnify" size={22} tone="secondary" style={styles.icon} />}
      trailing={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            tone="secondary"
            onPress={() => onChangeText("")}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: SPACING.md, marginRight: -SPACING.xs } });
