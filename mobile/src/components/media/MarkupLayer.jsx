import { getMarkupPaths } from "@threadmark/domain";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

/** Draws `markup` over a photo that fills the same box with the same `contentFit`. */
function MarkupLayer({ markup, width_px, height_px, contentFit = "contain" }) {
  if (markup.length === 0) return null;
  return (
    <View style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width_px} ${height_px}`}
        preserveAspectRatio={contentFit === "cover" ? "xMidYMid slice" : "xMidYMid meet"}
      >
        {getMarkupPaths({ markup, width_px, height_px }).map((path, index) => (
          <Path
            key={index}
            testID="markup-shape"
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            {...path}
          />
        ))}
      </Svg>
    </View>
  );
}

export default memo(MarkupLayer);

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
