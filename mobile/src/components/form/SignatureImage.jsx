import { SIGNATURE_BOX } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { RADIUS, useAppTheme } from "../../styles/index.js";

const { width, height } = SIGNATURE_BOX;
const BASELINE_PATH = `M${width * 0.06} ${height * 0.8}H${width * 0.94}`;

export default function SignatureImage({ strokes, label, ...viewProps }) {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={[styles.box, { backgroundColor: colors.page, borderColor: colors.border }]}
      {...viewProps}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={BASELINE_PATH} stroke={colors.borderStrong} strokeWidth={2} />
        <Path
          d={strokes.join("")}
          fill="none"
          stroke={colors.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: "100%", aspectRatio: width / height, borderWidth: 1, borderRadius: RADIUS.input },
});
