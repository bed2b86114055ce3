import { DARK_COLORS, DARK_TONES, LIGHT_COLORS, LIGHT_TONES } from "./palettes.js";

// The formulas are those of WCAG 2.2, "relative luminance" and "contrast ratio".
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors, tones) {
  const tonePairs = Object.values(tones).flatMap((tone) => [
    [colors.onSolid, tone.solid],
    ...[tone.text, colors.text, colors.textSecondary].flatMap((text) =>
      [tone.tint, tone.surface, colors.card, colors.page].map((background) => [text, background]),
    ),
  ]);
  return [
    ...tonePairs,
    [colors.placeholder, colors.card],
    [colors.onBrand, colors.brand],
    [colors.onBrandSecondary, colors.brand],
    [colors.onInverse, colors.inverse],
    [colors.inverseAction, colors.inverse],
  ];
}

test("black on white has a contrast ratio of 21", () => {
  expect(calculateContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each([
  ["light", LIGHT_COLORS, LIGHT_TONES],
  ["dark", DARK_COLORS, DARK_TONES],
])("the %s scheme", (_schemeName, colors, tones) => {
  test("every text colour reaches 4.5:1 on its backgrounds", () => {
    const pairs = listTextPairs(colors, tones);
    expect(pairs.filter((pair) => calculateContrast(...pair) < 4.5)).toEqual([]);
  });

  test("input borders and status bar segments reach 3:1 on a card", () => {
    const graphicColors = [colors.inputBorder, ...Object.values(tones).map((tone) => tone.accent)];
    expect(graphicColors.filter((color) => calculateContrast(color, colors.card) < 3)).toEqual([]);
  });
});
