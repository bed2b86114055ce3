import { identity } from "es-toolkit";
import { InputText } from "primereact/inputtext";
import { useEffect, useEffectEvent, useId, useState } from "react";

const TYPING_DELAY_MS = 300;

/**
 * A labelled input that reports its value once typing pauses; null when it is empty. `parseText`
 * returns null for text that is not a value, and `hint` then says what is. `children` sit inside it.
 */
export default function TypedFilter({
  label,
  value,
  parseText = identity,
  formatValue = identity,
  hint,
  onChange,
  children,
  ...inputProps
}) {
  const inputId = useId();
  const [draft, setDraft] = useState(null);
  if (draft && draft.baseValue !== value) setDraft(null);
  const savedText = value ? formatValue(value) : "";
  const text = draft?.text ?? savedText;
  const typedValue = text === "" ? null : parseText(text);
  const isInvalid = text !== "" && typedValue === null;

  const commitText = useEffectEvent(() => {
    if (!isInvalid && typedValue !== value) onChange(typedValue);
  });
  useEffect(() => {
    if (!draft) return undefined;
    const timeoutId = setTimeout(() => commitText(), TYPING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [draft]);

  return (
    <div className="field">
      <label htmlFor={inputId}>{label}</label>
      <InputText
        id={inputId}
        value={text}
        autoComplete="off"
        aria-invalid={isInvalid}
        aria-describedby={isInvalid ? `${inputId}-hint` : undefined}
        onChange={(event) => setDraft({ text: event.target.value, baseValue: value })}
        {...inputProps}
      />
      {children}
      {isInvalid && (
        <span id={`${inputId}-hint`} className="field-hint">
          {hint}
        </span>
      )}
    </div>
  );
}
