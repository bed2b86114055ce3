import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import { SPACING } from "../../styles/index.js";
import TransferStatus from "../shared/TransferStatus.jsx";

export default function RenderProgressCard({ progress, onCancel }) {
  return (
    <Card style={styles.card}>
      <View style={styles.centered}>
        <IconTile icon="floor-plan" size={56} />
      </View>
      {progress < 1 ? (
        <TransferStatus label="Sending the file" progress={progress} />
      ) : (
        <View style={styles.centered}>
          <ActivityIndicator />
          <AppText variant="label">Preparing the preview</AppText>
        </View>
      )}
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 300, justifyContent: "center", padding: SPACING.xl },
  centered: { alignItems: "center", gap: SPACING.md },
});
