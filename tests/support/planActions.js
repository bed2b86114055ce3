import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  buildFrame,
  getFitCamera,
  getPoint,
} from "@threadmark/mobile/src/components/drawing/planGeometry.js";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

export const PLAN_VIEWPORT = { width: 390, height: 700 };

/** Jest has no layout, and a plan draws nothing until it knows its size. */
export async function layOutPlan() {
  const plan = await screen.findByTestId("plan");
  fireEvent(plan, "layout", { nativeEvent: { layout: { x: 0, y: 0, ...PLAN_VIEWPORT } } });
  await screen.findByTestId("plan-image");
}

/** Taps at `point`, in dp from the viewport's top left. */
export async function tapPlanPoint(point) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId("plan-tap"), [
      { state: State.BEGAN, ...point },
      { state: State.ACTIVE, ...point },
      { state: State.END, ...point },
    ]);
  });
}

/** Taps `position` (`{ x, y }` from 0 to 1, or a pin) on a plan that has not been zoomed or moved. */
export function tapPlan(drawing, position) {
  const frame = buildFrame(drawing, PLAN_VIEWPORT);
  return tapPlanPoint(getPoint(frame, getFitCamera(frame), position));
}

/** Activates a marker by its accessible name, as a screen reader does. */
export async function activateMarker(name) {
  const marker = await screen.findByRole("button", { name });
  fireEvent(marker, "accessibilityAction", { nativeEvent: { actionName: "activate" } });
}
