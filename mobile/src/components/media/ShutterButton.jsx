import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { DISABLED_OPACITY, FIXED_COLORS, RADIUS, useAppTheme } from "../../styles/index.js";

const DIAMETER = 80;

export default function ShutterButton({ isVideo, isRecording, isBusy, disabled, onPress }) {
  const { tones } = useAppTheme();
  const videoLabel = isRecording ? "Stop recording" : "Start recording";
  const backgroundColor = isVideo ? tones.danger.solid : FIXED_COLORS.white;

  return (
    <Pressable
      role="button"
      aria-label={isVideo ? videoLabel : "Take photo"}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [styles.ring, (pressed || disabled) && styles.dimmed]}
    >
      {isBusy ? (
        <ActivityIndicator color={FIXED_COLORS.white} />
      ) : (
        <View style={[isRecording ? styles.stop : styles.disc, { backgroundColor }]} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 4,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADIUS.pill,
  },
  dimmed: { opacity: DISABLED_OPACITY },
  disc: { width: DIAMETER - 16, height: DIAMETER - 16, borderRadius: RADIUS.pill },
  stop: { width: 32, height: 32, borderRadius: 6 },
});
