import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import FittedFrame from "./FittedFrame.jsx";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Keeps the scaled content's edges outside the bounds, or centres it while it is the smaller. */
function clampOffset(offset, contentLength, boundsLength) {
  "worklet";
  const maxOffset = Math.max(0, (contentLength - boundsLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

function ZoomableContent({ size, bounds, onSwipe, children }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** The offsets that keep the point at `x`, `y` still when the scale becomes `newScale`. */
  function getZoomedOffsets(newScale, x, y) {
    "worklet";
    const ratio = newScale / scale.get();
    const [focusX, focusY] = [x - bounds.width / 2, y - bounds.height / 2];
    return [
      clampOffset(focusX + (offsetX.get() - focusX) * ratio, size.width * newScale, bounds.width),
      clampOffset(focusY + (offsetY.get() - focusY) * ratio, size.height * newScale, bounds.height),
    ];
  }

  const pinch = Gesture.Pinch().onChange((event) => {
    const newScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
    const [x, y] = getZoomedOffsets(newScale, event.focalX, event.focalY);
    offsetX.set(x);
    offsetY.set(y);
    scale.set(newScale);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 3)
    .onStart((event) => {
      const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const [x, y] = getZoomedOffsets(newScale, event.x, event.y);
      offsetX.set(withTiming(x));
      offsetY.set(withTiming(y));
      scale.set(withTiming(newScale));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, size.width * scale.get(), bounds.width));
      offsetY.set(clampOffset(offsetY.get() + changeY, size.height * scale.get(), bounds.height));
    });

  const swipe = Gesture.Pan()
    .enabled(Boolean(onSwipe))
    .maxPointers(1)
    .onEnd(({ translationX }, isComplete) => {
      const isSwipe =
        isComplete && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, swipe, doubleTap)}>
      <View collapsable={false} style={styles.touchArea}>
        <Animated.View style={[size, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Pinch, drag and double-tap zoom. Unzoomed, a sideways drag calls any `onSwipe` with 1 or -1. */
export default function ZoomableFrame({ aspectRatio, ...contentProps }) {
  return (
    <FittedFrame aspectRatio={aspectRatio}>
      {(size, bounds) => <ZoomableContent size={size} bounds={bounds} {...contentProps} />}
    </FittedFrame>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
