export const TAGS_ERROR_MESSAGES = {
  nfc_off: "NFC is switched off. Switch it on in your phone's settings, or enter the code.",
  nfc_denied:
    "Threadmark needs NFC to read the tag on an asset. Allow it in your phone's settings, or enter the code.",
  nfc_read_failed: "The tag could not be read. Hold your phone still against it and try again.",
};
