import { COLORS } from "../../styles/colors.js";
import ChartCanvas from "./ChartCanvas.jsx";

export default function DueChart({ overdueCount, months }) {
  const bars = [{ label: "Overdue", count: overdueCount }, ...months];
  const config = {
    type: "bar",
    data: {
      labels: bars.map((bar) => bar.label),
      datasets: [
        {
          label: "Pins",
          data: bars.map((bar) => bar.count),
          backgroundColor: [COLORS.danger, ...months.map(() => COLORS.primary)],
          borderRadius: 4,
        },
      ],
    },
    options: {
      scales: {
        x: { grid: { display: false }, ticks: { maxRotation: 0, autoSkip: false } },
        y: { border: { display: false }, ticks: { precision: 0, maxTicksLimit: 5 } },
      },
    },
  };
  return (
    <section className="card stack">
      <h2>Next inspections due</h2>
      <ChartCanvas
        label={bars.map((bar) => `${bar.label} ${bar.count}`).join(", ")}
        config={config}
      />
    </section>
  );
}
