import { zodResolver } from "@hookform/resolvers/zod";
import { mapValues } from "es-toolkit";
import { useForm } from "react-hook-form";
import FormDialog from "../../../components/dialogs/FormDialog.jsx";
import { useToast } from "../../../components/ui/useToast.js";
import AccountFields from "../AccountFields.jsx";

/** A field for each key of `schema`. `action`, as from `useAction`, is run with their values. */
export default function AccountFormDialog({
  schema,
  initialValues,
  action,
  successMessage,
  onDismiss,
  ...dialogProps
}) {
  const showToast = useToast();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { ...mapValues(schema.shape, () => ""), ...initialValues },
    resolver: zodResolver(schema),
  });

  const handleSave = handleSubmit(async (values) => {
    const { error } = await action.run(values);
    if (error?.code === "wrong_credentials") {
      action.clearError();
      setError("current_password", { message: "That is not your password" });
    }
    if (error) return;
    if (successMessage) showToast(successMessage);
    onDismiss();
  });

  function handleDismiss() {
    action.clearError();
    onDismiss();
  }

  return (
    <FormDialog
      visible
      isDirty={formState.isDirty}
      busy={action.isRunning}
      error={action.error}
      onSubmit={handleSave}
      onDismiss={handleDismiss}
      {...dialogProps}
    >
      <AccountFields control={control} schema={schema} />
    </FormDialog>
  );
}
