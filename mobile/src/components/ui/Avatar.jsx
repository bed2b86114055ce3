import { StyleSheet, View } from "react-native";
import { RADIUS, SIZES, useAppTheme } from "../../styles/index.js";
import AppText from "./AppText.jsx";

function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials.shift(), initials.pop()].join("").toUpperCase();
}

export default function Avatar({ name, tone = "primary", size = SIZES.tile }) {
  const { tones } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      <AppText
        variant="bodyStrong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name ?? "")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
