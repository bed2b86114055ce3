import { useContext, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import { Portal } from "react-native-paper";
import ModalLayer from "./ModalLayer.jsx";
import { ModalStackContext } from "./modalStack.js";

/**
 * Renders `children` over the whole app, and keeps screen readers inside them. It is not a native
 * modal because iOS cannot present another, such as a picker, while one closes.
 */
export default function ModalPortal({ children }) {
  const id = useId();
  const { modalIds, setModalIds } = useContext(ModalStackContext);

  useLayoutEffect(() => {
    // Runs before the content mounts in the portal, so a field with autoFocus keeps the keyboard.
    Keyboard.dismiss();
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((modalId) => modalId !== id));
  }, [id, setModalIds]);

  return (
    <Portal>
      <ModalLayer isCovered={modalIds.slice(0, -1).includes(id)}>{children}</ModalLayer>
    </Portal>
  );
}
