import { AppState } from "react-native";

export const appState = {
  /** iOS is "inactive" under a system sheet (NFC, a permission), which counts as foreground. */
  watchForeground(onChange) {
    let wasForeground = AppState.currentState !== "background";
    const subscription = AppState.addEventListener("change", (state) => {
      const isForeground = state !== "background";
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      onChange(isForeground);
    });
    return () => subscription.remove();
  },
};
