import fc from "fast-check";
import { planPinCopies, renumberAssetReference } from "./pinCopies.js";

const OPTIONS = {
  disciplines: ["fire_doors"],
  renumbers_references: true,
  copies_descriptions: false,
};

function buildPin(asset_ref, overrides) {
  return {
    asset_ref,
    discipline: "fire_doors",
    description: "Flat 13",
    archived: false,
    ...overrides,
  };
}

function planReferences(sourcePins, targetPins = []) {
  const copies = planPinCopies(
    { pins: sourcePins, level: 4 },
    { pins: targetPins, level: 5 },
    OPTIONS,
  );
  return copies.map((copy) => copy.asset_ref);
}

test.each([
  ["FD-401", 4, 5, "FD-501"],
  ["FD-401", 4, 12, "FD-1201"],
  ["FD-1201", 12, 3, "FD-301"],
  ["FD-001", 0, 2, "FD-201"],
  ["FD-G01", 0, 2, "FD-201"],
  ["FD-G01", 0, 0, "FD-G01"],
  ["FD-G01", 4, 5, "FD-G01"],
  ["AG01", 0, 2, "AG01"],
  ["L04-12", 4, 7, "L07-12"],
  ["D4.12", 4, 10, "D10.12"],
  ["FD30-401", 4, 5, "FD30-501"],
  ["FD-4", 4, 5, "FD-4"],
  ["FD-44", 4, 5, "FD-44"],
  ["FD-201", 4, 5, "FD-201"],
  ["FD-401", 4, -1, "FD-401"],
  ["Riser", 4, 5, "Riser"],
])("%s on level %d, copied to level %d, is %s", (reference, sourceLevel, targetLevel, expected) => {
  expect(renumberAssetReference(reference, sourceLevel, targetLevel)).toBe(expected);
});

test("renumbering to another level and back restores the reference", () => {
  const level = fc.integer({ min: 0, max: 200 });
  const property = fc.property(level, level, fc.integer({ min: 10, max: 99 }), (from, to, door) => {
    const reference = `FD-${from}${door}`;
    return (
      renumberAssetReference(renumberAssetReference(reference, from, to), to, from) === reference
    );
  });

  fc.assert(property, { seed: 6 });
});

test("a reference that the target already has is left out", () => {
  expect(planReferences([buildPin("FD-401"), buildPin("FD-402")], [buildPin("FD-501")])).toEqual([
    "FD-502",
  ]);
});

test("a reference that the target has in another case is left out", () => {
  expect(planReferences([buildPin("FD-401")], [buildPin("fd-501")])).toEqual([]);
});

test("archived pins and other disciplines are left out", () => {
  const pins = [
    buildPin("FD-401", { archived: true }),
    buildPin("AS-401", { discipline: "asbestos" }),
  ];

  expect(planReferences(pins)).toEqual([]);
});

test("an archived pin on the target does not keep its reference from being copied", () => {
  const archivedPin = buildPin("FD-501", { archived: true });

  expect(planReferences([buildPin("FD-401")], [archivedPin])).toEqual(["FD-501"]);
});

test.each([
  [true, "Flat 13"],
  [false, ""],
])("with copies_descriptions %s, a copy's description is %j", (copies_descriptions, expected) => {
  const source = { pins: [buildPin("FD-401")], level: 4 };
  const options = { ...OPTIONS, copies_descriptions };

  expect(planPinCopies(source, { pins: [], level: 5 }, options)[0].description).toBe(expected);
});
