import { useCallback, useMemo, useRef, useState } from "react";
import { CurrentToastContext, FooterHeightSetterContext, ToastContext } from "./useToast.js";

/** Holds the toast that ToastOutlet shows, so that it outlives the screen that asked for it. */
export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const nextId = useRef(0);
  const showToast = useCallback((message, action) => {
    const id = nextId.current++;
    // A toast's action may show another toast, which the first one's dismissal must leave.
    const dismiss = () => setToast((current) => (current?.id === id ? null : current));
    setToast({ id, message, action, dismiss });
  }, []);
  const currentToast = useMemo(() => toast && { ...toast, footerHeight }, [toast, footerHeight]);

  return (
    <ToastContext value={showToast}>
      <FooterHeightSetterContext value={setFooterHeight}>
        <CurrentToastContext value={currentToast}>{children}</CurrentToastContext>
      </FooterHeightSetterContext>
    </ToastContext>
  );
}
