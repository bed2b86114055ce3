import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING, useAppTheme } from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";
import IconButton from "../ui/IconButton.jsx";
import ModalSurface from "./ModalSurface.jsx";

/** Set `scrollable` to false when `children` hold their own list. */
export default function BottomSheet({
  visible,
  title,
  subtitle,
  footer,
  scrollable = true,
  onDismiss,
  children,
}) {
  const { colors } = useAppTheme();
  if (!visible) return null;
  return (
    <ModalSurface isSheet label={title} onDismiss={onDismiss}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton icon="close" label="Close" tone="secondary" onPress={() => onDismiss()} />
      </View>
      {scrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
  },
  footer: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.md, borderTopWidth: 1 },
  titles: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.xs },
});
