import { range, sumBy } from "es-toolkit";
import fc from "fast-check";
import { createPinIndex } from "./createPinIndex.js";
import { findMarkerAt, getClusterCamera, layOutMarkers, MAX_MARKER_COUNT } from "./markerLayout.js";
import { buildFrame, centerCamera, getFitCamera, getPoint } from "./planGeometry.js";

const PLAN = { width_px: 4096, height_px: 2896 };
const PHONE_FRAME = buildFrame(PLAN, { width: 390, height: 700 });
const TABLET_FRAME = buildFrame(PLAN, { width: 1366, height: 960 });
const PIN_COUNT = 5000;

const buildPins = (positions) =>
  positions.map((position, index) => ({
    id: `pin-${index}`,
    asset_ref: `FD-${index}`,
    status: "compliant",
    ...position,
  }));

const fractions = fc.integer({ min: 0, max: 1e6 }).map((value) => value / 1e6);
const positions = fc.noBias(fc.record({ x: fractions, y: fractions }));
const randomPositions = fc.sample(positions, { seed: 1, numRuns: PIN_COUNT });
const DISTRIBUTIONS = {
  scattered: randomPositions,
  "on a grid": range(PIN_COUNT).map((index) => ({
    x: (index % 100) / 99,
    y: Math.floor(index / 100) / 49,
  })),
  "in one room": randomPositions.map(({ x, y }) => ({ x: 0.4 + x / 12, y: 0.4 + y / 6 })),
  coincident: range(PIN_COUNT).map((index) => ({ x: index % 2, y: 1 })),
};

const layOutFitted = (pins, activePin) => {
  const view = { frame: PHONE_FRAME, camera: getFitCamera(PHONE_FRAME) };
  return { view, markers: layOutMarkers(createPinIndex(pins, PHONE_FRAME), view, activePin) };
};

describe.each([
  ["phone", PHONE_FRAME],
  ["tablet", TABLET_FRAME],
])("5,000 pins on a %s", (_device, frame) => {
  describe.each(Object.keys(DISTRIBUTIONS))("%s", (distribution) => {
    const pins = buildPins(DISTRIBUTIONS[distribution]);
    const index = createPinIndex(pins, frame);

    test("at most 150 markers at any zoom", () => {
      const zooms = fc.double({ min: 0, max: 5, noNaN: true }).map((power) => 2 ** power);
      fc.assert(
        fc.property(fc.nat(PIN_COUNT - 1), fc.noBias(zooms), (pinIndex, zoom) => {
          const camera = centerCamera(frame, pins[pinIndex], frame.minScale * zoom);
          const markers = layOutMarkers(index, { frame, camera }, pins[0]);
          expect(markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
        }),
        { seed: 1, numRuns: 30 },
      );
    });

    test("the fitted plan's markers hold every pin once", () => {
      const markers = layOutMarkers(index, { frame, camera: getFitCamera(frame) });
      expect(sumBy(markers, (marker) => marker.pinCount ?? 1)).toBe(PIN_COUNT);
    });

    test("tapping clusters ends at a pin's own marker, or at a chooser that lists it", () => {
      function isReachable(pin, camera) {
        const view = { frame, camera };
        const marker = layOutMarkers(index, view).find(
          (candidate) =>
            candidate.pin === pin ||
            (!candidate.pin && index.listClusterPins(candidate.clusterId).includes(pin)),
        );
        if (!marker) return false;
        const nextCamera = !marker.pin && getClusterCamera(index, view, marker);
        return !nextCamera || isReachable(pin, nextCamera);
      }
      const sampledPins = pins.filter((_pin, pinIndex) => pinIndex % 333 === 0);
      expect(sampledPins.filter((pin) => !isReachable(pin, getFitCamera(frame)))).toEqual([]);
    });
  });
});

test("a cluster counts its defects, at its pins' mean position", () => {
  const { markers } = layOutFitted(
    buildPins([
      { x: 0.2, y: 0.8, status: "defect" },
      { x: 0.22, y: 0.82 },
    ]),
  );
  expect(markers).toMatchObject([
    { pinCount: 2, defectCount: 1, x: expect.closeTo(0.21, 4), y: expect.closeTo(0.81, 4) },
  ]);
});

test("the active pin has its own marker inside a cluster", () => {
  const pins = buildPins([
    { x: 0.5, y: 0.5 },
    { x: 0.5, y: 0.5 },
  ]);
  expect(layOutFitted(pins, pins[1]).markers[0]).toMatchObject({ pin: pins[1], isActive: true });
});

test("a label appears once the zoom leaves room for it", () => {
  const index = createPinIndex(
    buildPins([
      { x: 0.45, y: 0.5, asset_ref: "Riser door 1" },
      { x: 0.55, y: 0.5, asset_ref: "Riser door 2" },
      { x: 0.35, y: 0.5, asset_ref: "Riser door 3" },
    ]),
    PHONE_FRAME,
  );
  function countLabels(zoom) {
    const camera = centerCamera(PHONE_FRAME, { x: 0.5, y: 0.5 }, PHONE_FRAME.minScale * zoom);
    return layOutMarkers(index, { frame: PHONE_FRAME, camera }).filter((marker) => marker.labelSide)
      .length;
  }
  expect([countLabels(1), countLabels(4)]).toEqual([2, 3]);
});

describe("findMarkerAt", () => {
  const pins = buildPins([
    { x: 0.45, y: 0.5 },
    { x: 0.55, y: 0.5 },
  ]);
  const { view, markers } = layOutFitted(pins);
  function findPinNear(pin, offsetX, offsetY) {
    const { x, y } = getPoint(view.frame, view.camera, pin);
    return findMarkerAt(markers, view, { x: x + offsetX, y: y + offsetY })?.pin;
  }

  test("chooses the nearer of two overlapping targets", () => {
    expect(findPinNear(pins[1], -15, 0)).toBe(pins[1]);
  });

  test("has a target 48 dp across", () => {
    expect([findPinNear(pins[0], 0, -23), findPinNear(pins[0], 0, -25)]).toEqual([
      pins[0],
      undefined,
    ]);
  });

  test("counts the label as part of its marker", () => {
    expect(findPinNear(pins[0], 0, 32)).toBe(pins[0]);
  });
});
