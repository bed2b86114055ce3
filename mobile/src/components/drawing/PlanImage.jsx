import { Image } from "expo-image";
import { PixelRatio, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { FIXED_COLORS } from "../../styles/index.js";
import { getPoint } from "./planGeometry.js";

export default function PlanImage({ uri, frame, liveCamera }) {
  // One device pixel for each plan pixel, so layout has nothing to round and magnify.
  const pixelRatio = PixelRatio.get();
  const width = frame.planWidth / pixelRatio;
  const height = frame.planHeight / pixelRatio;

  const transformStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const center = getPoint(frame, camera, { x: 0.5, y: 0.5 });
    return {
      transform: [
        { translateX: center.x - width / 2 },
        { translateY: center.y - height / 2 },
        { scale: camera.scale * pixelRatio },
      ],
    };
  });

  return (
    <Animated.View testID="plan-sheet" style={[styles.sheet, { width, height }, transformStyle]}>
      {uri && (
        // With "fill", expo-image decodes the whole image, whatever the size of its view.
        <Image
          testID="plan-image"
          source={{ uri }}
          contentFit="fill"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    top: 0,
    left: 0,
    pointerEvents: "none",
    backgroundColor: FIXED_COLORS.white,
  },
});
