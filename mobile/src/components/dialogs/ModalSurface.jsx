import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { Animated, StyleSheet, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FIXED_COLORS, RADIUS, SIZES, SPACING, useAppTheme } from "../../styles/index.js";
import ModalPortal from "./ModalPortal.jsx";

const ENTRY_DURATION_MS = 180;
const ENTRY_DISTANCE = 32;

function useEntryStyle() {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRY_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRY_DISTANCE, 0] });
  return { transform: [{ translateY }] };
}

/** A dialog or a sheet over a backdrop, sized to the space above the keyboard. */
export default function ModalSurface({ isSheet = false, label, onDismiss, children }) {
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const entryStyle = useEntryStyle();
  const bottomInset = keyboardHeight ? 0 : insets.bottom;
  const marginBottom = keyboardHeight + (isSheet ? 0 : bottomInset);
  const maxHeight = height - insets.top - marginBottom - SPACING.xl;
  const sheetPadding = {
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <ModalPortal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={[isSheet ? styles.sheetPosition : styles.dialogPosition, { marginBottom }]}
        contentContainerStyle={styles.container}
      >
        <Animated.View
          role="dialog"
          aria-label={label}
          testID={isSheet ? "sheet" : "dialog"}
          style={[
            isSheet ? [styles.sheet, sheetPadding] : styles.dialog,
            { maxHeight, backgroundColor: colors.card },
            entryStyle,
          ]}
        >
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
          </NavigationContext>
        </Animated.View>
      </Modal>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  sheetPosition: { justifyContent: "flex-end" },
  dialogPosition: { paddingHorizontal: SPACING.gutter },
  container: { shadowColor: FIXED_COLORS.transparent, borderRadius: RADIUS.sheet },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dialog: {
    width: "100%",
    maxWidth: SIZES.dialog,
    alignSelf: "center",
    borderRadius: RADIUS.sheet,
  },
});
