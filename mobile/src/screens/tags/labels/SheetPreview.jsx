import { A4_SIZE_MM, countLabelsPerPage, placeLabelsOnPages } from "@threadmark/domain";
import { range } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { FIXED_COLORS, LIGHT_TONES, useAppTheme } from "../../../styles/index.js";

const LABEL_INSET_MM = 2;

/** The first sheet, with the `labelCount` labels that print after its `usedCount` filled in. */
export default function SheetPreview({ sheet, usedCount, labelCount }) {
  const { colors } = useAppTheme();
  const [slots] = placeLabelsOnPages(range(countLabelsPerPage(sheet)), sheet);
  const isPrinted = (index) => index >= usedCount && index < usedCount + labelCount;

  return (
    <View
      role="img"
      aria-label="Layout of the first sheet"
      style={[styles.page, { borderColor: colors.borderStrong }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${A4_SIZE_MM.width} ${A4_SIZE_MM.height}`}>
        {slots.map(({ x, y }, index) => (
          <Rect
            key={index}
            x={x + LABEL_INSET_MM}
            y={y + LABEL_INSET_MM}
            width={sheet.width - 2 * LABEL_INSET_MM}
            height={sheet.height - 2 * LABEL_INSET_MM}
            rx={4}
            fill={isPrinted(index) ? LIGHT_TONES.primary.solid : LIGHT_TONES.neutral.border}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: "28%",
    maxWidth: 110,
    aspectRatio: A4_SIZE_MM.width / A4_SIZE_MM.height,
    borderWidth: 1,
    borderRadius: 4,
    backgroundColor: FIXED_COLORS.white,
  },
});
