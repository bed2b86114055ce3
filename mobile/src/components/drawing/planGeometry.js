// A position is a pin's `{ x, y }`, from 0 to 1. A point is `{ x, y }` in dp from the viewport's top
// left. A camera is `{ centerX, centerY, scale }`: the plan pixel at the viewport's centre, and dp per
// plan pixel. A frame is the result of `buildFrame`.

const FIT_PADDING = 16;
const MAX_SCALE = 2;
const MIN_ZOOM_RANGE = 4;

function clamp(value, min, max) {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** The sizes and scale limits for `plan` (`{ width_px, height_px }`) in `viewport`. */
export function buildFrame(plan, viewport) {
  const getFitScale = (length, planLength) =>
    Math.max(length - 2 * FIT_PADDING, length / 2) / planLength;
  const minScale = Math.min(
    getFitScale(viewport.width, plan.width_px),
    getFitScale(viewport.height, plan.height_px),
  );
  return {
    width: viewport.width,
    height: viewport.height,
    planWidth: plan.width_px,
    planHeight: plan.height_px,
    minScale,
    maxScale: Math.max(MAX_SCALE, minScale * MIN_ZOOM_RANGE),
  };
}

/** Any part of the plan can reach the viewport's centre, so no pin is trapped under a control. */
export function clampCamera(frame, camera) {
  "worklet";
  return {
    centerX: clamp(camera.centerX, 0, frame.planWidth),
    centerY: clamp(camera.centerY, 0, frame.planHeight),
    scale: clamp(camera.scale, frame.minScale, frame.maxScale),
  };
}

export function centerCamera(frame, position, scale) {
  "worklet";
  return clampCamera(frame, {
    centerX: position.x * frame.planWidth,
    centerY: position.y * frame.planHeight,
    scale,
  });
}

export function getFitCamera(frame) {
  "worklet";
  return centerCamera(frame, { x: 0.5, y: 0.5 }, frame.minScale);
}

export function getPoint(frame, camera, position) {
  "worklet";
  return {
    x: frame.width / 2 + (position.x * frame.planWidth - camera.centerX) * camera.scale,
    y: frame.height / 2 + (position.y * frame.planHeight - camera.centerY) * camera.scale,
  };
}

/** Outside 0 to 1 when `point` is off the plan. */
export function getPosition(frame, camera, point) {
  return {
    x: (camera.centerX + (point.x - frame.width / 2) / camera.scale) / frame.planWidth,
    y: (camera.centerY + (point.y - frame.height / 2) / camera.scale) / frame.planHeight,
  };
}

export function isOnPlan({ x, y }) {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** Moves the plan by `distanceX` and `distanceY` dp. */
export function panCamera(frame, camera, distanceX, distanceY) {
  "worklet";
  return clampCamera(frame, {
    centerX: camera.centerX - distanceX / camera.scale,
    centerY: camera.centerY - distanceY / camera.scale,
    scale: camera.scale,
  });
}

/** Multiplies the scale by `factor`, and keeps what is under `focalPoint` there. */
export function zoomCamera(frame, camera, factor, focalPoint) {
  "worklet";
  const scale = clamp(camera.scale * factor, frame.minScale, frame.maxScale);
  const inverseScaleChange = 1 / camera.scale - 1 / scale;
  return clampCamera(frame, {
    centerX: camera.centerX + (focalPoint.x - frame.width / 2) * inverseScaleChange,
    centerY: camera.centerY + (focalPoint.y - frame.height / 2) * inverseScaleChange,
    scale,
  });
}

/** False for a difference that is only rounding, as when both are at the scale's limit. */
export function isZoomedFurther(camera, previousCamera) {
  "worklet";
  return camera.scale > previousCamera.scale * 1.01;
}
