import { RefreshControl } from "react-native";
import { useAppTheme } from "../../styles/index.js";

/** The `refreshControl` element of a scroll view, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh, isRefreshing = false) {
  const { colors } = useAppTheme();
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
