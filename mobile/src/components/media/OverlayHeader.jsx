import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { MAX_FIXED_FONT_SCALE, SPACING } from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";
import IconButton from "../ui/IconButton.jsx";

/** The top bar of a FullScreenOverlay. Android's back button does what its close button does. */
export default function OverlayHeader({
  title,
  subtitle,
  closeLabel = "Close",
  onClose,
  children,
}) {
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={closeLabel} onPress={() => onClose()} />
      <View style={styles.titles}>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, marginHorizontal: SPACING.xs, marginVertical: SPACING.sm },
});
