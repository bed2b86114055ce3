import { chunk, clamp, round } from "es-toolkit";
import { z } from "zod";

export const MAX_MARKUP_SHAPES = 50;
const MAX_FREEHAND_POINTS = 200;
const COORDINATE_DECIMALS = 4;
// The next three are fractions of the photo's longer side.
const MIN_SHAPE_EXTENT = 0.015;
const STROKE_WIDTH = 0.008;
const ARROW_HEAD_LENGTH = 0.05;
const ARROW_HEAD_ANGLE = Math.PI / 7;

/** Part of the record, so the same on the phone, in every theme and in reports. */
export const MARKUP_COLORS = { red: "#FF2D2D", yellow: "#FFD60A", white: "#FFFFFF" };

// `points` is x, y, x, y… as fractions of the photo: Firestore stores no list inside a list.
const shapeSchema = z.object({
  type: z.enum(["arrow", "circle", "freehand"]),
  color: z.enum(Object.keys(MARKUP_COLORS)),
  points: z
    .array(z.number().min(0).max(1))
    .min(4)
    .max(2 * MAX_FREEHAND_POINTS)
    .refine((points) => points.length % 2 === 0),
});

function samplePoints(points) {
  if (points.length <= MAX_FREEHAND_POINTS) return points;
  const step = (points.length - 1) / (MAX_FREEHAND_POINTS - 1);
  return Array.from(
    { length: MAX_FREEHAND_POINTS },
    (_, index) => points[Math.round(index * step)],
  );
}

/** The shape that a drag through `dragPoints` (`[x, y]` fractions) draws, or null for a mere tap. */
export function createMarkupShape({ type, color, dragPoints }) {
  const clampedPoints = dragPoints.map((point) =>
    point.map((value) => round(clamp(value, 0, 1), COORDINATE_DECIMALS)),
  );
  const [start] = clampedPoints;
  const points = type === "freehand" ? samplePoints(clampedPoints) : [start, clampedPoints.at(-1)];
  const hasExtent = points.some(
    ([x, y]) => Math.hypot(x - start[0], y - start[1]) >= MIN_SHAPE_EXTENT,
  );
  return hasExtent ? { type, color, points: points.flat() } : null;
}

const formatPoint = (point) => point.map((value) => round(value, 1)).join(" ");
const buildPolyline = (points) => `M${points.map(formatPoint).join("L")}`;

function buildArrow([tail, tip], longerSide) {
  const angle = Math.atan2(tail[1] - tip[1], tail[0] - tip[0]);
  const shaftLength = Math.hypot(tail[0] - tip[0], tail[1] - tip[1]);
  const headLength = Math.min(ARROW_HEAD_LENGTH * longerSide, shaftLength / 2);
  const [leftBarb, rightBarb] = [angle - ARROW_HEAD_ANGLE, angle + ARROW_HEAD_ANGLE].map(
    (barbAngle) => [
      tip[0] + headLength * Math.cos(barbAngle),
      tip[1] + headLength * Math.sin(barbAngle),
    ],
  );
  return buildPolyline([tail, tip]) + buildPolyline([leftBarb, tip, rightBarb]);
}

/** The drag is the circle's diameter, so any direction of drag gives a round circle. */
function buildCircle([start, end]) {
  const center = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  const radius = Math.hypot(end[0] - start[0], end[1] - start[1]) / 2;
  const [left, right] = [-radius, radius].map((offset) =>
    formatPoint([center[0] + offset, center[1]]),
  );
  const arc = `A${formatPoint([radius, radius])} 0 1 0 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

const PATH_BUILDERS = { arrow: buildArrow, circle: buildCircle, freehand: buildPolyline };

/**
 * A photo's markup as SVG paths, `[{ d, stroke, strokeWidth }]`, to be drawn unfilled with round caps
 * in the view box `0 0 width_px height_px`. Rules cannot check a list's items, so an invalid shape is
 * left out.
 */
export function getMarkupPaths({ markup, width_px, height_px }) {
  const longerSide = Math.max(width_px, height_px);
  return markup
    .filter((shape) => shapeSchema.safeParse(shape).success)
    .map((shape) => {
      const points = chunk(shape.points, 2).map(([x, y]) => [x * width_px, y * height_px]);
      return {
        d: PATH_BUILDERS[shape.type](points, longerSide),
        stroke: MARKUP_COLORS[shape.color],
        strokeWidth: round(STROKE_WIDTH * longerSide, 1),
      };
    });
}
