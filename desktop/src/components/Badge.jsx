import Icon from "./Icon.jsx";

const ICONS_BY_TONE = { primary: "minus", success: "check", warning: "wrench", neutral: "lock" };

export function ToneGlyph({ tone }) {
  // PrimeIcons has no bare exclamation mark.
  if (tone === "danger") return <i className="exclamation-glyph" aria-hidden="true" />;
  return <Icon name={ICONS_BY_TONE[tone]} />;
}

export default function Badge({ tone, icon, children }) {
  return (
    <span className={`badge tone-${tone}`}>
      {icon ? <Icon name={icon} /> : <ToneGlyph tone={tone} />}
      {children}
    </span>
  );
}
