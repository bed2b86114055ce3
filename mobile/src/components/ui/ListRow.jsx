import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SIZES, SPACING } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import Card from "./Card.jsx";
import Icon from "./Icon.jsx";
import IconTile from "./IconTile.jsx";
import PressableArea from "./PressableArea.jsx";

// With less room than this for the titles, `trailing` moves below them.
const MIN_TITLE_WIDTH = 120;

/**
 * `trailing` is part of the pressable area. `action` is beside it, so that a screen reader can
 * reach a second control.
 */
export default function ListRow({
  title,
  subtitle,
  overline,
  icon,
  iconTone,
  leading,
  trailing,
  action,
  tone,
  plain = false,
  onPress,
  children,
  showChevron = Boolean(onPress) && !trailing && !action && !children,
  accessibilityLabel,
  style,
  ...pressableProps
}) {
  const { fontScale } = useWindowDimensions();
  const mainStyle = [styles.main, action && styles.beforeAction];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={iconTone} />)}
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            {Boolean(overline) && (
              <AppText variant="caption" tone="secondary">
                {overline}
              </AppText>
            )}
            <AppText variant="bodyStrong">{title}</AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" tone="secondary">
                {subtitle}
              </AppText>
            )}
          </View>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {children}
      </View>
      {showChevron && <Icon name="chevron-right" tone="secondary" />}
    </>
  );
  const row = (
    <>
      {onPress ? (
        <PressableArea
          label={accessibilityLabel}
          onPress={onPress}
          style={mainStyle}
          {...pressableProps}
        >
          {content}
        </PressableArea>
      ) : (
        <View testID={pressableProps.testID} style={mainStyle}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </>
  );

  if (plain) return <View style={[styles.row, style]}>{row}</View>;
  return (
    <Card tone={tone} padded={false} style={[styles.row, style]}>
      {row}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: 14,
  },
  beforeAction: { paddingRight: 0 },
  body: { flex: 1, gap: SPACING.sm },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
  trailing: { maxWidth: "100%" },
  action: { flexDirection: "row", alignItems: "center", marginRight: SPACING.xs },
});
