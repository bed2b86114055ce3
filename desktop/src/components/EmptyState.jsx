import Icon from "./Icon.jsx";

/** Says why there is nothing to show. `children` is the action to take next. */
export default function EmptyState({ icon, tone = "primary", title, message, children }) {
  return (
    <section className="card empty-state" role={tone === "danger" ? "alert" : undefined}>
      <span className={`empty-state-icon tone-${tone}`}>
        <Icon name={icon} />
      </span>
      <h2>{title}</h2>
      <p className="secondary">{message}</p>
      {children}
    </section>
  );
}
