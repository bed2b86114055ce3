import { sitesQuery } from "@threadmark/api";
import { compareText, formatCount, matchesSearch } from "@threadmark/domain";
import { difference, union, xor } from "es-toolkit";
import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import BottomSheet from "../../../components/dialogs/BottomSheet.jsx";
import CheckboxRow from "../../../components/inputs/CheckboxRow.jsx";
import PickerField from "../../../components/inputs/PickerField.jsx";
import Button from "../../../components/ui/Button.jsx";
import ButtonRow from "../../../components/ui/ButtonRow.jsx";
import ListStateView from "../../../components/ui/ListStateView.jsx";
import SearchField from "../../../components/ui/SearchField.jsx";
import { useList } from "../../../hooks/useList.js";
import { useSiteNames } from "../../../hooks/useSite.js";
import { SPACING } from "../../../styles/index.js";
import { sortByName } from "../../sites/sortByName.js";

const MAX_NAMED_SITE_COUNT = 2;
const MIN_SEARCHABLE_SITE_COUNT = 9;

function useSelectionText(siteIds) {
  const canName = siteIds.length <= MAX_NAMED_SITE_COUNT;
  const getSiteName = useSiteNames(canName ? siteIds : []);
  const names = siteIds.map(getSiteName);
  return canName && names.every(Boolean)
    ? names.sort(compareText).join(", ")
    : formatCount(siteIds.length, "site");
}

function SitesSheet({ value, onChange, onDismiss }) {
  const list = useList(sitesQuery);
  const [searchText, setSearchText] = useState("");
  // An archived site is listed only so that it can be taken away.
  const [initialIds] = useState(value);
  const sites = sortByName(list.rows).filter(
    ({ id, archived }) => !archived || initialIds.includes(id),
  );
  const shownSites = sites.filter((site) => matchesSearch(searchText, site.name, site.address));
  const shownIds = shownSites.map((site) => site.id);
  const hasAll = difference(shownIds, value).length === 0;

  const footer = (
    <ButtonRow>
      {shownIds.length > 1 && (
        <Button
          variant="outline"
          label={hasAll ? "Clear all" : "Select all"}
          onPress={() => onChange(hasAll ? difference(value, shownIds) : union(value, shownIds))}
        />
      )}
      <Button label="Done" onPress={onDismiss} />
    </ButtonRow>
  );
  const empty = {
    compact: true,
    icon: "office-building-outline",
    title: searchText ? "No matches" : "No sites yet",
    message: searchText ? "Try fewer words." : "Add a site first, or choose their sites later.",
  };

  return (
    <BottomSheet
      visible
      scrollable={false}
      title="Sites"
      subtitle={`${value.length} selected`}
      footer={footer}
      onDismiss={onDismiss}
    >
      {sites.length >= MIN_SEARCHABLE_SITE_COUNT && (
        <SearchField value={searchText} onChangeText={setSearchText} style={styles.search} />
      )}
      <FlatList
        data={shownSites}
        renderItem={({ item: site }) => (
          <CheckboxRow
            label={site.name}
            description={site.archived ? "Archived" : site.address}
            value={value.includes(site.id)}
            onChange={() => onChange(xor(value, [site.id]))}
          />
        )}
        ListEmptyComponent={<ListStateView list={list} isEmpty empty={empty} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

/** `value` is a list of site ids. */
export default function SitesField({ value, error, onChange }) {
  const selectionText = useSelectionText(value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Sites"
        placeholder="Choose sites"
        valueText={selectionText}
        help={value.length === 0 ? "With none, they see no site or drawing." : undefined}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SitesSheet value={value} onChange={onChange} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
