import { StyleSheet, View } from "react-native";
import { getPinAppearance, listPinFlags } from "../../components/drawing/markerAppearance.js";
import Badge from "../../components/ui/Badge.jsx";
import { SPACING } from "../../styles/index.js";

/** A pin's status, then the flags that its marker shows, in words. */
export default function PinBadges({ pin, today, style }) {
  return (
    <View style={[styles.badges, style]}>
      <Badge {...getPinAppearance(pin)} />
      {listPinFlags(pin, today).map((flag) => (
        <Badge key={flag.label} outlined {...flag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
