import { zodResolver } from "@hookform/resolvers/zod";
import { parseFloorLevel, SITE_LEVELS } from "@threadmark/domain";
import { mapValues } from "es-toolkit";
import { useState } from "react";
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
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: mapValues(detailsSchema.shape, (_schema, field) =>
      String(initialValues[field] ?? ""),
    ),
    resolver: createResolver(detailsSchema),
  });

  // A new floor's level follows its name until the user edits the level.
  const [isLevelSuggested, setIsLevelSuggested] = useState(
    collection === "floors" && !initialValues.id,
  );

  function suggestLevel({ target }) {
    const level = parseFloorLevel(target.value) ?? initialValues.level;
    if (isLevelSuggested) setValue("level", String(level));
  }
  const changeHandlers = { name: suggestLevel, level: () => setIsLevelSuggested(false) };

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
        <ControlledTextField
          key={field}
          control={control}
          name={field}
          rules={{ onChange: changeHandlers[field] }}
          {...FIELD_PROPS[field]}
        />
      ))}
    </FormDialog>
  );
}
