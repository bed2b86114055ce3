import { StyleSheet, View } from "react-native";
import BottomSheet from "../../../components/dialogs/BottomSheet.jsx";
import { RADIUS } from "../../../styles/index.js";
import QrScanner from "../../tags/QrScanner.jsx";

export default function ScanInvitationSheet({ onScan, onDismiss }) {
  return (
    <BottomSheet visible title="Scan the QR code" onDismiss={onDismiss}>
      <View style={styles.viewfinder}>
        <QrScanner
          hint="It is on your admin's screen"
          permissionMessage="Threadmark needs it to read the QR code. You can close this and type the code instead."
          onScan={onScan}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { height: 400, overflow: "hidden", borderRadius: RADIUS.card },
});
