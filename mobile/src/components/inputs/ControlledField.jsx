import { useController } from "react-hook-form";

/** Binds the field `as`, which takes `value`, `onChange` and `error`, to a form. */
export default function ControlledField({
  as: FieldComponent,
  control,
  name,
  onChange,
  ...fieldProps
}) {
  const { field, fieldState } = useController({ control, name });

  function handleChange(value) {
    onChange?.(value);
    field.onChange(value);
  }

  return (
    <FieldComponent
      value={field.value}
      error={fieldState.error?.message}
      onChange={handleChange}
      {...fieldProps}
    />
  );
}
