import { useState } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import ScrimLabel from "../../components/media/ScrimLabel.jsx";
import TorchButton from "../../components/media/TorchButton.jsx";
import EmptyState from "../../components/ui/EmptyState.jsx";
import { useCameraPermission } from "../../hooks/useCameraPermission.js";
import { useServices } from "../../hooks/useServices.js";
import { FIXED_COLORS, SIZES, SPACING } from "../../styles/index.js";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };
const RETICLE_PATH =
  "M2 24V10q0-8 8-8h14M76 2h14q8 0 8 8v14M98 76v14q0 8-8 8H76M24 98H10q-8 0-8-8V76";

function Reticle({ isBusy }) {
  const pathProps = { d: RETICLE_PATH, fill: "none", strokeLinecap: "round" };
  return (
    <View style={styles.reticle}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path {...pathProps} stroke={FIXED_COLORS.scrim} strokeWidth={3} opacity={0.5} />
        <Path {...pathProps} stroke={FIXED_COLORS.white} strokeWidth={2} />
      </Svg>
      {isBusy && (
        <ActivityIndicator
          size="large"
          color={FIXED_COLORS.white}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function Notice(props) {
  return (
    <ScrollView contentContainerStyle={styles.notice}>
      <EmptyState compact icon="camera-off-outline" {...props} />
    </ScrollView>
  );
}

/**
 * A camera that calls `onScan(text)` for each QR code that it sees, many times a second. It holds the
 * camera only while `isActive`. `permissionMessage` says why the camera is needed.
 */
export default function QrScanner({
  isActive = true,
  isBusy = false,
  hint,
  permissionMessage,
  onScan,
}) {
  const { CameraView } = useServices();
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);

  if (permission.status === "denied") {
    return (
      <Notice title="Allow the camera" message={permissionMessage} action={permission.action} />
    );
  }
  if (hasMountError) {
    return (
      <Notice
        title="The camera could not start"
        message="Close other apps that use it and try again, or enter the code."
        action={{ label: "Try again", onPress: () => setHasMountError(false) }}
      />
    );
  }

  return (
    <View style={styles.scanner}>
      {isActive && permission.status === "granted" && (
        <CameraView
          barcodeScannerSettings={SCANNER_SETTINGS}
          enableTorch={isTorchOn}
          style={StyleSheet.absoluteFill}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setHasMountError(true)}
        />
      )}
      {/* The controls are at the top, since toasts cover the bottom. */}
      <View style={styles.controls}>
        <ScrimLabel label={hint} style={styles.hint} />
        <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
      </View>
      <View style={styles.reticleArea}>
        <Reticle isBusy={isBusy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: {
    flex: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    overflow: "hidden",
    backgroundColor: FIXED_COLORS.black,
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
  reticleArea: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: SIZES.target,
  },
  hint: { flexShrink: 1, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  reticle: { flexShrink: 1, width: 240, height: 240 },
  notice: { flexGrow: 1, justifyContent: "center", padding: SPACING.gutter },
});
