import { StyleSheet, View } from "react-native";
import { RADIUS, SIZES, useAppTheme } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";

/** A tinted square that holds an `icon`, or a short `text` such as a floor's level. */
export default function IconTile({
  icon,
  text,
  tone = icon ? "primary" : "neutral",
  solid = false,
  size = SIZES.tile,
}) {
  const { tones } = useAppTheme();
  const contentTone = solid ? "onSolid" : tone;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor: solid ? tones[tone].solid : tones[tone].tint,
        },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} tone={contentTone} />
      ) : (
        <AppText
          variant="bodyStrong"
          tone={contentTone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.button },
});
