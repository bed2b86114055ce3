import { matchesSearch } from "@threadmark/domain";
import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SPACING } from "../../styles/index.js";
import ChoiceRow from "../inputs/ChoiceRow.jsx";
import AppText from "../ui/AppText.jsx";
import Icon from "../ui/Icon.jsx";
import IconTile from "../ui/IconTile.jsx";
import ListStateView from "../ui/ListStateView.jsx";
import SearchField from "../ui/SearchField.jsx";
import BottomSheet from "./BottomSheet.jsx";

const MIN_SEARCHABLE_OPTION_COUNT = 9;
const READY_LIST = { status: "ready" };

function OptionList({
  list,
  options,
  value,
  emptyMessage = "Nothing to choose from yet.",
  onSelect,
}) {
  const [searchText, setSearchText] = useState("");
  const matchingOptions = options.filter((option) =>
    matchesSearch(searchText, option.label, option.description),
  );

  const renderOption = ({ item: option }) => (
    <ChoiceRow
      role="radio"
      aria-checked={option.value === value}
      label={option.label}
      description={option.description}
      accessibilityHint={option.accessibilityHint ?? (option.description || undefined)}
      disabled={option.disabled}
      leading={option.leading ?? (option.icon && <IconTile icon={option.icon} />)}
      trailing={
        <>
          {option.trailing}
          {option.value === value && <Icon name="check" tone="primary" />}
        </>
      }
      onPress={() => onSelect(option)}
    />
  );

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField value={searchText} onChangeText={setSearchText} style={styles.search} />
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListFooterComponent={
          <ListStateView list={list} empty={{ compact: true }}>
            {matchingOptions.length === 0 && (
              <AppText tone="secondary" style={styles.empty}>
                {searchText ? "No matches. Try fewer words." : emptyMessage}
              </AppText>
            )}
          </ListStateView>
        }
      />
    </>
  );
}

/** Choosing calls `onDismiss`, then `onSelect(value, option)`. `list` is the options' read state. */
export default function OptionSheet({
  list = READY_LIST,
  options,
  value,
  emptyMessage,
  onSelect,
  onDismiss,
  ...sheetProps
}) {
  function handleSelect(option) {
    onDismiss();
    onSelect(option.value, option);
  }

  return (
    <BottomSheet scrollable={false} onDismiss={onDismiss} {...sheetProps}>
      <OptionList
        list={list}
        options={options}
        value={value}
        emptyMessage={emptyMessage}
        onSelect={handleSelect}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  empty: { paddingVertical: SPACING.xl, textAlign: "center" },
});
