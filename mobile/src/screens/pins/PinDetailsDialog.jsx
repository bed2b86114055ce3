import { zodResolver } from "@hookform/resolvers/zod";
import { createPinDetailsSchema } from "@threadmark/domain";
import { useForm } from "react-hook-form";
import FormDialog from "../../components/dialogs/FormDialog.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import { useAction } from "../../hooks/useAction.js";

/** Edits the reference and description of `pin`, which is one of the drawing's `pins` or a new one. */
export default function PinDetailsDialog({ pin, pins, onSubmit, onDismiss, ...dialogProps }) {
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { asset_ref: pin.asset_ref, description: pin.description },
    resolver: zodResolver(createPinDetailsSchema(pins, pin.id)),
  });
  const save = useAction(async (details) => {
    await onSubmit(details);
    onDismiss();
  });
  const handleSave = handleSubmit((details) => save.run(details));

  return (
    <FormDialog
      visible
      isDirty={formState.isDirty}
      busy={save.isRunning}
      error={save.error}
      onSubmit={handleSave}
      onDismiss={onDismiss}
      {...dialogProps}
    >
      <ControlledTextField
        control={control}
        name="asset_ref"
        label="Asset reference"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("description")}
      />
      <ControlledTextField
        control={control}
        name="description"
        label="Description"
        help="Optional. For example, Flat 14 entrance."
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
    </FormDialog>
  );
}
