import { StyleSheet, View } from "react-native";
import { FIXED_COLORS, RADIUS } from "../../styles/index.js";
import Icon from "../ui/Icon.jsx";

const CORNERS = [
  { top: -9, right: -9 },
  { top: -9, left: -9 },
  { top: 7, right: -16 },
];

/** A small glyph on a marker's edge. `index` is its position among that marker's flags. */
export default function MarkerFlag({ icon, index = 0, color = FIXED_COLORS.brand }) {
  return (
    <View style={[styles.flag, CORNERS[index], { backgroundColor: color }]}>
      <Icon name={icon} size={11} tone="onSolid" />
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
    position: "absolute",
    width: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: FIXED_COLORS.white,
  },
});
