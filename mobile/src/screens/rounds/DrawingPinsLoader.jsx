import { useEffect } from "react";
import { useDrawingPins } from "../../hooks/useDrawingPins.js";

/** Reports one drawing's pins, so that a parent can follow any number of drawings. */
export default function DrawingPinsLoader({ drawing, onChange }) {
  const { rows, status } = useDrawingPins({ site_id: drawing.site_id, drawing_id: drawing.id });
  useEffect(() => onChange(drawing.id, { rows, status }), [drawing.id, rows, status, onChange]);
  return null;
}
