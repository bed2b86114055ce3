import fc from "fast-check";
import { createLabelCode, formatTagCode, getTagId, normalizeTagCode } from "./tagCodes.js";

const PROPERTY_OPTIONS = { seed: 6 };

test.each([
  ["case", "fd-401", "FD-401"],
  ["spaces", " 7k4 m2q\u00A09xr\n", "7K4M2Q9XR"],
  ["a keyboard's long dash", "FD\u2013401", "FD-401"],
  ["pasted invisible characters", "\uFEFFFD\u200B-401", "FD-401"],
  ["full-width characters", "ＦＤ４０１", "FD401"],
  ["colons in a UID", "04:a3:1b:22:5c:61:80", "04A31B225C6180"],
])("a code ignores %s", (_, text, expectedCode) => {
  expect(normalizeTagCode(text)).toBe(expectedCode);
});

test.each([
  "https://tags.example/t/7k4-m2q",
  "https://tags.example/t/7K4-M2Q/",
  "http://tags.example/lookup?code=7K4-M2Q",
  "https://tags24.example/#/asset/7K4-M2Q",
])("the URL %s gives the serial that it ends in", (url) => {
  expect(normalizeTagCode(url)).toBe("7K4-M2Q");
});

test.each([
  ["FD-1-11", "FD-11-1"],
  ["https://tags.example/door/1042/view", "https://tags.example/door/1043/view"],
  ["https://tags.example/site/1/door/1042", "https://tags.example/site/2/door/1042"],
  ["https://tags.example/a?id=1042&year=2027", "https://tags.example/a?id=1043&year=2027"],
  ["https://one.example", "https://two.example"],
])("%s and %s stay different codes", (firstText, secondText) => {
  expect(normalizeTagCode(firstText)).not.toBe(normalizeTagCode(secondText));
});

test.each([
  [" \n", "tag_code_empty"],
  ["A".repeat(501), "tag_code_too_long"],
])("an unusable code is refused (%#)", (text, code) => {
  expect(() => normalizeTagCode(text)).toThrow(expect.objectContaining({ code }));
});

test("the server's normalisation leaves the phone's unchanged", () => {
  const texts = fc.oneof(
    fc.webUrl(),
    fc.string({ unit: "binary", maxLength: 20 }).map((text) => `A${text}`),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const code = normalizeTagCode(text);
      expect(normalizeTagCode(code)).toBe(code);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});

test("a label's code, typed as it is printed, is that code", () => {
  fc.assert(
    fc.property(fc.uuid(), (seed) => {
      const code = createLabelCode(seed);
      expect(formatTagCode(code)).toMatch(/^[^01ILOU]{3} [^01ILOU]{3} [^01ILOU]{3}$/);
      expect(normalizeTagCode(formatTagCode(code).toLowerCase())).toBe(code);
    }),
    PROPERTY_OPTIONS,
  );
});

test("one code has a different id in each company", () => {
  expect(getTagId("first", "FD-401")).not.toBe(getTagId("second", "FD-401"));
});
