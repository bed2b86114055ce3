import { useCallback, useRef, useState } from "react";
import { CurrentToastContext, ToastContext } from "./useToast.js";

/** Holds the toast that ToastOutlet shows, so that it outlives the screen that asked for it. */
export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const nextId = useRef(0);
  const showToast = useCallback((message, action) => {
    const id = nextId.current++;
    // A toast's action may show another toast, which the first one's dismissal must leave.
    const dismiss = () => setToast((current) => (current?.id === id ? null : current));
    setToast({ id, message, action, dismiss });
  }, []);

  return (
    <ToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastContext>
  );
}
