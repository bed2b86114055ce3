import { createContext, useContext } from "react";

export const ToastContext = createContext(null);
export const CurrentToastContext = createContext(null);

/** Returns `showToast(message, action)`, where the optional `action` is `{ label, onPress }`. */
export function useToast() {
  return useContext(ToastContext);
}
