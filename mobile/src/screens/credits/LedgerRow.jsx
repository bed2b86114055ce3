import { formatDateTime } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useSession } from "../../hooks/useSession.js";

export default function LedgerRow({ entry }) {
  const { timeZone } = useSession();
  const isAddition = entry.delta > 0;
  return (
    <ListRow
      icon={isAddition ? "ticket-outline" : "calendar-arrow-right"}
      iconTone={isAddition ? "success" : "neutral"}
      overline={entry.drawing_name}
      title={isAddition ? "Credits added" : entry.drawing_location}
      subtitle={`${formatDateTime(entry.created_at, timeZone)} · ${entry.created_by_name}`}
      trailing={
        <View style={styles.amounts}>
          <AppText variant="title" tone={isAddition ? "success" : "default"}>
            {isAddition ? "+" : "−"}
            {Math.abs(entry.delta)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {entry.balance} left
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ amounts: { alignItems: "center" } });
