import { isEqual } from "es-toolkit";
import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getFitCamera, isZoomedFurther, panCamera, zoomCamera } from "./planGeometry.js";

const TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const DOUBLE_TAP_FACTOR = 2.5;
const DOUBLE_TAP_DELAY_MS = 220;
// A gloved finger slides as it taps.
const TAP_SLOP = 12;

/**
 * The plan's camera, which moves on the UI thread. `liveCamera` and `touchPoint` are shared values.
 * `settledCamera` is React state, and changes only while no finger is down.
 */
export function usePlanCamera(frame, initialCamera) {
  const [settledCamera, setSettledCamera] = useState(initialCamera);
  const centerX = useSharedValue(initialCamera.centerX);
  const centerY = useSharedValue(initialCamera.centerY);
  // Animating the inverse keeps a zoom's focal point still throughout.
  const inverseScale = useSharedValue(1 / initialCamera.scale);
  const touchPoint = useSharedValue(null);
  const isTouching = useSharedValue(false);
  const hasTouchMovedCamera = useSharedValue(false);
  const decayingAxisCount = useSharedValue(0);
  const hasStoppedDecay = useSharedValue(false);

  const liveCamera = useDerivedValue(() => ({
    centerX: centerX.get(),
    centerY: centerY.get(),
    scale: 1 / inverseScale.get(),
  }));

  function storeCamera(camera) {
    setSettledCamera((current) => (isEqual(current, camera) ? current : camera));
  }

  function getCamera() {
    "worklet";
    return { centerX: centerX.get(), centerY: centerY.get(), scale: 1 / inverseScale.get() };
  }

  function setCamera(camera) {
    "worklet";
    hasTouchMovedCamera.set(true);
    centerX.set(camera.centerX);
    centerY.set(camera.centerY);
    inverseScale.set(1 / camera.scale);
  }

  function settleCamera() {
    "worklet";
    if (!isTouching.get()) scheduleOnRN(storeCamera, getCamera());
  }

  function animateCamera(camera) {
    "worklet";
    decayingAxisCount.set(0);
    centerX.set(withTiming(camera.centerX, TIMING));
    centerY.set(withTiming(camera.centerY, TIMING));
    inverseScale.set(withTiming(1 / camera.scale, TIMING));
    // The destination's markers mount while the plan travels to them.
    scheduleOnRN(storeCamera, camera);
  }

  function handleDecayEnd(isFinished) {
    "worklet";
    if (!isFinished) return;
    decayingAxisCount.set(decayingAxisCount.get() - 1);
    if (decayingAxisCount.get() === 0) settleCamera();
  }

  function startDecay(center, velocity, planLength) {
    "worklet";
    const config = { velocity: -velocity * inverseScale.get(), clamp: [0, planLength] };
    center.set(withDecay(config, handleDecayEnd));
  }

  /** `onTap(point, camera)` is called for a single tap, unless that tap stopped a moving plan. */
  function buildGesture(onTap) {
    const pan = Gesture.Pan()
      .withTestId("plan-pan")
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onBegin(({ x, y }) => {
        isTouching.set(true);
        touchPoint.set({ x, y });
        hasStoppedDecay.set(decayingAxisCount.get() > 0);
        hasTouchMovedCamera.set(hasStoppedDecay.get());
        if (!hasStoppedDecay.get()) return;
        decayingAxisCount.set(0);
        cancelAnimation(centerX);
        cancelAnimation(centerY);
      })
      .onStart(() => touchPoint.set(null))
      .onChange(({ changeX, changeY }) =>
        setCamera(panCamera(frame, getCamera(), changeX, changeY)),
      )
      .onEnd(({ velocityX, velocityY }) => {
        decayingAxisCount.set(2);
        startDecay(centerX, velocityX, frame.planWidth);
        startDecay(centerY, velocityY, frame.planHeight);
      })
      .onFinalize(() => {
        isTouching.set(false);
        touchPoint.set(null);
        if (hasTouchMovedCamera.get()) settleCamera();
      });

    const pinch = Gesture.Pinch()
      .withTestId("plan-pinch")
      .onChange(({ scaleChange, focalX, focalY }) =>
        setCamera(zoomCamera(frame, getCamera(), scaleChange, { x: focalX, y: focalY })),
      )
      .onEnd(() => settleCamera());

    const doubleTap = Gesture.Tap()
      .withTestId("plan-double-tap")
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(3 * TAP_SLOP)
      .onStart(({ x, y }) => {
        const camera = getCamera();
        const zoomedCamera = zoomCamera(frame, camera, DOUBLE_TAP_FACTOR, { x, y });
        animateCamera(isZoomedFurther(zoomedCamera, camera) ? zoomedCamera : getFitCamera(frame));
      });

    const tap = Gesture.Tap()
      .withTestId("plan-tap")
      .maxDistance(TAP_SLOP)
      .onStart(({ x, y }) => {
        if (!hasStoppedDecay.get()) scheduleOnRN(onTap, { x, y }, getCamera());
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }

  return { liveCamera, settledCamera, touchPoint, animateCamera, buildGesture };
}
