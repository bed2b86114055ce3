import { StyleSheet, View } from "react-native";
import {
  FIXED_COLORS,
  LIGHT_TONES,
  RADIUS,
  SHADOWS,
  STATUS_APPEARANCE,
} from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";
import MarkerFlag from "./MarkerFlag.jsx";

export default function ClusterMarker({ pinCount, defectCount }) {
  return (
    <View style={styles.disc}>
      <AppText variant="captionStrong" tone="onSolid" allowFontScaling={false} numberOfLines={1}>
        {pinCount < 1000 ? pinCount : `${Math.floor(pinCount / 1000)}k`}
      </AppText>
      {defectCount > 0 && (
        <MarkerFlag icon={STATUS_APPEARANCE.defect.icon} color={LIGHT_TONES.danger.solid} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.brand,
    ...SHADOWS.control,
  },
});
