import { formatCount, formatHours } from "@threadmark/domain";
import MetricCard from "../../components/MetricCard.jsx";

export default function PayrollMetrics({ payroll: { totals, people }, isExtended }) {
  return (
    <div className="metric-cards">
      <MetricCard
        label="Hours worked"
        value={formatHours(totals.worked_min)}
        caption="After breaks"
      />
      <MetricCard
        label="Shifts"
        value={totals.entries.length}
        caption={`By ${formatCount(people.length, "person", "people")}`}
      />
      {isExtended && (
        <>
          <MetricCard
            label="Overtime hours"
            value={formatHours(totals.overtime_min)}
            caption={`And ${formatHours(totals.travel_min)} of travel`}
          />
          <MetricCard
            label="Hours to approve"
            value={formatHours(totals.worked_min - totals.approved_min)}
            caption={`${formatHours(totals.approved_min)} approved`}
          />
        </>
      )}
    </div>
  );
}
