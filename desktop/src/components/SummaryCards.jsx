import { formatCount, formatShare, narrowFilters, SUMMARY_FIGURES } from "@threadmark/domain";
import { buildSearch } from "../hooks/useFilters.js";
import MetricCard from "./MetricCard.jsx";

/** The compliance report of the pins behind a figure, within `filters`. */
export function getFigureUrl(filters, figureFilters) {
  return `/compliance${buildSearch(narrowFilters(filters, figureFilters))}`;
}

export default function SummaryCards({ summary, filters }) {
  const compliantCount = summary.compliant_in_date.toLocaleString("en-GB");
  const cards = {
    compliant_in_date: {
      value: `${summary.compliant_percent}%`,
      caption: `${compliantCount} of ${formatCount(summary.total, "pin")} in date`,
      tone: summary.compliant_in_date > 0 && "success",
    },
    defect: {
      caption: `Remedial done on ${formatCount(summary.remedial_done, "pin")}`,
      tone: summary.defect > 0 && "danger",
    },
  };
  return (
    <div className="metric-cards">
      {Object.entries(SUMMARY_FIGURES).map(([key, figure]) => (
        <MetricCard
          key={key}
          label={figure.label}
          value={summary[key]}
          caption={`${formatShare(summary[key], summary.total)} of pins`}
          to={summary[key] > 0 ? getFigureUrl(filters, figure.filters) : undefined}
          {...cards[key]}
        />
      ))}
    </div>
  );
}
