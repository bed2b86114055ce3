import Decimal from "decimal.js";
import fc from "fast-check";
import { getErrorMessage } from "../errors/getErrorMessage.js";
import { isDecimalString, parseDecimalInput, tryParseDecimalInput } from "./parseDecimalInput.js";

const PROPERTY_OPTIONS = { seed: 32 };

describe("parseDecimalInput", () => {
  test.each([
    ["1,5", "1.5"],
    ["1.5", "1.5"],
    [" 1.50 ", "1.5"],
    ["0", "0"],
    ["-0", "0"],
    ["007", "7"],
    [",5", "0.5"],
    ["5.", "5"],
    ["+3", "3"],
    ["−3,5", "-3.5"],
    ["0,125", "0.125"],
    ["1.234", "1.234"],
    ["1234,567", "1234.567"],
    ["1,234.5", "1234.5"],
    ["1.234,5", "1234.5"],
    ["1,234,567", "1234567"],
    ["1\u00a0234,5", "1234.5"],
    ["0.0000001", "0.0000001"],
  ])("reads %j as %s", (input, expected) => {
    expect(parseDecimalInput(input)).toBe(expected);
  });

  test.each([
    "",
    ".",
    "-",
    "3 mm",
    "1e3",
    "0x10",
    "1,2,3",
    "1..5",
    "1 5",
    "1½",
    "10²",
    "9".repeat(25),
    null,
  ])("refuses %j", (input) => {
    expect(() => parseDecimalInput(input)).toThrow(
      expect.objectContaining({ code: "invalid_number" }),
    );
  });

  test("asks which number an ambiguous comma means", () => {
    const { error } = tryParseDecimalInput("1,234");

    expect(error.code).toBe("ambiguous_number");
    expect(getErrorMessage(error)).toBe("Do you mean 1234 or 1.234?");
  });

  test("reads a comma and a point alike with up to two decimal places", () => {
    const property = fc.property(
      fc.integer(),
      fc.constantFrom(",", "."),
      (hundredths, separator) => {
        const number = new Decimal(hundredths).div(100);
        expect(parseDecimalInput(number.toFixed(2).replace(".", separator))).toBe(number.toFixed());
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("returns a decimal string that reads as itself", () => {
    const property = fc.property(fc.stringMatching(/^-?[\d., ]{1,26}$/), (input) => {
      const { value } = tryParseDecimalInput(input);
      fc.pre(value !== undefined);
      expect(isDecimalString(value)).toBe(true);
      expect(parseDecimalInput(value)).toBe(value);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
