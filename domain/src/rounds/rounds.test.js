import fc from "fast-check";
import {
  buildRound,
  buildRoundProgress,
  countRoundPins,
  findNextRoundPin,
  listDuePins,
  recordRoundPin,
} from "./rounds.js";

const floors = [
  { id: "upper", level: 10 },
  { id: "lower", level: 2 },
];
const drawings = floors.map(({ id }) => ({
  id,
  floor_id: id,
  name: "Plan",
  width_px: 4000,
  height_px: 1000,
}));

function buildRoundOf(positions) {
  const pins = Object.entries(positions).map(([id, [drawing_id, x, y]]) => ({
    id,
    drawing_id,
    x,
    y,
  }));
  return buildRound({ id: "round", title: "Alder House", site_id: "site", floors, drawings, pins });
}

function findNextPinId(round, donePinIds) {
  const progress = donePinIds.reduce(
    (current, pinId) => recordRoundPin(current, pinId),
    buildRoundProgress(round),
  );
  return findNextRoundPin(round, progress)?.pin_id ?? null;
}

describe("listDuePins", () => {
  test("lists pins that are not inspected, overdue or due within 30 days", () => {
    const pins = [null, "2027-01-01", "2027-02-09", "2027-02-10"].map((next_due) => ({ next_due }));
    expect(listDuePins(pins, "2027-01-10")).toEqual(pins.slice(0, 3));
  });
});

describe("findNextRoundPin", () => {
  const twoFloorRound = buildRoundOf({
    above: ["upper", 0, 0],
    near: ["lower", 0, 0],
    far: ["lower", 1, 1],
  });

  test("starts on the lowest floor", () => {
    expect(findNextPinId(twoFloorRound, [])).toBe("near");
  });

  test("finishes a floor before moving up", () => {
    expect(findNextPinId(twoFloorRound, ["near"])).toBe("far");
    expect(findNextPinId(twoFloorRound, ["near", "far"])).toBe("above");
  });

  test("stays on the floor of the last pin, though a lower one has pins", () => {
    const round = buildRoundOf({
      below: ["lower", 0, 0],
      scanned: ["upper", 0, 0],
      neighbour: ["upper", 1, 1],
    });
    expect(findNextPinId(round, ["scanned"])).toBe("neighbour");
  });

  test("returns to a lower floor that still has pins", () => {
    expect(findNextPinId(twoFloorRound, ["above"])).toBe("near");
  });

  test("measures distance in the proportions of the plan", () => {
    const round = buildRoundOf({
      start: ["lower", 0, 0],
      right: ["lower", 0.2, 0],
      below: ["lower", 0, 0.5],
    });
    expect(findNextPinId(round, ["start"])).toBe("below");
  });

  test("offers every pin exactly once", () => {
    const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
    const position = fc.tuple(fc.constantFrom("upper", "lower"), coordinate, coordinate);
    const property = fc.property(fc.array(position, { maxLength: 30 }), (positions) => {
      const round = buildRoundOf(positions);
      const donePinIds = [];
      positions.forEach(() => donePinIds.push(findNextPinId(round, donePinIds)));

      expect(new Set(donePinIds)).toEqual(new Set(Object.keys(positions)));
      expect(findNextPinId(round, donePinIds)).toBeNull();
    });
    fc.assert(property, { seed: 6 });
  });
});

describe("recordRoundPin", () => {
  const round = buildRoundOf({ first: ["lower", 0, 0], second: ["lower", 1, 1] });
  const start = buildRoundProgress(round);

  test("counts a pin once when it is inspected twice", () => {
    const progress = recordRoundPin(recordRoundPin(start, "first"), "first");
    expect(countRoundPins(round, progress)).toEqual({
      total: 2,
      done: 1,
      skipped: 0,
      remaining: 1,
    });
  });

  test("counts a skipped pin as done once it is inspected", () => {
    const progress = recordRoundPin(recordRoundPin(start, "first", { isSkipped: true }), "first");
    expect(countRoundPins(round, progress)).toMatchObject({ done: 1, skipped: 0 });
  });
});
