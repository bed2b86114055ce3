import { zodResolver } from "@hookform/resolvers/zod";
import { documentDetailsSchema } from "@threadmark/domain";
import { useForm } from "react-hook-form";
import FormDialog from "../../components/dialogs/FormDialog.jsx";
import { useCommand } from "../../hooks/useCommand.js";
import DocumentFields from "./DocumentFields.jsx";

export default function EditDocumentDialog({ document, onDismiss }) {
  const command = useCommand("updateDocument");
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(documentDetailsSchema),
    defaultValues: documentDetailsSchema.parse(document),
  });

  async function handleSave(details) {
    const { error } = await command.run({ ...details, document_id: document.id });
    if (!error) onDismiss();
  }

  return (
    <FormDialog
      visible
      title="Edit details"
      isDirty={formState.isDirty}
      busy={command.isRunning}
      error={command.error}
      onSubmit={handleSubmit(handleSave)}
      onDismiss={onDismiss}
    >
      <DocumentFields control={control} />
    </FormDialog>
  );
}
