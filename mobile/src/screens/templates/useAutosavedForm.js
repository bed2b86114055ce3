import { cloneDeep } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";

/** A form with no Save button: `onChange(values)` follows each edit. */
export function useAutosavedForm(defaultValues, onChange) {
  const form = useForm({ defaultValues });
  const { subscribe } = form;
  // react-hook-form mutates its values, and the store freezes what it is given.
  const handleChange = useEffectEvent(({ name, values }) => {
    if (name) onChange(cloneDeep(values));
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => handleChange(state) }),
    [subscribe],
  );
  return form;
}
