import ConfirmDialog from "./ConfirmDialog.jsx";

/** Asks before typed work is thrown away. Takes ConfirmDialog's props. */
export default function DiscardDialog(dialogProps) {
  return (
    <ConfirmDialog
      destructive
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...dialogProps}
    />
  );
}
