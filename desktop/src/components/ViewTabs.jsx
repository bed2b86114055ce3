/** Switches between the views of one card. `views` maps each key to its label. */
export default function ViewTabs({ label, views, value, onChange }) {
  return (
    <div className="view-tabs" role="group" aria-label={label}>
      {Object.entries(views).map(([key, text]) => (
        <button key={key} aria-pressed={key === value} onClick={() => onChange(key)}>
          {text}
        </button>
      ))}
    </div>
  );
}
