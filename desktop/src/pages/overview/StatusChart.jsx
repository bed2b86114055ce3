import { listStatusShares } from "@threadmark/domain";
import { Link } from "react-router-dom";
import { getFigureUrl } from "../../components/SummaryCards.jsx";
import { STATUS_SHARE_COLORS } from "../../styles/colors.js";
import ChartCanvas from "./ChartCanvas.jsx";

export default function StatusChart({ summary }) {
  const shares = listStatusShares(summary);
  const config = {
    type: "doughnut",
    data: {
      labels: shares.map((share) => share.label),
      datasets: [
        { data: shares.map((share) => share.count), backgroundColor: STATUS_SHARE_COLORS },
      ],
    },
    options: { cutout: "72%", events: [] },
  };
  return (
    <section className="card stack">
      <h2>Pins by status</h2>
      <div className="status-chart">
        <ChartCanvas label="Share of pins in each status, as listed" config={config} />
        <p className="status-chart-total">
          <strong>{summary.total.toLocaleString("en-GB")}</strong>
          <span className="caption">in all</span>
        </p>
        <ul>
          {shares.map(({ label, count, filters }, index) => (
            <li key={label}>
              <Link className="legend-item" to={getFigureUrl({}, filters)}>
                <i style={{ background: STATUS_SHARE_COLORS[index] }} />
                {label}
                <strong>{count.toLocaleString("en-GB")}</strong>
              </Link>
            </li>
          ))}
        </ul>
      </div>
    </section>
  );
}
