export const TAGS_ERROR_MESSAGES = {
  tag_code_empty: "Enter the code that is printed on the label.",
  tag_code_too_long: "That code holds too much text to be a tag. Use another label.",
  tag_in_use: ({ asset_ref }) => `This tag is already on ${asset_ref}.`,
  tag_restricted:
    "This tag is on a pin that you do not have access to. Ask an admin for access, or use another tag.",
  tag_pin_archived: "This pin is archived. Restore it before you attach a tag.",
  nfc_off: "NFC is switched off. Switch it on in your phone's settings, or enter the code.",
  nfc_denied:
    "Threadmark needs NFC to read the tag on an asset. Allow it in your phone's settings, or enter the code.",
  nfc_read_failed: "The tag could not be read. Hold your phone still against it and try again.",
};
