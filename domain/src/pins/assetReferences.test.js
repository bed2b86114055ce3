import fc from "fast-check";
import {
  createPinDetailsSchema,
  sortPinsByReference,
  suggestAssetReference,
} from "./assetReferences.js";

/** Later references are newer pins. */
function buildPins(references, overrides) {
  return references.map((asset_ref, index) => ({
    id: `pin-${index}`,
    asset_ref,
    discipline: "fire_doors",
    archived: false,
    created_at: new Date(index * 1000).toISOString(),
    ...overrides,
  }));
}

const suggest = (pins, level = 4) =>
  suggestAssetReference({ pins, discipline: "fire_doors", level });

describe("suggestAssetReference", () => {
  test.each([
    [4, "FD-401"],
    [0, "FD-G01"],
    [-1, "FD-B101"],
  ])("starts level %i at %s", (level, expected) => {
    expect(suggest([], level)).toBe(expected);
  });

  test("continues the user's own numbering, with its padding", () => {
    expect(suggest(buildPins(["FD-401", "Door 009"]))).toBe("Door 010");
  });

  test("does not continue another discipline's numbering", () => {
    expect(suggest(buildPins(["DM-407"], { discipline: "electrical" }))).toBe("FD-401");
  });

  test("does not reuse an archived pin's reference", () => {
    expect(suggest(buildPins(["FD-401"], { archived: true }))).toBe("FD-402");
  });

  test("starts again when continuing would be too long", () => {
    expect(suggest(buildPins([`${"A".repeat(59)}9`]))).toBe("FD-401");
  });

  test("is always valid and unused", () => {
    const references = fc.array(fc.stringMatching(/^(FD-|fd-|D |)[0-9]{1,3}A?$/));
    fc.assert(
      fc.property(references, (usedReferences) => {
        const pins = buildPins(usedReferences);
        const details = { asset_ref: suggest(pins), description: "" };
        expect(createPinDetailsSchema(pins).safeParse(details).success).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe("createPinDetailsSchema", () => {
  const isValid = (pins, pinId, asset_ref) =>
    createPinDetailsSchema(pins, pinId).safeParse({ asset_ref, description: "" }).success;

  test("refuses another pin's reference in any case", () => {
    expect(isValid(buildPins(["FD-401", "FD-402"]), "pin-1", " fd-401")).toBe(false);
  });

  test("lets a pin keep a reference that it already shares", () => {
    expect(isValid(buildPins(["FD-401", "FD-401"]), "pin-1", "FD-401")).toBe(true);
  });

  test("lets a replacement take an archived pin's reference", () => {
    expect(isValid(buildPins(["FD-401"], { archived: true }), undefined, "FD-401")).toBe(true);
  });
});

test("sortPinsByReference orders numbers by value", () => {
  const pins = sortPinsByReference(buildPins(["FD-10", "fd-9", "DM-100"]));
  expect(pins.map((pin) => pin.asset_ref)).toEqual(["DM-100", "fd-9", "FD-10"]);
});
