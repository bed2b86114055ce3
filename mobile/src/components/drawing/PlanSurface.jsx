import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { createPinIndex } from "./createPinIndex.js";
import { findMarkerAt, getClusterCamera, layOutMarkers } from "./markerLayout.js";
import {
  centerCamera,
  clampCamera,
  getFitCamera,
  getPoint,
  getPosition,
  isOnPlan,
  isZoomedFurther,
  panCamera,
} from "./planGeometry.js";
import PlanImage from "./PlanImage.jsx";
import PlanMarker from "./PlanMarker.jsx";
import { usePlanCamera } from "./usePlanCamera.js";

const LOCATE_ZOOM = 3;
// A panel may cover the plan below this share of its height.
const UNCOVERED_HEIGHT_SHARE = 0.38;

/** A function that keeps its identity and calls the latest `callback`. */
function useStableCallback(callback) {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((argument) => latestCallback.current(argument), []);
}

/** ZoomablePlan's content, once its `frame` is known. */
export default function PlanSurface({
  ref,
  frame,
  uri,
  pins,
  today,
  activePin,
  onPressPin,
  onPressOverlap,
  onPressPlan,
}) {
  const { liveCamera, settledCamera, touchPoint, animateCamera, buildGesture } = usePlanCamera(
    frame,
    getFitCamera(frame),
  );
  const { planWidth, planHeight, minScale, maxScale } = frame;
  const index = useMemo(
    () => createPinIndex(pins, { planWidth, planHeight, minScale, maxScale }),
    [pins, planWidth, planHeight, minScale, maxScale],
  );
  const markers = useMemo(
    () => layOutMarkers(index, { frame, camera: settledCamera }, activePin),
    [index, frame, settledCamera, activePin],
  );

  function uncoverPosition(camera, position) {
    const coveredDistance =
      getPoint(frame, camera, position).y - frame.height * UNCOVERED_HEIGHT_SHARE;
    return panCamera(frame, camera, 0, -Math.max(0, coveredDistance));
  }

  function locatePin(pin) {
    const scale = Math.max(settledCamera.scale, minScale * LOCATE_ZOOM);
    animateCamera(uncoverPosition(centerCamera(frame, pin, scale), pin));
  }

  useImperativeHandle(ref, () => ({
    locatePin,
    getCenterPosition: () =>
      getPosition(frame, settledCamera, { x: frame.width / 2, y: frame.height / 2 }),
    fitPlan: () => animateCamera(getFitCamera(frame)),
    zoomBy: (factor) =>
      animateCamera(clampCamera(frame, { ...settledCamera, scale: settledCamera.scale * factor })),
  }));

  const showActivePin = useEffectEvent(() => {
    if (activePin?.is_new) animateCamera(uncoverPosition(settledCamera, activePin));
    else if (activePin) locatePin(activePin);
  });
  useEffect(() => showActivePin(), [activePin?.id]);

  // A plan that fitted the viewport still fits once that is resized, as when a tablet is rotated.
  const previousMinScale = useRef(minScale);
  const refitPlan = useEffectEvent(() => {
    const wasFitted = !isZoomedFurther(settledCamera, { scale: previousMinScale.current });
    if (wasFitted && minScale !== previousMinScale.current)
      animateCamera({ ...settledCamera, scale: minScale });
    previousMinScale.current = minScale;
  });
  useEffect(() => refitPlan(), [minScale]);

  const handleActivate = useStableCallback((marker) => {
    if (marker.pin) return onPressPin?.(marker.pin);
    const nextCamera = getClusterCamera(index, { frame, camera: settledCamera }, marker);
    if (nextCamera) animateCamera(nextCamera);
    else onPressOverlap?.(index.listClusterPins(marker.clusterId));
  });

  function handleTap(point, camera) {
    // While a pin is being placed, every tap is a position, even one beside another pin.
    const marker = !activePin?.is_provisional && findMarkerAt(markers, { frame, camera }, point);
    if (marker) return handleActivate(marker);
    const position = getPosition(frame, camera, point);
    onPressPlan?.(isOnPlan(position) ? position : null);
  }

  return (
    <GestureDetector gesture={buildGesture(handleTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <PlanImage uri={uri} frame={frame} liveCamera={liveCamera} />
        {markers.map((marker) => (
          <PlanMarker
            key={marker.key}
            marker={marker}
            today={today}
            frame={frame}
            liveCamera={liveCamera}
            touchPoint={touchPoint}
            onActivate={handleActivate}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
