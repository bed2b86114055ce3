import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_FIXED_FONT_SCALE, SPACING, useAppTheme } from "../../styles/index.js";
import MenuSheet from "../dialogs/MenuSheet.jsx";
import AppText from "./AppText.jsx";
import Button from "./Button.jsx";
import IconButton from "./IconButton.jsx";

export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  leading,
  actions = [],
  trailing,
  menuItems = [],
  isBrand,
}) {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const tone = isBrand ? "onBrand" : "default";
  const backgroundColor = isBrand ? colors.brand : colors.card;
  const borderColor = isBrand ? colors.brand : colors.border;

  return (
    <View style={[styles.header, { paddingTop: top, backgroundColor, borderColor }]}>
      {onBack && <IconButton icon="arrow-left" label="Back" tone={tone} onPress={() => onBack()} />}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={[styles.titles, !onBack && styles.leading]}>
        <AppText
          variant="title"
          tone={tone}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            tone={isBrand ? "onBrandSecondary" : "secondary"}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions
        .filter(Boolean)
        .map((action) =>
          action.icon ? (
            <IconButton key={action.label} tone={tone} {...action} />
          ) : (
            <Button
              key={action.label}
              variant="text"
              maxFontScale={MAX_FIXED_FONT_SCALE}
              {...action}
            />
          ),
        )}
      {trailing}
      {menuItems.some(Boolean) && (
        <IconButton
          icon="dots-vertical"
          label="More options"
          tone={tone}
          onPress={() => setIsMenuVisible(true)}
        />
      )}
      <MenuSheet
        visible={isMenuVisible}
        title={title}
        items={menuItems}
        onDismiss={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
  },
  leading: { marginLeft: SPACING.md },
  titles: {
    flex: 1,
    minHeight: 60,
    justifyContent: "center",
    paddingVertical: SPACING.sm,
    marginHorizontal: SPACING.xs,
  },
});
