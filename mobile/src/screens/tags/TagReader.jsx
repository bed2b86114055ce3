import { useIsFocused, useNavigation } from "@react-navigation/native";
import { getErrorMessage, normalizeTagCode } from "@threadmark/domain";
import { useState } from "react";
import FormButtons from "../../components/form/FormButtons.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useForegroundValue } from "../../hooks/useForegroundValue.js";
import { useServices } from "../../hooks/useServices.js";
import AppScreen from "../shared/AppScreen.jsx";
import EnterCodeDialog from "./EnterCodeDialog.jsx";
import NfcSheet from "./NfcSheet.jsx";
import QrScanner from "./QrScanner.jsx";
import ScanNoticeSheet from "./ScanNoticeSheet.jsx";

const PERMISSION_MESSAGE =
  "Threadmark uses the camera to read the QR code on an asset's label. You can also enter the code that is printed on it.";

/**
 * A screen that reads a tag by camera, NFC or keyboard, and calls `onTag({ code, kind })` once for it.
 * `onTag` may resolve with a notice for ScanNoticeSheet; reading resumes when that is dismissed.
 */
export default function TagReader({
  submitLabel,
  summary,
  isPaused = false,
  onTag,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics, nfc } = useServices();
  const [nfcAvailability] = useForegroundValue(nfc.getAvailability, "unsupported");
  // "camera", "nfc" or "keyboard".
  const [input, setInput] = useState("camera");
  const [typedText, setTypedText] = useState("");
  const [notice, setNotice] = useState(null);

  // The camera reports one code several times at once; useAction joins them into one run.
  const lookup = useAction(async (text, kind) => {
    setInput("camera");
    setTypedText(kind === "label" ? text : "");
    let newNotice;
    try {
      newNotice = await onTag({ code: normalizeTagCode(text), kind });
    } catch (error) {
      newNotice = {
        icon: "alert-circle-outline",
        tone: "danger",
        title: "That did not work",
        message: getErrorMessage(error),
      };
    }
    if (newNotice) haptics.signalError();
    else haptics.signalSuccess();
    setNotice(newNotice ?? null);
    if (!newNotice) setTypedText("");
  });

  function handleScan(text) {
    if (input === "camera" && !notice && !isPaused && navigation.isFocused())
      lookup.run(text, "qr");
  }

  const buildInputButton = (inputName, label, icon) => ({
    label,
    icon,
    variant: "outline",
    disabled: lookup.isRunning,
    onPress: () => setInput(inputName),
  });
  const buttons = [
    ["ready", "off"].includes(nfcAvailability) && buildInputButton("nfc", "Read NFC", "nfc"),
    buildInputButton("keyboard", "Enter code", "keyboard-outline"),
  ];
  const footer = (
    <ActionFooter summary={summary}>
      <FormButtons buttons={buttons} />
    </ActionFooter>
  );

  return (
    <AppScreen footer={footer} {...screenProps}>
      <QrScanner
        // An iPhone cannot read NFC while its camera runs.
        isActive={isFocused && input !== "nfc"}
        isBusy={lookup.isRunning}
        hint={lookup.isRunning ? "Looking up the tag…" : "Point the camera at a QR code"}
        permissionMessage={PERMISSION_MESSAGE}
        onScan={handleScan}
      />
      {isFocused && input === "nfc" && (
        <NfcSheet
          isSwitchedOff={nfcAvailability === "off"}
          onRead={(uid) => lookup.run(uid, "nfc")}
          onEnterCode={() => setInput("keyboard")}
          onDismiss={() => setInput("camera")}
        />
      )}
      {input === "keyboard" && (
        <EnterCodeDialog
          initialText={typedText}
          submitLabel={submitLabel}
          onSubmit={(text) => lookup.run(text, "label")}
          onDismiss={() => setInput("camera")}
        />
      )}
      {isFocused && notice && <ScanNoticeSheet {...notice} onDismiss={() => setNotice(null)} />}
      {children}
    </AppScreen>
  );
}
