export default function CheckboxField({ label, caption, ...inputProps }) {
  return (
    <label className="choice">
      <input type="checkbox" {...inputProps} />
      <span>
        {label}
        <span className="caption">{caption}</span>
      </span>
    </label>
  );
}
