import { useEffect, useEffectEvent } from "react";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import { useServices } from "../../hooks/useServices.js";
import TransferStatus from "./TransferStatus.jsx";
import { useDiscardPrompt } from "./useDiscardPrompt.jsx";

/**
 * The save button, progress and error of a `useFileSubmission`. Leaving the screen asks first, until
 * the submission is saved and `onSaved` is called.
 */
export default function UploadFooter({ label, submission, disabled, onPress, onSaved }) {
  const { haptics } = useServices();
  const { isRunning, isSaved, progress, error } = submission;
  const { discardPrompt } = useDiscardPrompt(!isSaved);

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
      {discardPrompt}
    </>
  );
}
