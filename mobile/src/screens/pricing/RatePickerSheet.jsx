import { formatUnitPrice } from "@threadmark/domain";
import { FlatList, StyleSheet } from "react-native";
import BottomSheet from "../../components/dialogs/BottomSheet.jsx";
import ChoiceRow from "../../components/inputs/ChoiceRow.jsx";
import Badge from "../../components/ui/Badge.jsx";
import EmptyState from "../../components/ui/EmptyState.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useRateSearch } from "../../hooks/useRateSearch.js";
import { useRecentRates } from "../../hooks/useRecentRates.js";
import { SPACING } from "../../styles/index.js";

function RateList({ rates, addedCodeKeys = [], onSelect }) {
  const { recentCodeKeys, addRecentRate } = useRecentRates();
  const search = useRateSearch(rates, recentCodeKeys);

  function handlePress(rate) {
    addRecentRate(rate);
    onSelect(rate);
  }

  function renderRate({ item: rate }) {
    const isAdded = addedCodeKeys.includes(rate.code_key);
    const isRecent = recentCodeKeys.includes(rate.code_key);
    return (
      <ChoiceRow
        label={rate.description}
        description={`${rate.code} · ${formatUnitPrice(rate)}`}
        disabled={isAdded}
        trailing={(isAdded || isRecent) && <Badge label={isAdded ? "Added" : "Recent"} />}
        onPress={() => handlePress(rate)}
      />
    );
  }

  return (
    <>
      <SearchField
        label="Search by code or description"
        value={search.searchText}
        onChangeText={search.changeSearchText}
        style={styles.search}
      />
      <FlatList
        data={search.rows}
        renderItem={renderRate}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        onEndReached={search.showMore}
        ListEmptyComponent={
          <EmptyState compact icon="magnify" title="No rates match" message="Try fewer words." />
        }
      />
    </>
  );
}

/** Choosing calls `onDismiss`, then `onSelect(rate)`. Rates in `addedCodeKeys` cannot be chosen. */
export default function RatePickerSheet({ visible, onSelect, onDismiss, ...listProps }) {
  function handleSelect(rate) {
    onDismiss();
    onSelect(rate);
  }

  return (
    <BottomSheet visible={visible} title="Choose a rate" scrollable={false} onDismiss={onDismiss}>
      <RateList onSelect={handleSelect} {...listProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
