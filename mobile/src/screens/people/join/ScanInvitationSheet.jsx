import { StyleSheet, View } from "react-native";
import BottomSheet from "../../../components/dialogs/BottomSheet.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import { useCameraPermission } from "../../../hooks/useCameraPermission.js";
import { useServices } from "../../../hooks/useServices.js";
import { FIXED_COLORS, RADIUS } from "../../../styles/index.js";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

export default function ScanInvitationSheet({ onScan, onDismiss }) {
  const { CameraView } = useServices();
  const permission = useCameraPermission();
  return (
    <BottomSheet
      visible
      title="Scan the QR code"
      subtitle="It is on your company admin's screen"
      onDismiss={onDismiss}
    >
      {permission.status === "denied" ? (
        <EmptyState
          compact
          icon="camera-off-outline"
          title="The camera is not allowed"
          message="Threadmark needs it to read the QR code. You can type the code instead."
          action={permission.action}
          secondaryAction={{ label: "Type the code", onPress: onDismiss }}
        />
      ) : (
        <View style={styles.viewfinder}>
          {permission.status === "granted" && (
            <CameraView
              barcodeScannerSettings={SCANNER_SETTINGS}
              onBarcodeScanned={({ data }) => onScan(data)}
              style={styles.camera}
            />
          )}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.black,
  },
  camera: { flex: 1 },
});
