import { createContext, useContext } from "react";

export const ToastContext = createContext(null);
export const CurrentToastContext = createContext(null);
/** Sets the height of the focused screen's footer, which a toast stays above. */
export const FooterHeightSetterContext = createContext(null);

/** Returns `showToast(message, action)`, where the optional `action` is `{ label, onPress }`. */
export function useToast() {
  return useContext(ToastContext);
}
