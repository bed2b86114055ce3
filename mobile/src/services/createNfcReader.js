import { AppError } from "@threadmark/domain";

const ISO_15693_ANDROID_TECHNOLOGY = "android.nfc.tech.NfcV";

/** Android gives an ISO 15693 UID least significant byte first. Every other UID agrees with iOS. */
function getUid({ id, techTypes = [] }) {
  const bytes = id.toUpperCase().match(/../g);
  return (techTypes.includes(ISO_15693_ANDROID_TECHNOLOGY) ? bytes.reverse() : bytes).join("");
}

/** The `nfc` service, over react-native-nfc-manager. */
export function createNfcReader({ default: manager, NfcAdapter, NfcError, NfcTech }) {
  const technologies = [NfcTech.NfcA, NfcTech.NfcV, NfcTech.IsoDep];
  const requestOptions = {
    alertMessage: "Hold the top of your phone against the tag.",
    // Without reader mode, Android pauses the activity to deliver a tag, which cancels the read.
    isReaderModeEnabled: true,
    readerModeFlags:
      NfcAdapter.FLAG_READER_NFC_A |
      NfcAdapter.FLAG_READER_NFC_B |
      NfcAdapter.FLAG_READER_NFC_V |
      NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
  };
  let previousSession = Promise.resolve();

  async function requestUid() {
    await manager.requestTechnology(technologies, requestOptions);
    return getUid(await manager.getTag({ readNdef: false }));
  }

  function toReadError(error) {
    if (error instanceof NfcError.RadioDisabled) return new AppError("nfc_off", "NFC is disabled");
    const code = error instanceof NfcError.SecurityViolation ? "nfc_denied" : "nfc_read_failed";
    return new AppError(code, `NFC read failed: ${error.message}`);
  }

  async function runSession(signal) {
    const cancellation = new Promise((resolve) => {
      signal.addEventListener("abort", () => resolve(null));
    });
    try {
      await manager.start();
      // A cancellation that overtook its own request leaves that request open.
      await manager.cancelTechnologyRequest();
      return signal.aborted ? null : await Promise.race([requestUid(), cancellation]);
    } catch (error) {
      if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) return null;
      throw toReadError(error);
    }
  }

  return {
    /** "ready", "off" or "unsupported". */
    async getAvailability() {
      if (!(await manager.isSupported())) return "unsupported";
      return (await manager.isEnabled()) ? "ready" : "off";
    },

    /** The tag's UID in hexadecimal, or null when cancelled. Sessions never overlap. */
    readUid({ signal }) {
      const result = previousSession.then(() => runSession(signal));
      previousSession = Promise.allSettled([result]).then(() => manager.cancelTechnologyRequest());
      return result;
    },

    openSettings: () => manager.goToNfcSetting(),
  };
}
