export default function TwoLineCell({ caption, children }) {
  return (
    <span className="two-line-cell">
      {children}
      <span className="caption">{caption}</span>
    </span>
  );
}
