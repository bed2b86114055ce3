import { useMemo, useState } from "react";
import { Portal } from "react-native-paper";
import ModalLayer from "./ModalLayer.jsx";
import { ModalStackContext } from "./modalStack.js";

/** Shows each ModalPortal inside it above `children`. */
export default function ModalHost({ children }) {
  const [modalIds, setModalIds] = useState([]);
  const stack = useMemo(() => ({ modalIds, setModalIds }), [modalIds]);
  return (
    <ModalStackContext value={stack}>
      <Portal.Host>
        <ModalLayer isCovered={modalIds.length > 0}>{children}</ModalLayer>
      </Portal.Host>
    </ModalStackContext>
  );
}
