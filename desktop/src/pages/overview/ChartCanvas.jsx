import { ArcElement, Chart, DoughnutController } from "chart.js";
import { useEffect, useRef } from "react";

Chart.register(ArcElement, DoughnutController);
Object.assign(Chart.defaults, { animation: false, maintainAspectRatio: false });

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
