import { InputText } from "primereact/inputtext";
import { useEffect, useEffectEvent, useState } from "react";

const TYPING_DELAY_MS = 300;

/** A labelled input that reports its text once typing pauses, if `isValid`; null when empty. */
export default function TypedFilter({ label, value, isValid, onChange, ...inputProps }) {
  const [draft, setDraft] = useState({ text: value ?? "", baseValue: value });
  if (draft.baseValue !== value) setDraft({ text: value ?? "", baseValue: value });
  const { text } = draft;
  const isAccepted = text === "" || (isValid?.(text) ?? true);

  const commitText = useEffectEvent(() => {
    if (isAccepted && text !== (value ?? "")) onChange(text || null);
  });
  useEffect(() => {
    const timeoutId = setTimeout(() => commitText(), TYPING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return (
    <label className="field">
      {label}
      <InputText
        value={text}
        aria-invalid={!isAccepted}
        onChange={(event) => setDraft({ text: event.target.value, baseValue: value })}
        onBlur={() => isAccepted || setDraft({ text: value ?? "", baseValue: value })}
        {...inputProps}
      />
    </label>
  );
}
