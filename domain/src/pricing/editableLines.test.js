import fc from "fast-check";
import {
  addRateLine,
  applyLinkedQuantities,
  calculateLinkedQuantities,
  getRateLinesError,
  getSubmittedRateLines,
  priceRateLines,
  removeRateLine,
  setRateLineQuantity,
  stepQuantityInput,
} from "./editableLines.js";
import { rateLinesSchema } from "./pricedLines.js";
import { indexRatesByCode } from "./rateSchedule.js";

const VISIT = {
  id: "visit",
  code: "V1",
  code_key: "V1",
  description: "Visit",
  unit: "each",
  unit_price: "45.50",
};
const SEAL = {
  id: "seal",
  code: "S1",
  code_key: "S1",
  description: "Seal",
  unit: "m",
  unit_price: "12.25",
};
const TEMPLATE = {
  fields: [
    { key: "is_sealed", type: "bool" },
    { key: "length", type: "number", show_when: { field_key: "is_sealed", values: [true] } },
  ],
  rate_links: [
    { rate_code: "v1", quantity: "1", field_key: null },
    { rate_code: "S1", quantity: null, field_key: "length" },
  ],
};

function applyLinks(lines, answers, rates = [VISIT, SEAL], missingCodeKeys = []) {
  const quantities = calculateLinkedQuantities(TEMPLATE, { is_sealed: true, ...answers });
  return applyLinkedQuantities(lines, quantities, {
    ratesByCode: indexRatesByCode(rates),
    missingCodeKeys,
  });
}

function getQuantities(lines) {
  return Object.fromEntries(getSubmittedRateLines(lines).map((line) => Object.values(line)));
}

describe("linked lines", () => {
  test("a fixed quantity is added with no answers", () => {
    expect(getQuantities(applyLinks([], {}))).toEqual({ visit: "1" });
  });

  test("a quantity follows its number field", () => {
    const lines = applyLinks(applyLinks([], { length: "2" }), { length: "3,5" });
    expect(getQuantities(lines)).toEqual({ visit: "1", seal: "3.5" });
  });

  test.each([{ length: "" }, { length: "0" }, { length: "-2" }, { length: "2", is_sealed: false }])(
    "a line is dropped for answers %j",
    (answers) => {
      const lines = applyLinks(applyLinks([], { length: "2" }), answers);
      expect(getQuantities(lines)).toEqual({ visit: "1" });
    },
  );

  test("a reading is rounded to the 2 places that a quantity has", () => {
    expect(getQuantities(applyLinks([], { length: "0.125" })).seal).toBe("0.13");
  });

  test("two links to one rate add up", () => {
    const link = { rate_code: "V1", quantity: "1.5", field_key: null };
    const template = { fields: [], rate_links: [link, link] };
    expect(calculateLinkedQuantities(template, {}).get("V1")).toBe("3");
  });

  test("an adjusted line no longer follows its field", () => {
    const lines = setRateLineQuantity(applyLinks([], { length: "2" }), "S1", "5");
    expect(getQuantities(applyLinks(lines, { length: "9" })).seal).toBe("5");
  });

  test("a removed line is not added again", () => {
    const lines = removeRateLine(applyLinks([], {}), "V1");
    expect(getQuantities(applyLinks(lines, {}))).toEqual({});
  });

  test("a line keeps its price when the rate is replaced", () => {
    const replacement = { ...VISIT, id: "new_visit", unit_price: "99.00" };
    expect(priceRateLines(applyLinks(applyLinks([], {}), {}, [replacement])).total).toBe("45.50");
  });

  test("a link to a retired rate adds nothing", () => {
    expect(applyLinks([], {}, [SEAL], ["V1"])).toEqual([]);
  });

  test("applying the links twice changes nothing more", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^-?[\d.,]{0,8}$/), (length) => {
        const lines = applyLinks([], { length });
        expect(applyLinks(lines, { length })).toEqual(lines);
      }),
      { seed: 5 },
    );
  });
});

describe("a linked line whose rate is not on the phone", () => {
  const lines = applyLinks([], { length: "2" }, [SEAL]);

  test("is submitted by its code", () => {
    expect(rateLinesSchema.parse(getSubmittedRateLines(lines))).toEqual([
      { rate_code: "V1", quantity: "1" },
      { rate_id: "seal", quantity: "2" },
    ]);
  });

  test("leaves no total and no error", () => {
    expect(priceRateLines(lines)).toEqual({ total: null });
  });

  test("takes its rate when that arrives, with its adjusted quantity", () => {
    const adjustedLines = setRateLineQuantity(lines, "V1", "2");
    expect(priceRateLines(applyLinks(adjustedLines, { length: "2" })).total).toBe("115.50");
  });
});

describe("typed quantities", () => {
  const buildLines = (quantity) => setRateLineQuantity(addRateLine([], SEAL), "S1", quantity);

  test.each(["", "0", "100000", "1,234", "0.125", "two"])("%p is an error", (quantity) => {
    expect(getRateLinesError(buildLines(quantity))).toBe("Check the quantities.");
  });

  test.each([
    ["1,5", 1, "2.5"],
    ["1", -1, null],
    ["99999", 1, null],
  ])("stepping %p by %i gives %p", (text, step, expected) => {
    expect(stepQuantityInput(text, step)).toBe(expected);
  });

  test("whatever the form accepts, the server accepts", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^ ?\d{0,6}[.,]?\d{0,3}$/), (quantity) => {
        const lines = buildLines(quantity);
        fc.pre(getRateLinesError(lines) === null);
        expect(rateLinesSchema.safeParse(getSubmittedRateLines(lines)).success).toBe(true);
      }),
      { seed: 5 },
    );
  });
});
