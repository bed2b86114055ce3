import { useController } from "react-hook-form";
import TextField from "./TextField.jsx";

export default function ControlledTextField({ control, name, rules, error, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={String(value ?? "")}
      error={fieldState.error?.message ?? error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
