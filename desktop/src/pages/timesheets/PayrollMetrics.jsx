import { formatCount, formatHours } from "@threadmark/domain";
import { uniq, uniqBy } from "es-toolkit";
import MetricCard from "../../components/MetricCard.jsx";

export default function PayrollMetrics({ payroll: { totals, days }, isExtended }) {
  const personCount = uniqBy(days, (day) => day.entry.user_id).length;
  const shiftCount = uniq(days.map((day) => day.entry)).length;
  return (
    <div className="metric-cards">
      <MetricCard
        label="Hours worked"
        value={formatHours(totals.worked_min)}
        caption="After breaks"
      />
      <MetricCard
        label="Shifts"
        value={shiftCount}
        caption={`By ${formatCount(personCount, "person", "people")}`}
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
