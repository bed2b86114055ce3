import { Link } from "react-router-dom";

/** A headline figure. With `to`, it is a link to the rows behind the figure. */
export default function MetricCard({ label, value, caption, tone, to }) {
  const Container = to ? Link : "div";
  const text = value.toLocaleString("en-GB");
  return (
    <Container className="card metric-card" to={to}>
      <span className="caption">{label}</span>
      <span
        className={`metric-value ${tone ? `tone-${tone}` : ""}`}
        style={{ "--character-count": text.length }}
      >
        {text}
      </span>
      <span className="caption">{caption}</span>
    </Container>
  );
}
