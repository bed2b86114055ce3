import { StyleSheet, View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import { FIXED_COLORS, RADIUS, useAppTheme } from "../../../styles/index.js";
import { QR_COLORS } from "../../../styles/qrColors.js";
import { LABEL_FONT_FAMILY, layOutLabel } from "./layOutLabel.js";

export default function LabelPreview({ label, sheet }) {
  const { colors } = useAppTheme();
  const { qr, lines } = layOutLabel(label, sheet);

  return (
    <View
      role="img"
      aria-label="Example label"
      style={[
        styles.label,
        { aspectRatio: sheet.width / sheet.height, borderColor: colors.borderStrong },
      ]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${sheet.width} ${sheet.height}`}>
        <Path fill={QR_COLORS.module} {...qr} />
        {lines.map(({ text, ...textProps }) => (
          <Text
            key={textProps.y}
            fill={QR_COLORS.module}
            fontFamily={LABEL_FONT_FAMILY}
            {...textProps}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    maxWidth: 260,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    backgroundColor: FIXED_COLORS.white,
  },
});
