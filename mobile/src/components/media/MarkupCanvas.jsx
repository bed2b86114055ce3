import { createMarkupShape } from "@threadmark/domain";
import { Image } from "expo-image";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MarkupLayer from "./MarkupLayer.jsx";

/** A photo of `size` on which each drag draws one shape of `type` and `color`, for `onDraw`. */
export default function MarkupCanvas({ uri, media, size, shapes, type, color, disabled, onDraw }) {
  const dragPoints = useRef([]);
  const [activeShape, setActiveShape] = useState(null);
  const createShape = () => createMarkupShape({ type, color, dragPoints: dragPoints.current });
  const photoOrigin = useRef({ x: 0, y: 0 });
  const { width_px, height_px } = media;

  function handleMove({ nativeEvent: { pageX, pageY } }) {
    const { x, y } = photoOrigin.current;
    dragPoints.current.push([(pageX - x) / size.width, (pageY - y) / size.height]);
    setActiveShape(createShape());
  }

  function handleStart(event) {
    // Once a finger leaves the photo, Android measures `locationX` from the view that is under it.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    photoOrigin.current = { x: pageX - locationX, y: pageY - locationY };
    dragPoints.current = [];
    handleMove(event);
  }

  function handleEnd() {
    const shape = createShape();
    setActiveShape(null);
    if (shape) onDraw(shape);
  }

  return (
    <View
      testID="markup-canvas"
      role="img"
      aria-label="Photo. Drag to draw on it."
      style={[size, styles.canvas]}
      onStartShouldSetResponder={() => !disabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleStart}
      onResponderMove={handleMove}
      onResponderRelease={handleEnd}
      onResponderTerminate={handleEnd}
    >
      <Image source={{ uri }} style={styles.photo} />
      <MarkupLayer markup={shapes} width_px={width_px} height_px={height_px} />
      {activeShape && (
        <MarkupLayer markup={[activeShape]} width_px={width_px} height_px={height_px} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: "box-only" },
  photo: { flex: 1 },
});
