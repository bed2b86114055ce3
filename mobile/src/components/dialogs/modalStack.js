import { createContext } from "react";

/** `{ modalIds, setModalIds }`: the open modals of the nearest ModalHost, lowest first. */
export const ModalStackContext = createContext(null);
