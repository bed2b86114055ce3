import { Link } from "react-router-dom";

/** A headline figure. With `to`, it is a link to the rows behind the figure. */
export default function MetricCard({ label, value, caption, tone, to }) {
  const Container = to ? Link : "div";
  return (
    <Container className="card metric-card" to={to}>
      <span className="caption">{label}</span>
      <span className={`metric-value ${tone ? `tone-${tone}` : ""}`}>
        {value.toLocaleString("en-GB")}
      </span>
      <span className="caption">{caption}</span>
    </Container>
  );
}
