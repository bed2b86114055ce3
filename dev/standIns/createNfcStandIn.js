const NfcError = {
  UserCancel: class extends Error {},
  Timeout: class extends Error {},
  RadioDisabled: class extends Error {},
  SecurityViolation: class extends Error {},
};

/**
 * The part of react-native-nfc-manager that `createNfcReader` uses, and `controls` that play the
 * tag. Like the native module, it refuses a request until the previous one is cancelled.
 */
export function createNfcStandIn() {
  let availability = "ready";
  let openRequest = null;
  let currentTag = null;

  const manager = {
    start: async () => {},
    isSupported: async () => availability !== "unsupported",
    isEnabled: async () => availability !== "off",
    goToNfcSetting: async () => {
      availability = "ready";
    },
    requestTechnology: () =>
      new Promise((resolve, reject) => {
        if (availability === "denied") reject(new NfcError.SecurityViolation());
        else if (openRequest) reject(new Error("Duplicated registration"));
        else openRequest = { resolve, reject };
      }),
    getTag: async () => currentTag,
    async cancelTechnologyRequest() {
      openRequest?.reject(new NfcError.UserCancel());
      openRequest = null;
    },
  };

  return {
    library: { default: manager, NfcError, NfcAdapter: {}, NfcTech: {} },
    controls: {
      /** "ready", "off", "unsupported" or "denied". */
      setNfcAvailability(newAvailability) {
        availability = newAvailability;
      },
      isNfcListening: () => openRequest !== null,
      /** `tag` is as the library reports it: `{ id }`, with `techTypes` on Android. */
      presentNfcTag(tag) {
        currentTag = tag;
        openRequest.resolve();
      },
    },
  };
}
