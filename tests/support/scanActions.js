import { getScope, getTagId } from "@threadmark/domain";
import { act } from "@testing-library/react-native";
import { writeDocument } from "./emulatorClient.js";
import { waitUntil } from "./waitUntil.js";

/** Stores a tag on `pin`. `code` must be normalised. */
export function createTag(pin, code, kind = "qr") {
  const id = getTagId(pin.company_id, code);
  return writeDocument("tags", { id, ...getScope(pin), code, kind, pin_id: pin.id });
}

/** Holds a QR code in front of the camera, which reports it `callbackCount` times in one tick. */
export async function scanQrCode({ controls }, text, callbackCount = 1) {
  await waitUntil(controls.isCameraScanning);
  act(() => {
    for (let index = 0; index < callbackCount; index += 1) controls.scanBarcode(text);
  });
}
