import { formatCount, formatMonth, SUMMARY_FIGURES } from "@threadmark/domain";
import { Link } from "react-router-dom";
import { getFigureUrl } from "../../components/SummaryCards.jsx";

/** A link to its pins, unless it has none. */
function DueBar({ label, name, count, maxCount, tone, filters }) {
  const content = (
    <>
      <strong>{count.toLocaleString("en-GB")}</strong>
      <i style={{ "--share": count / maxCount }} />
      <span className="caption">{label}</span>
    </>
  );
  if (count === 0) return <span className="due-bar due-bar-empty">{content}</span>;
  return (
    <Link
      className={`due-bar tone-${tone}`}
      aria-label={`${name}: ${formatCount(count, "pin")}`}
      to={getFigureUrl({}, filters)}
    >
      {content}
    </Link>
  );
}

/** Drawn as links and not on a canvas, so that a keyboard and a screen reader reach each bar. */
export default function DueChart({ overdueCount, months }) {
  const bars = [
    { ...SUMMARY_FIGURES.overdue, name: "Already overdue", count: overdueCount, tone: "danger" },
    ...months.map(({ month, count }) => ({
      label: formatMonth(month).split(" ")[0],
      name: `Due in ${formatMonth(month)}`,
      count,
      tone: "primary",
      filters: { due_month: month },
    })),
  ];
  const maxCount = Math.max(1, ...bars.map((bar) => bar.count));
  return (
    <section className="card stack">
      <h2>Next inspections due</h2>
      <div className="due-chart">
        {bars.map((bar) => (
          <DueBar key={bar.name} {...bar} maxCount={maxCount} />
        ))}
      </div>
    </section>
  );
}
