import { zodResolver } from "@hookform/resolvers/zod";
import { SITE_LEVELS } from "@threadmark/domain";
import { mapValues } from "es-toolkit";
import { useForm } from "react-hook-form";
import FormDialog from "../../components/dialogs/FormDialog.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";

const FIELD_PROPS = {
  name: { label: "Name", autoFocus: true, autoCapitalize: "words" },
  address: { label: "Address", autoCapitalize: "words", autoComplete: "off" },
  // The number pad has no minus sign on iOS.
  level: {
    label: "Level",
    help: "0 is the ground floor, and -1 a basement.",
    keyboardType: "numbers-and-punctuation",
  },
};

function createResolver(detailsSchema) {
  const resolve = zodResolver(detailsSchema);
  const parseLevel = (text) => (text.trim() === "" ? null : Number(text));
  return (values, ...resolverArguments) =>
    resolve(
      "level" in values ? { ...values, level: parseLevel(values.level) } : values,
      ...resolverArguments,
    );
}

/** The editable fields of a location in `collection`. `command` is from `useCommand`. */
export default function LocationDialog({
  collection,
  title,
  initialValues,
  command,
  onSubmit,
  onDismiss,
}) {
  const { detailsSchema } = SITE_LEVELS[collection];
  const { control, formState, handleSubmit } = useForm({
    defaultValues: mapValues(detailsSchema.shape, (_schema, field) =>
      String(initialValues[field] ?? ""),
    ),
    resolver: createResolver(detailsSchema),
  });

  const handleSave = handleSubmit(async (details) => {
    const { error } = await onSubmit(details);
    if (!error) onDismiss();
  });

  function handleDismiss() {
    command.clearError();
    onDismiss();
  }

  return (
    <FormDialog
      visible
      title={title}
      isDirty={formState.isDirty}
      busy={command.isRunning}
      error={command.error}
      onSubmit={handleSave}
      onDismiss={handleDismiss}
    >
      {Object.keys(detailsSchema.shape).map((field) => (
        <ControlledTextField key={field} control={control} name={field} {...FIELD_PROPS[field]} />
      ))}
    </FormDialog>
  );
}
