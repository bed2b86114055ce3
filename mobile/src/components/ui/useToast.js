import { createContext, useContext } from "react";

export const ToastContext = createContext(null);

/** Returns `showToast(message, action)`, where the optional `action` is `{ label, onPress }`. */
export function useToast() {
  return useContext(ToastContext);
}
