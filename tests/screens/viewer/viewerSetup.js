import { screen, waitFor } from "@testing-library/react-native";
import { createScenario } from "../../support/fixtures.js";
import { openViewer } from "../../support/planActions.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton } from "../../support/screenActions.js";

export const CENTER = { x: 0.5, y: 0.5 };
export const DOORS = [
  { asset_ref: "FD-401", x: 0.2, y: 0.2 },
  { asset_ref: "FD-402", x: 0.8, y: 0.2, description: "Bin store" },
];

export const findButton = (name) => screen.findByRole("button", { name });
export const queryButton = (name) => screen.queryByRole("button", { name });
export const listMarkerNames = () =>
  screen
    .queryAllByTestId("plan-marker")
    .map((marker) => marker.props["aria-label"])
    .sort();

/** Signs in and opens a drawing that has `pins`. `prepare(scenario)` runs before the sign-in. */
export async function openDrawing({ role = "operative", pins = DOORS, prepare, ...options } = {}) {
  const scenario = await createScenario(options);
  const storedPins = await Promise.all(pins.map(scenario.addPin));
  await prepare?.(scenario, storedPins);
  const phone = await renderAppAs(await scenario.addMember(role));
  await openViewer(phone, scenario.drawing);
  await waitFor(() => expect(screen.queryByText("Loading pins")).not.toBeOnTheScreen());
  return { ...scenario, phone, pins: storedPins };
}

export async function chooseMenuItem(name) {
  await pressButton("More options");
  await pressButton(name);
}
