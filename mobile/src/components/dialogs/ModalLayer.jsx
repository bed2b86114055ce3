import { StyleSheet, View } from "react-native";

/**
 * Hides `children` from screen readers while a modal covers them. A modal cannot do that itself:
 * Android has no `aria-modal`, and on iOS it hides only siblings, of which a portal's view has none.
 */
export default function ModalLayer({ isCovered, children }) {
  // A collapsable view is flattened while it is not hidden, which would reparent its native children.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
