import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  buildFrame,
  getFitCamera,
  getPoint,
} from "@threadmark/mobile/src/components/drawing/planGeometry.js";
import { PixelRatio } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { writeObject } from "./objectStoreClient.js";
import { pressButton } from "./screenActions.js";

export const PLAN_VIEWPORT = { width: 390, height: 700 };

/** Jest has no layout, and a plan draws nothing until it knows its size. */
export async function layOutPlan() {
  const plan = await screen.findByTestId("plan");
  fireEvent(plan, "layout", { nativeEvent: { layout: { x: 0, y: 0, ...PLAN_VIEWPORT } } });
  await screen.findByTestId("plan-image");
}

/** Taps at `point`, in dp from the viewport's top left. */
async function tapPlanPoint(point) {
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

/** Stores a plan for `drawing`, opens it on `phone` and lays it out. */
export async function openViewer(phone, drawing) {
  await storePlan(drawing);
  phone.navigate("DrawingViewer", { site_id: drawing.site_id, drawing_id: drawing.id });
  await layOutPlan();
}

/** Jest decodes no image, so any bytes serve. */
export function storePlan(drawing) {
  return writeObject(drawing.file_path, Buffer.from("plan"));
}

/** From the provisional marker to a queued pin. */
export async function addPinWithTemplate(templateName) {
  await pressButton(/^Template/);
  fireEvent.press(await screen.findByRole("radio", { name: templateName }));
  await pressButton("Add pin");
}

/** The plan's present scale, as a multiple of the scale that fits it. */
export function getPlanZoom(drawing) {
  const { transform } = getAnimatedStyle(screen.getByTestId("plan-sheet"));
  return transform.at(-1).scale / PixelRatio.get() / buildFrame(drawing, PLAN_VIEWPORT).minScale;
}
