import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { drawCameraScene } from "./drawCameraScene.js";

const INPUT_STYLE = { font: "18px sans-serif", padding: 14, margin: 16 };
const VIDEO_STYLE = { width: "100%", height: "100%" };
const MINUTE_MS = 60_000;

export function CameraPreview({ testID, style, enableTorch }) {
  const [uri] = useState(() => drawCameraScene().toDataURL("image/jpeg"));
  return (
    <View testID={testID} style={style}>
      <Image source={{ uri }} style={[StyleSheet.absoluteFill, !enableTorch && styles.unlit]} />
    </View>
  );
}

export function VideoPlayer({ uri, style, onError }) {
  return (
    <View style={style}>
      <video src={uri} style={VIDEO_STYLE} onError={onError} controls autoPlay />
    </View>
  );
}

/** The props of @react-native-community/datetimepicker, on the browser's own input. */
export function DateTimePicker({ mode, value, onValueChange, testID }) {
  const localValue = new Date(value.getTime() - value.getTimezoneOffset() * MINUTE_MS);
  const [date, time] = localValue.toISOString().slice(0, 16).split("T");

  function handleChange({ target }) {
    if (!target.value) return;
    const text = mode === "date" ? `${target.value}T${time}` : `${date}T${target.value}`;
    onValueChange({}, new Date(text));
  }

  return (
    <input
      type={mode}
      data-testid={testID}
      defaultValue={mode === "date" ? date : time}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  unlit: { opacity: 0.85 },
});
