import { EMPTY_PIN_FILTER, filterPins } from "@threadmark/domain";
import { isEqual } from "es-toolkit";
import { useMemo } from "react";
import FilterChips from "../../components/ui/FilterChips.jsx";

const PRESETS = {
  All: EMPTY_PIN_FILTER,
  Due: { ...EMPTY_PIN_FILTER, due: "due" },
  Defects: { ...EMPTY_PIN_FILTER, statuses: ["defect"] },
};
const CUSTOM = "custom";

/** The common filters with their counts. Any other filter leads the row, and reopens its sheet. */
export default function QuickFilters({
  pins,
  filteredPins,
  today,
  filter,
  onChangeFilter,
  onOpenFilters,
  ...chipsProps
}) {
  const presetOptions = useMemo(
    () =>
      Object.entries(PRESETS).map(([label, preset]) => ({
        value: label,
        label,
        count: filterPins(pins, preset, today).length.toLocaleString("en-GB"),
      })),
    [pins, today],
  );
  const value = Object.keys(PRESETS).find((label) => isEqual(PRESETS[label], filter)) ?? CUSTOM;
  const customOption = {
    value: CUSTOM,
    label: filter.archived ? "Archived" : "Filtered",
    count: filteredPins.length.toLocaleString("en-GB"),
  };

  return (
    <FilterChips
      options={value === CUSTOM ? [customOption, ...presetOptions] : presetOptions}
      value={value}
      onChange={(label) => (label === CUSTOM ? onOpenFilters() : onChangeFilter(PRESETS[label]))}
      {...chipsProps}
    />
  );
}
