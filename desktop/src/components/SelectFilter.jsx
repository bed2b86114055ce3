import { compareText } from "@threadmark/domain";
import { uniqBy } from "es-toolkit";
import { Dropdown } from "primereact/dropdown";
import { useId } from "react";

const ALL_VALUE = "*";
const MAX_UNSEARCHED_OPTION_COUNT = 12;

export function listLabelOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function listNameOptions(documents) {
  return documents.map(({ id, name }) => ({ value: id, label: name }));
}

/** An option for each value of `field` in `items`, in the order of their labels. */
export function listDistinctOptions(items, field, getLabel) {
  return uniqBy(items, (item) => item[field])
    .map((item) => ({ value: item[field], label: getLabel(item) }))
    .sort((left, right) => compareText(left.label, right.label));
}

/**
 * A labelled choice, where null is everything. With `allLabel` null, that is not offered.
 * `isPending` disables it until `options` have loaded. `isLoadingOptions` is for a list that loads
 * them once it is open.
 */
export default function SelectFilter({
  label,
  value,
  options,
  allLabel = "All",
  isPending = false,
  isLoadingOptions = false,
  disabled = false,
  onChange,
  ...dropdownProps
}) {
  const inputId = useId();
  const allOptions = allLabel ? [{ value: ALL_VALUE, label: allLabel }, ...options] : options;
  return (
    <div className="field">
      <label htmlFor={inputId}>{label}</label>
      <Dropdown
        inputId={inputId}
        ariaLabel={label}
        value={value ?? ALL_VALUE}
        options={allOptions}
        placeholder={isPending || isLoadingOptions ? "…" : "Not in this list"}
        disabled={disabled || isPending}
        filter={options.length > MAX_UNSEARCHED_OPTION_COUNT}
        filterInputAutoFocus
        panelFooterTemplate={isLoadingOptions && <p className="caption list-status">Loading…</p>}
        scrollHeight="320px"
        onChange={(event) => onChange(event.value === ALL_VALUE ? null : event.value)}
        {...dropdownProps}
      />
    </div>
  );
}
