import { useDrawingPins } from "../../hooks/useDrawingPins.js";
import { usePinActions } from "../../hooks/usePinActions.js";
import PinDetailsDialog from "./PinDetailsDialog.jsx";

/** Mount it only while it is open: it loads the drawing's pins, to refuse a repeated reference. */
export default function EditPinDialog({ pin, onDismiss }) {
  const { updatePin } = usePinActions();
  const pins = useDrawingPins({ site_id: pin.site_id, drawing_id: pin.drawing_id }).rows;
  return (
    <PinDetailsDialog
      title="Edit pin"
      pin={pin}
      pins={pins}
      onSubmit={(details) => updatePin(pin, details)}
      onDismiss={onDismiss}
    />
  );
}
