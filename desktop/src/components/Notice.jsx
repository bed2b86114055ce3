import Icon from "./Icon.jsx";

const ICONS_BY_TONE = {
  primary: "info-circle",
  success: "check-circle",
  warning: "exclamation-triangle",
  danger: "exclamation-circle",
};

export default function Notice({ tone, children }) {
  return (
    <div className={`notice tone-${tone}`} role={tone === "danger" ? "alert" : "status"}>
      <Icon name={ICONS_BY_TONE[tone]} />
      <div>{children}</div>
    </div>
  );
}
