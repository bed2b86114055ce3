import { getErrorMessage } from "@threadmark/domain";
import { useEffect, useEffectEvent, useState } from "react";
import BottomSheet from "../../components/dialogs/BottomSheet.jsx";
import Button from "../../components/ui/Button.jsx";
import EmptyState from "../../components/ui/EmptyState.jsx";
import { useServices } from "../../hooks/useServices.js";

/** Reads one tag for as long as it is mounted and the app is in the foreground. */
function NfcListener({ onRead, onError, onCancel }) {
  const { appState, nfc } = useServices();
  const handleResult = useEffectEvent((uid) => (uid ? onRead(uid) : onCancel()));
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    let isMounted = true;
    nfc.readUid({ signal: controller.signal }).then(
      (uid) => isMounted && handleResult(uid),
      (error) => isMounted && handleError(error),
    );
    const stopWatching = appState.watchForeground(
      (isForeground) => isForeground || controller.abort(),
    );
    return () => {
      isMounted = false;
      stopWatching();
      controller.abort();
    };
  }, [appState, nfc]);

  return (
    <EmptyState
      compact
      icon="cellphone-nfc"
      title="Ready to read"
      message="Hold your phone still against the tag."
    />
  );
}

export default function NfcSheet({ isSwitchedOff, onRead, onEnterCode, onDismiss }) {
  const { haptics, nfc, system } = useServices();
  const [readError, setReadError] = useState(null);
  const error = isSwitchedOff ? { code: "nfc_off" } : readError;

  function handleError(newError) {
    haptics.signalError();
    setReadError(newError);
  }

  function getRecoveryAction() {
    if (isSwitchedOff) return { label: "Open NFC settings", onPress: () => nfc.openSettings() };
    if (error.code === "nfc_read_failed")
      return { label: "Try again", onPress: () => setReadError(null) };
    return { label: "Open settings", onPress: () => system.openSettings() };
  }

  return (
    <BottomSheet
      visible
      title="Read an NFC tag"
      footer={<Button label="Enter code instead" variant="outline" onPress={onEnterCode} />}
      onDismiss={onDismiss}
    >
      {error ? (
        <EmptyState
          compact
          icon="nfc-variant-off"
          tone="warning"
          title="No tag was read"
          message={getErrorMessage(error)}
          action={getRecoveryAction()}
        />
      ) : (
        <NfcListener onRead={onRead} onError={handleError} onCancel={onDismiss} />
      )}
    </BottomSheet>
  );
}
