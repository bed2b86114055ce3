import fc from "fast-check";
import {
  buildFrame,
  centerCamera,
  getFitCamera,
  getPoint,
  getPosition,
  isOnPlan,
  panCamera,
  zoomCamera,
} from "./planGeometry.js";

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const positions = fc.record({ x: createRange(0, 1), y: createRange(0, 1) });
const frames = fc
  .tuple(
    fc.record({
      width_px: fc.integer({ min: 1, max: 4096 }),
      height_px: fc.integer({ min: 1, max: 4096 }),
    }),
    fc.record({ width: createRange(20, 1400), height: createRange(20, 1400) }),
  )
  .map(([plan, viewport]) => buildFrame(plan, viewport));
const views = fc.tuple(frames, positions, createRange(1, 30)).map(([frame, center, zoom]) => ({
  frame,
  camera: centerCamera(frame, center, frame.minScale * zoom),
}));

const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 300 });

function expectCloseTo(actual, expected) {
  expect(actual.x).toBeCloseTo(expected.x, 6);
  expect(actual.y).toBeCloseTo(expected.y, 6);
}

test("a tap on a pin's point gives back its position at any zoom", () => {
  assertProperty(views, positions, ({ frame, camera }, position) => {
    expectCloseTo(getPosition(frame, camera, getPoint(frame, camera, position)), position);
  });
});

test("the fitted camera shows the whole plan", () => {
  assertProperty(frames, positions, (frame, position) => {
    const point = getPoint(frame, getFitCamera(frame), position);
    expect(isOnPlan({ x: point.x / frame.width, y: point.y / frame.height })).toBe(true);
  });
});

test("zooming in keeps the position under the fingers still", () => {
  assertProperty(views, positions, createRange(1, 50), ({ frame, camera }, position, factor) => {
    const focalPoint = getPoint(frame, camera, position);
    const zoomedCamera = zoomCamera(frame, camera, factor, focalPoint);
    expectCloseTo(getPoint(frame, zoomedCamera, position), focalPoint);
  });
});

test("no pinch takes the scale past its limits", () => {
  assertProperty(views, createRange(0, 1000), ({ frame, camera }, factor) => {
    const { scale } = zoomCamera(frame, camera, factor, { x: 0, y: 0 });
    expect(scale).toBeGreaterThanOrEqual(frame.minScale);
    expect(scale).toBeLessThanOrEqual(frame.maxScale);
  });
});

test("no drag takes the plan away from the viewport's centre", () => {
  const distances = createRange(-1e5, 1e5);
  assertProperty(views, distances, distances, ({ frame, camera }, distanceX, distanceY) => {
    const pannedCamera = panCamera(frame, camera, distanceX, distanceY);
    const center = { x: frame.width / 2, y: frame.height / 2 };
    expect(isOnPlan(getPosition(frame, pannedCamera, center))).toBe(true);
  });
});

test("a drag moves the plan as far as the finger", () => {
  const frame = buildFrame({ width_px: 4000, height_px: 3000 }, { width: 400, height: 700 });
  const position = { x: 0.5, y: 0.5 };
  const camera = panCamera(frame, centerCamera(frame, position, 0.5), 30, -40);
  expectCloseTo(getPoint(frame, camera, position), { x: 230, y: 310 });
});
