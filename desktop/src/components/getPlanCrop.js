import { clamp } from "es-toolkit";

const PLAN_ZOOM = 3;

/**
 * Where to put an enlarged plan, relative to a viewport, so that `pin` is as near to its centre as
 * the plan's edges allow.
 */
export function getPlanCrop(drawing, pin, viewport) {
  const scale = Math.max(
    (PLAN_ZOOM * viewport.width) / Math.max(drawing.width_px, drawing.height_px),
    viewport.width / drawing.width_px,
    viewport.height / drawing.height_px,
  );
  const width = drawing.width_px * scale;
  const height = drawing.height_px * scale;
  return {
    x: clamp(viewport.width / 2 - pin.x * width, viewport.width - width, 0),
    y: clamp(viewport.height / 2 - pin.y * height, viewport.height - height, 0),
    width,
    height,
  };
}
