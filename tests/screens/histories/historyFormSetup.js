import { screen } from "@testing-library/react-native";
import { createScenario } from "../../support/fixtures.js";
import { openHistoryForm, waitForHistories } from "../../support/historyFormActions.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";

export const CLOSES = { key: "closes", label: "Closes fully", type: "check", required: true };
export const GAP = {
  key: "gap",
  label: "Head gap",
  type: "number",
  unit: "mm",
  min: "2",
  max: "4",
};
export const NOTES = { key: "notes", label: "Notes", type: "text" };
export const PHOTO = { key: "door_photo", label: "Door photo", type: "photo", required: true };

/** Signs in and opens a new pin's form. `prepare(scenario)` runs before the sign-in. */
export async function openForm(fields = [CLOSES, GAP, NOTES], { prepare, ...options } = {}) {
  const scenario = await createScenario({ template: { fields }, ...options });
  const pin = await scenario.addPin();
  await prepare?.(scenario);
  const phone = await renderAppAs(await scenario.addMember("operative"));
  await openHistoryForm(phone, pin);
  return { ...scenario, pin, phone };
}

export async function submitAndRead(pin, count = 1) {
  await pressButton("Submit");
  return (await waitForHistories(pin, count)).sort((left, right) =>
    right.created_at.localeCompare(left.created_at),
  )[0];
}

export const waitForFormToClose = () => waitUntil(() => !screen.queryByText("Outcome *"));
