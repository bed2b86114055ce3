import DateFilter from "./DateFilter.jsx";

export default function PeriodFilters({ period, labels = ["From", "To"], onChange }) {
  // The other end follows, so that a period can never end before it starts.
  const handleFrom = (from) =>
    onChange({ from, to: from && period.to && period.to < from ? from : period.to });
  const handleTo = (to) =>
    onChange({ to, from: to && period.from && period.from > to ? to : period.from });
  return (
    <>
      <DateFilter label={labels[0]} value={period.from} onChange={handleFrom} />
      <DateFilter label={labels[1]} value={period.to} onChange={handleTo} />
    </>
  );
}
