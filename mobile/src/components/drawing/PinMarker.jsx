import { StyleSheet, View } from "react-native";
import { FIXED_COLORS, LIGHT_TONES, RADIUS, SHADOWS } from "../../styles/index.js";
import Icon from "../ui/Icon.jsx";
import { getPinAppearance, listPinFlags } from "./markerAppearance.js";
import MarkerFlag from "./MarkerFlag.jsx";

/** A pin's disc, to be centred on its position by the parent. `isActive` enlarges it over a halo. */
export default function PinMarker({ pin, today, isActive = false }) {
  const { icon, tone } = getPinAppearance(pin);
  const backgroundColor = LIGHT_TONES[tone].solid;
  return (
    <>
      {isActive && <View style={[styles.halo, { backgroundColor }]} />}
      <View style={[styles.disc, isActive && styles.activeDisc, { backgroundColor }]}>
        <Icon name={icon} size={isActive ? 20 : 15} tone="onSolid" />
        {listPinFlags(pin, today).map((flag, index) => (
          <MarkerFlag key={flag.label} icon={flag.icon} index={index} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  halo: { position: "absolute", width: 54, height: 54, borderRadius: RADIUS.pill, opacity: 0.22 },
  disc: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: FIXED_COLORS.white,
    ...SHADOWS.control,
  },
  activeDisc: { width: 36, height: 36 },
});
