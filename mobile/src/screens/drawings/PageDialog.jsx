import { useState } from "react";
import FormDialog from "../../components/dialogs/FormDialog.jsx";
import TextField from "../../components/inputs/TextField.jsx";

export default function PageDialog({ pageCount, onSelect, onDismiss }) {
  const [text, setText] = useState("");
  const [error, setError] = useState(null);

  function handleSubmit() {
    const pageNumber = Number(text);
    if (!Number.isInteger(pageNumber) || pageNumber < 1 || pageNumber > pageCount) {
      setError(`Enter a page from 1 to ${pageCount}`);
      return;
    }
    onDismiss();
    onSelect(pageNumber);
  }

  return (
    <FormDialog
      visible
      title="Go to a page"
      submitLabel="Show page"
      onSubmit={handleSubmit}
      onDismiss={onDismiss}
    >
      <TextField
        autoFocus
        label="Page number"
        suffix={`of ${pageCount}`}
        keyboardType="number-pad"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
    </FormDialog>
  );
}
