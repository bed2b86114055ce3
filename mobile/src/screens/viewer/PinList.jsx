import { EMPTY_PIN_FILTER, searchPins, sortPinsByReference } from "@threadmark/domain";
import { useDeferredValue, useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Button from "../../components/ui/Button.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useDrawingTags } from "../../hooks/useDrawingTags.js";
import { SPACING, useAppTheme } from "../../styles/index.js";
import PinRow from "./PinRow.jsx";
import QuickFilters from "./QuickFilters.jsx";

function getEmptyState({ isSearching, isFiltered, onClearFilter }) {
  if (isSearching) {
    return {
      icon: "magnify",
      title: "No pins found",
      message:
        "Check the reference or tag code. This searches one drawing; Scan tag finds any pin.",
      compact: true,
    };
  }
  if (isFiltered) {
    return {
      icon: "filter-off-outline",
      title: "No pins match",
      action: { label: "Clear filter", variant: "outline", onPress: onClearFilter },
    };
  }
  return {
    icon: "map-marker-outline",
    title: "No pins yet",
    message: "Pins dropped on the plan are listed here.",
  };
}

function ResultButton({ pin, label, ...buttonProps }) {
  return (
    <Button
      variant="text"
      label={label}
      maxFontScale={1.2}
      accessibilityLabel={`${label} ${pin.asset_ref}`}
      style={styles.resultButton}
      {...buttonProps}
    />
  );
}

/** The filtered pins as a list. A search covers every pin of the drawing, whatever the filter. */
export default function PinList({
  drawing,
  pinList,
  isFiltered,
  isSearchFocused,
  onOpenPin,
  onLocatePin,
  ...filterProps
}) {
  const { pins, filteredPins, today, onChangeFilter, onOpenFilters } = filterProps;
  const { colors } = useAppTheme();
  const [typedText, setTypedText] = useState("");
  const searchText = useDeferredValue(typedText.trim());
  const isSearching = searchText !== "";
  const tags = useDrawingTags(
    isSearching ? { site_id: drawing.site_id, drawing_id: drawing.id } : null,
  );

  const candidatePins = isSearching ? pins : filteredPins;
  const sortedPins = useMemo(() => sortPinsByReference(candidatePins), [candidatePins]);
  const rows = useMemo(
    () => (searchText ? searchPins(sortedPins, tags.rows, searchText) : sortedPins),
    [sortedPins, tags.rows, searchText],
  );

  function handleLocate(pin) {
    Keyboard.dismiss();
    onLocatePin(pin);
  }

  function renderRow(pin) {
    const locateAction = { icon: "crosshairs-gps", onPress: () => handleLocate(pin) };
    const action = isSearching ? (
      <View>
        <ResultButton pin={pin} label="Locate" {...locateAction} />
        <ResultButton pin={pin} label="Open" icon="arrow-right" onPress={() => onOpenPin(pin)} />
      </View>
    ) : (
      <IconButton tone="primary" label={`Locate ${pin.asset_ref}`} {...locateAction} />
    );
    return (
      <PinRow
        pin={pin}
        today={today}
        showsIcon={!isSearching}
        action={action}
        onPress={() => onOpenPin(pin)}
      />
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
      <View style={styles.controls}>
        <SearchField
          label="Search pins"
          placeholder="Reference, description or tag"
          autoFocus={isSearchFocused}
          value={typedText}
          onChangeText={setTypedText}
        />
        {!isSearching && (
          <View style={styles.filters}>
            <QuickFilters {...filterProps} style={styles.chips} />
            <IconButton icon="filter-variant" label="Filters" onPress={onOpenFilters} />
          </View>
        )}
      </View>
      <ListBody
        list={pinList}
        rows={rows}
        renderRow={renderRow}
        empty={getEmptyState({
          isSearching,
          isFiltered,
          onClearFilter: () => onChangeFilter(EMPTY_PIN_FILTER),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.gutter },
  filters: { flexDirection: "row", alignItems: "center" },
  resultButton: { justifyContent: "flex-start" },
  chips: { flexGrow: 1, flexShrink: 1, marginRight: 0 },
});
