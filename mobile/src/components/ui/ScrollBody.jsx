import { useContext } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { ScreenLayoutContext, useBodyContentStyle } from "./screenLayout.js";
import { useRefreshControl } from "./useRefreshControl.jsx";

// Keeps the error text under a focused field above the keyboard too.
const FIELD_CLEARANCE = 56;

export default function ScrollBody({ onRefresh, isRefreshing, contentStyle, ...scrollViewProps }) {
  const { footerHeight } = useContext(ScreenLayoutContext);
  const bodyContentStyle = useBodyContentStyle();
  const refreshControl = useRefreshControl(onRefresh, isRefreshing);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[bodyContentStyle, contentStyle]}
      {...scrollViewProps}
    />
  );
}
