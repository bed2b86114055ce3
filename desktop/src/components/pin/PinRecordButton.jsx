import { useState } from "react";
import PinRecordDialog from "./PinRecordDialog.jsx";

/** A text button that opens a pin's whole record over the page. */
export default function PinRecordButton({ pinId, asAt, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className="link-button record-button" onClick={() => setIsOpen(true)}>
        {children}
      </button>
      {isOpen && <PinRecordDialog pinId={pinId} asAt={asAt} onClose={() => setIsOpen(false)} />}
    </>
  );
}
