import { minBy, sortBy } from "es-toolkit";
import { centerCamera, getPoint, getPosition, isZoomedFurther } from "./planGeometry.js";

export const MAX_MARKER_COUNT = 150;
export const MARKER_TARGET_SIZE = 48;
export const LABEL_HEIGHT = 20;
export const LABEL_MAX_WIDTH = 132;
const MARKER_RADIUS = 14;
const LABEL_GAP = 17;
const LABEL_CHARACTER_WIDTH = 7.5;
const LABEL_PADDING = 12;
// One of MAX_MARKER_COUNT is kept for the selected or provisional pin.
const MAX_LISTED_COUNT = MAX_MARKER_COUNT - 1;

const getDistance = (point, otherPoint) =>
  Math.hypot(point.x - otherPoint.x, point.y - otherPoint.y);

function listMarkersWithin(index, level, { frame, camera }, margin) {
  return index.listMarkers(
    level,
    getPosition(frame, camera, { x: -margin, y: -margin }),
    getPosition(frame, camera, { x: frame.width + margin, y: frame.height + margin }),
  );
}

/**
 * Everything in the viewport, clustered further when that is too many, and then what a pan would
 * reach first.
 */
function selectMarkers(index, view) {
  const { frame, camera } = view;
  let level = index.getLevel(camera.scale);
  const countVisible = () => listMarkersWithin(index, level, view, 0).length;
  while (level > 0 && countVisible() > MAX_LISTED_COUNT) level -= 1;

  const nearbyMarkers = listMarkersWithin(index, level, view, frame.height);
  if (nearbyMarkers.length <= MAX_LISTED_COUNT) return nearbyMarkers;
  const getDistanceOutside = (marker) => {
    const { x, y } = getPoint(frame, camera, marker);
    return Math.max(-x, -y, x - frame.width, y - frame.height);
  };
  const measuredMarkers = nearbyMarkers.map((marker) => ({
    marker,
    distance: getDistanceOutside(marker),
  }));
  return sortBy(measuredMarkers, ["distance"])
    .slice(0, MAX_LISTED_COUNT)
    .map(({ marker }) => marker);
}

function getMarkerBox({ x, y }) {
  return {
    left: x - MARKER_RADIUS,
    right: x + MARKER_RADIUS,
    top: y - MARKER_RADIUS,
    bottom: y + MARKER_RADIUS,
  };
}

/** The distance from a marker's centre down to the top of its label, on each side. */
export const LABEL_OFFSETS = { below: LABEL_GAP, above: -LABEL_GAP - LABEL_HEIGHT };

function getLabelBox({ x, y }, text, side) {
  const width = Math.min(text.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING, LABEL_MAX_WIDTH);
  const top = y + LABEL_OFFSETS[side];
  return { left: x - width / 2, right: x + width / 2, top, bottom: top + LABEL_HEIGHT };
}

function isOverlapping(box, otherBox) {
  return (
    box.left < otherBox.right &&
    otherBox.left < box.right &&
    box.top < otherBox.bottom &&
    otherBox.top < box.bottom
  );
}

/** A pin gets its label once the zoom leaves room for it. Earlier markers have priority. */
function addLabels(markers, { frame, camera }) {
  const points = markers.map((marker) => getPoint(frame, camera, marker));
  const occupiedBoxes = points.map(getMarkerBox);
  return markers.map((marker, markerIndex) => {
    if (!marker.pin) return marker;
    const getBox = (side) => getLabelBox(points[markerIndex], marker.pin.asset_ref, side);
    const isFree = (box) => !occupiedBoxes.some((occupiedBox) => isOverlapping(occupiedBox, box));
    const labelSide = marker.isActive
      ? "below"
      : ["below", "above"].find((side) => isFree(getBox(side)));
    if (labelSide) occupiedBoxes.push(getBox(labelSide));
    return { ...marker, labelSide };
  });
}

/**
 * The markers to mount for `view` (`{ frame, camera }`), at most MAX_MARKER_COUNT. `activePin` comes
 * first, and has its own marker even inside a cluster.
 */
export function layOutMarkers(index, view, activePin) {
  const markers = selectMarkers(index, view).filter((marker) => marker.key !== activePin?.id);
  if (!activePin) return addLabels(markers, view);
  const { id, x, y } = activePin;
  return addLabels([{ key: id, x, y, pin: activePin, isActive: true }, ...markers], view);
}

/** The nearest marker whose target or label holds `point`, or undefined. */
export function findMarkerAt(markers, { frame, camera }, point) {
  const touchBox = { left: point.x, right: point.x, top: point.y, bottom: point.y };
  const getMarkerPoint = (marker) => getPoint(frame, camera, marker);
  const touchedMarkers = markers.filter(
    (marker) =>
      getDistance(getMarkerPoint(marker), point) <= MARKER_TARGET_SIZE / 2 ||
      (marker.labelSide &&
        isOverlapping(
          getLabelBox(getMarkerPoint(marker), marker.pin.asset_ref, marker.labelSide),
          touchBox,
        )),
  );
  return minBy(touchedMarkers, (marker) => getDistance(getMarkerPoint(marker), point));
}

/** The camera that opens a cluster; null when zooming cannot separate its pins any further. */
export function getClusterCamera(index, { frame, camera }, cluster) {
  const expansionScale = index.getExpansionScale(cluster.clusterId);
  if (expansionScale === null) return null;
  // A crowded viewport is clustered more coarsely than its scale, so it may be past that scale.
  const nextCamera = centerCamera(frame, cluster, Math.max(expansionScale, camera.scale * 2));
  return isZoomedFurther(nextCamera, camera) ? nextCamera : null;
}
