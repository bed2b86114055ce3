import { formatUnitPrice } from "@threadmark/domain";
import { FlatList, StyleSheet } from "react-native";
import BottomSheet from "../../components/dialogs/BottomSheet.jsx";
import ChoiceRow from "../../components/inputs/ChoiceRow.jsx";
import Badge from "../../components/ui/Badge.jsx";
import EmptyState from "../../components/ui/EmptyState.jsx";
import ListStateView from "../../components/ui/ListStateView.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useRates } from "../../hooks/useRates.js";
import { useRateSearch } from "../../hooks/useRateSearch.js";
import { useRecentRates } from "../../hooks/useRecentRates.js";
import { SPACING } from "../../styles/index.js";

const NO_MATCHES_STATE = { icon: "magnify", title: "No rates match", message: "Try fewer words." };
const NO_RATES_STATE = {
  icon: "currency-gbp",
  title: "No rates yet",
  message: "A company admin adds them under Settings, Schedule of rates.",
};
const OFFLINE_STATE = {
  icon: "cloud-off-outline",
  tone: "warning",
  title: "The rates are not on this phone",
  message:
    "Save your work for later, and add the rate when you have a signal. Downloading a site stores the rates for next time.",
};

function EmptyRateList({ rates }) {
  if (rates.status === "unavailable") return <EmptyState compact {...OFFLINE_STATE} />;
  const empty = rates.rows.length > 0 ? NO_MATCHES_STATE : NO_RATES_STATE;
  return <ListStateView list={rates} isEmpty empty={{ compact: true, ...empty }} />;
}

/** Mounted only while the sheet is open, so the schedule is not read before then. */
function RateList({ addedCodeKeys = [], onSelect }) {
  const rates = useRates();
  const { recentCodeKeys, addRecentRate } = useRecentRates();
  const search = useRateSearch(rates.rows, recentCodeKeys);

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
      {rates.rows.length > 0 && (
        <SearchField
          label="Search rates"
          value={search.searchText}
          onChangeText={search.changeSearchText}
          style={styles.search}
        />
      )}
      <FlatList
        data={search.rows}
        renderItem={renderRate}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        onEndReached={search.showMore}
        ListEmptyComponent={<EmptyRateList rates={rates} />}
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
