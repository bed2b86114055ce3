import { formatDrawingExpiry, getExpiryState } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import Badge from "../../components/ui/Badge.jsx";
import Button from "../../components/ui/Button.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useNow } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { SPACING } from "../../styles/index.js";
import { EXPIRY_APPEARANCE } from "./expiryAppearance.js";
import { useDrawingLabel } from "./useDrawingLabel.js";

export default function ExpiringDrawingRow({ drawing, onExtend }) {
  const { timeZone, isReadOnly } = useSession();
  const { siteName, location, fullName } = useDrawingLabel(drawing);
  const now = useNow();
  return (
    <ListRow
      title={location ?? drawing.name}
      subtitle={[siteName, drawing.name].filter(Boolean).join(" · ")}
    >
      <View style={styles.status}>
        <Badge
          {...EXPIRY_APPEARANCE[getExpiryState(drawing, now)]}
          label={formatDrawingExpiry(drawing, now, timeZone)}
        />
        {!isReadOnly && (
          <Button
            compact
            variant="outline"
            label="Extend"
            accessibilityLabel={`Extend ${fullName}`}
            onPress={() => onExtend(drawing)}
          />
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});
