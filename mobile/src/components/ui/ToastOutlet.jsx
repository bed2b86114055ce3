import { useContext } from "react";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Portal, Snackbar } from "react-native-paper";
import { RADIUS, SPACING, TEXT_VARIANTS } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import { CurrentToastContext } from "./useToast.js";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
// Clears a floating action, and the controls at the foot of a plan.
const MIN_CLEARANCE = 80;

function Toast({ message, action, footerHeight, onDismiss }) {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <Snackbar
      visible
      duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={action && { ...action, labelStyle: TEXT_VARIANTS.bodyStrong }}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom: keyboardHeight + Math.max(MIN_CLEARANCE, footerHeight) }}
      style={styles.toast}
    >
      <AppText variant="label" tone="onInverse">
        {message}
      </AppText>
    </Snackbar>
  );
}

/** Shows the current toast. It shares a ModalHost with the dialogs, so the later one is on top. */
export default function ToastOutlet() {
  const toast = useContext(CurrentToastContext);
  if (!toast) return null;
  return (
    <Portal key={toast.id}>
      <Toast
        message={toast.message}
        action={toast.action}
        footerHeight={toast.footerHeight}
        onDismiss={toast.dismiss}
      />
    </Portal>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: SPACING.gutter, borderRadius: RADIUS.button },
});
