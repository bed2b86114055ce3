import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";

/** The questions of `useFormExit`. */
export default function LeaveDialogs({ exit, assetRef }) {
  const { prompt, discardAction } = exit;
  const sharedProps = {
    cancelLabel: "Keep editing",
    busy: discardAction.isRunning,
    error: discardAction.error,
    onDismiss: exit.dismissPrompt,
  };
  return (
    <>
      <ConfirmDialog
        visible={prompt?.kind === "leave"}
        title="Save for later?"
        message={`This history is not submitted. A saved draft stays on this phone, under ${assetRef}.`}
        confirmLabel="Save for later"
        secondaryAction={{ label: "Discard", tone: "danger", onPress: () => discardAction.run() }}
        onConfirm={() => exit.saveAndLeave(prompt.navigate)}
        {...sharedProps}
      />
      <ConfirmDialog
        destructive
        visible={prompt?.kind === "discard"}
        title="Discard this draft?"
        message="Its answers, photos and videos will be deleted from this phone."
        confirmLabel="Discard"
        onConfirm={discardAction.run}
        {...sharedProps}
      />
    </>
  );
}
