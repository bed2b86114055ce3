import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import { useServices } from "../../hooks/useServices.js";
import TransferStatus from "./TransferStatus.jsx";

/**
 * The save button, progress and error of a `useFileSubmission`. Leaving the screen asks first, until
 * the submission is saved and `onSaved` is called.
 */
export default function UploadFooter({ label, submission, disabled, onPress, onSaved }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { isRunning, isSaved, progress, error } = submission;
  const [leaveAction, setLeaveAction] = useState(null);

  usePreventRemove(!isSaved, ({ data }) => setLeaveAction(data.action));

  const handleSaved = useEffectEvent(() => {
    haptics.signalSuccess();
    onSaved();
  });
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  return (
    <>
      <ActionFooter
        summary={<TransferStatus label="Uploading" progress={progress} error={error} />}
      >
        <Button
          label={label}
          loading={isRunning}
          disabled={disabled || isSaved}
          onPress={() => onPress()}
        />
      </ActionFooter>
      <ConfirmDialog
        visible={leaveAction !== null && !isSaved}
        destructive
        title="Discard this upload?"
        message="It has not been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(leaveAction)}
        onDismiss={() => setLeaveAction(null)}
      />
    </>
  );
}
