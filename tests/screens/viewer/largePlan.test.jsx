import { act, render, screen } from "@testing-library/react-native";
import ZoomablePlan from "@threadmark/mobile/src/components/drawing/ZoomablePlan.jsx";
import ThemeProvider from "@threadmark/mobile/src/components/ui/ThemeProvider.jsx";
import { range } from "es-toolkit";
import { createRef, Profiler } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getPlanZoom, layOutPlan } from "../../support/planActions.js";
import { waitUntil } from "../../support/waitUntil.js";

const PLAN = { width_px: 4096, height_px: 2896 };
const PINS = range(5000).map((index) => ({
  id: `pin-${index}`,
  asset_ref: `FD-${index}`,
  status: index === 2525 ? "defect" : "compliant",
  x: (index % 100) / 99,
  y: Math.floor(index / 100) / 49,
}));

const listMarkerNames = () =>
  screen.getAllByTestId("plan-marker").map((marker) => marker.props["aria-label"]);

// fireGestureHandler always plays a gesture to its end, and these tests look at its middle.
const fireGestureStep = (testId, callbackName, event) =>
  act(async () => getByGestureTestId(testId).handlers[callbackName](event));

async function renderPlan() {
  const [planRef, onRender] = [createRef(), jest.fn()];
  render(
    <GestureHandlerRootView>
      <ThemeProvider>
        <Profiler id="plan" onRender={onRender}>
          <ZoomablePlan ref={planRef} plan={PLAN} uri="file:///plan.png" pins={PINS} />
        </Profiler>
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
  await layOutPlan();
  return { planRef, onRender };
}

test("5,000 pins mount at most 150 markers at every zoom step", async () => {
  const { planRef } = await renderPlan();
  for (let step = 0; step < 6; step += 1) {
    expect(listMarkerNames().length).toBeLessThanOrEqual(150);
    await act(async () => planRef.current.zoomBy(2));
  }
  expect(listMarkerNames()).toContain("FD-2450, Compliant");
});

test("a cluster says that it holds a defect", async () => {
  await renderPlan();
  expect(listMarkerNames().filter((name) => name.includes("defect"))).toEqual([
    expect.stringMatching(/^\d+ pins, 1 defect$/),
  ]);
});

test("React renders after a pinch and drag, and not during it", async () => {
  const { onRender } = await renderPlan();
  await act(async () => {});
  onRender.mockClear();

  await fireGestureStep("plan-pan", "onBegin", { x: 200, y: 350 });
  for (let step = 0; step < 20; step += 1) {
    await fireGestureStep("plan-pinch", "onChange", { scaleChange: 1.1, focalX: 200, focalY: 350 });
    await fireGestureStep("plan-pan", "onChange", { changeX: 3, changeY: -2 });
  }
  await fireGestureStep("plan-pinch", "onEnd");
  await waitUntil(() => getPlanZoom(PLAN) > 6);
  expect(onRender).not.toHaveBeenCalled();

  await fireGestureStep("plan-pan", "onFinalize");
  expect(onRender).toHaveBeenCalled();
});
