import { listNamedPeriods } from "@threadmark/domain";
import { useSession } from "../hooks/useSession.js";
import SelectFilter from "./SelectFilter.jsx";

/** Sets both dates of `period` in one choice, such as last month. */
export default function NamedPeriodFilter({ period, onChange }) {
  const namedPeriods = listNamedPeriods(useSession().today);
  const chosenPeriod = namedPeriods.find(
    ({ from, to }) => from === period.from && to === period.to,
  );

  function handleChange(label) {
    const { from, to } = namedPeriods.find((namedPeriod) => namedPeriod.label === label);
    onChange({ from, to });
  }

  return (
    <SelectFilter
      label="Period"
      allLabel={null}
      placeholder="Choose…"
      value={chosenPeriod?.label}
      options={namedPeriods.map(({ label }) => ({ value: label, label }))}
      onChange={handleChange}
    />
  );
}
