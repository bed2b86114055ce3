import { NavigationContext, useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useContext, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING, useAppTheme } from "../../styles/index.js";
import ScreenHeader from "./ScreenHeader.jsx";
import { ScreenLayoutContext } from "./screenLayout.js";
import { FooterHeightSetterContext } from "./useToast.js";

const FLOATING_ACTION_CLEARANCE = 72;

// Screens lower in the stack stay mounted, so only the focused one may set the status bar and the
// toast's position.
function FocusEffects({ barStyle, footerHeight }) {
  const isFocused = useIsFocused();
  const setFooterHeight = useContext(FooterHeightSetterContext);
  useEffect(() => {
    if (isFocused) setFooterHeight(footerHeight);
  }, [isFocused, setFooterHeight, footerHeight]);
  return isFocused ? <StatusBar style={barStyle} /> : null;
}

/** Without `title` and `onBack` there is no header, and `children` must clear the top safe area. */
export default function Screen({
  variant = "default",
  banner,
  footer,
  floatingAction,
  children,
  testID,
  ...headerProps
}) {
  const { colors, dark } = useAppTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const isInNavigator = Boolean(useContext(NavigationContext));
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const hasHeader = Boolean(headerProps.title || headerProps.onBack);
  const isBrand = variant === "brand";
  const barStyle = isBrand || dark ? "light" : "dark";
  const bottomInset = footer ? 0 : bottom;
  const footerHeight = footer ? measuredFooterHeight - bottom : 0;
  const bottomClearance = bottomInset + (floatingAction ? FLOATING_ACTION_CLEARANCE : 0);
  const layout = useMemo(
    () => ({ footerHeight, bottomClearance }),
    [footerHeight, bottomClearance],
  );

  return (
    <View
      testID={testID}
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingLeft: left, paddingRight: right },
      ]}
    >
      {isInNavigator ? (
        <FocusEffects barStyle={barStyle} footerHeight={footerHeight} />
      ) : (
        <StatusBar style={barStyle} />
      )}
      {hasHeader && <ScreenHeader isBrand={isBrand} {...headerProps} />}
      {banner}
      <View style={styles.fill}>
        <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
        {floatingAction && (
          <View style={[styles.floatingAction, { bottom: bottomInset + SPACING.gutter }]}>
            {floatingAction}
          </View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingAction: { position: "absolute", right: SPACING.gutter, maxWidth: "90%" },
});
