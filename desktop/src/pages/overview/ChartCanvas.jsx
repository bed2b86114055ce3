import { Chart } from "chart.js/auto";
import { useEffect, useRef } from "react";
import { COLORS } from "../../styles/colors.js";

Object.assign(Chart.defaults, {
  animation: false,
  color: COLORS.secondaryText,
  borderColor: COLORS.border,
  locale: "en-GB",
  maintainAspectRatio: false,
});
Chart.defaults.font.family = "Inter, sans-serif";
Chart.defaults.plugins.legend.display = false;

/** Draws a Chart.js `config`. `label` states the same figures for a screen reader. */
export default function ChartCanvas({ label, config }) {
  const canvasRef = useRef(null);
  useEffect(() => {
    const chart = new Chart(canvasRef.current, config);
    return () => chart.destroy();
  }, [config]);
  return (
    <div className="chart">
      <canvas ref={canvasRef} role="img" aria-label={label} />
    </div>
  );
}
