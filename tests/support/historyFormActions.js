import { fireEvent, screen } from "@testing-library/react-native";
import { STARTER_TEMPLATES } from "@threadmark/domain";
import { listDocuments } from "./emulatorClient.js";
import { pressButton } from "./screenActions.js";
import { waitUntil } from "./waitUntil.js";

export const ROUTINE_DOOR_CHECK = STARTER_TEMPLATES.find(
  ({ name }) => name === "Routine door check",
);

export function getPinParams(pin) {
  return { site_id: pin.site_id, drawing_id: pin.drawing_id, pin_id: pin.id };
}

export async function openHistoryForm(phone, pin) {
  phone.navigate("HistoryForm", getPinParams(pin));
  await screen.findByRole("button", { name: "Save for later" });
}

/** Presses the answer `choice` of the question `label`; the outcome's label is "Outcome". */
export async function chooseAnswer(label, choice) {
  fireEvent.press(await screen.findByRole("radio", { name: `${label}: ${choice}` }));
}

export async function takePhoto(label = "Photos and video") {
  await pressButton(`Add to ${label}`);
  await pressButton("Take photo");
  await pressButton("Keep");
  await waitUntil(() => !screen.queryByRole("button", { name: "Keep" }));
}

/** The pin's histories, once the server has applied `count` of them. */
export function waitForHistories(pin, count = 1) {
  return waitUntil(async () => {
    const histories = await listDocuments("histories", { pin_id: pin.id });
    return histories.filter((history) => history.effective_at).length >= count && histories;
  });
}
