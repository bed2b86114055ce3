import fc from "fast-check";
import { formatMoney, formatUnitPrice } from "./money.js";
import { calculatePriceTotal } from "./priceTotal.js";
import { rateSchema } from "./rateSchemas.js";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

function formatHundredths(hundredths) {
  return `${hundredths / 100n}.${String(hundredths % 100n).padStart(2, "0")}`;
}

const hundredthsLinesArbitrary = fc.array(
  fc.record({
    quantity: fc.bigInt({ min: 1n, max: 9_999_900n }),
    unitPrice: fc.bigInt({ min: 0n, max: 500_000n }),
  }),
  { maxLength: 20 },
);

function toLines(hundredthsLines) {
  return hundredthsLines.map(({ quantity, unitPrice }) => ({
    quantity: formatHundredths(quantity),
    unit_price: formatHundredths(unitPrice),
  }));
}

describe("calculatePriceTotal", () => {
  test("sums 2 × 45.50 and 1 × 12.25 to 103.25", () => {
    const lines = [
      { quantity: "2", unit_price: "45.50" },
      { quantity: "1", unit_price: "12.25" },
    ];
    expect(calculatePriceTotal(lines)).toBe("103.25");
  });

  test("rounds half a penny up", () => {
    expect(calculatePriceTotal([{ quantity: "0.5", unit_price: "2.01" }])).toBe("1.01");
  });

  test("rounds the total, not each line", () => {
    const line = { quantity: "0.5", unit_price: "0.01" };
    expect(calculatePriceTotal([line, line])).toBe("0.01");
  });

  test("agrees with integer arithmetic", () => {
    fc.assert(
      fc.property(hundredthsLinesArbitrary, (lines) => {
        const exactSum = lines.reduce((sum, line) => sum + line.quantity * line.unitPrice, 0n);
        expect(calculatePriceTotal(toLines(lines))).toBe(formatHundredths((exactSum + 50n) / 100n));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("does not depend on the order of the lines", () => {
    fc.assert(
      fc.property(hundredthsLinesArbitrary.map(toLines), (lines) => {
        expect(calculatePriceTotal([...lines].reverse())).toBe(calculatePriceTotal(lines));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(["0", "-1", "99999.01", "", "1e3", "NaN", null])("refuses quantity %p", (quantity) => {
    expect(() => calculatePriceTotal([{ quantity, unit_price: "1.00" }])).toThrow(
      expect.objectContaining({ code: "quantity_out_of_range" }),
    );
  });

  test.each(["-1.00", "", "POA", "100000000.00"])("refuses unit price %p", (unit_price) => {
    expect(() => calculatePriceTotal([{ quantity: "1", unit_price }])).toThrow(
      expect.objectContaining({ code: "unit_price_out_of_range" }),
    );
  });

  test("refuses a total past decimal(12,2)", () => {
    expect(() => calculatePriceTotal([{ quantity: "99999", unit_price: "100002.00" }])).toThrow(
      expect.objectContaining({ code: "price_total_too_large" }),
    );
  });
});

test.each([
  ["0", "£0.00"],
  ["103.25", "£103.25"],
  ["1245", "£1,245.00"],
  ["9999999999.99", "£9,999,999,999.99"],
])("formatMoney shows %s as %s", (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  ["each", "£38.00 each"],
  ["hour", "£38.00 per hour"],
  ["per m", "£38.00 per m"],
  ["", "£38.00"],
])("formatUnitPrice shows the unit %p as %s", (unit, expected) => {
  expect(formatUnitPrice({ unit_price: "38", unit })).toBe(expected);
});

describe("rateSchema", () => {
  const parseUnitPrice = (unit_price) =>
    rateSchema.safeParse({ code: "A", description: "Work", unit: "", unit_price }).data?.unit_price;

  test.each([
    ["45,5", "45.50"],
    ["£1,245.00", "1245.00"],
    ["0", "0.00"],
  ])("reads the typed price %p as %s", (text, expected) => {
    expect(parseUnitPrice(text)).toBe(expected);
  });

  test.each(["", "1,245", "1.245", "-3", "POA"])("refuses the typed price %p", (text) => {
    expect(parseUnitPrice(text)).toBeUndefined();
  });
});
