// A word's index is its level.
const LEVEL_WORDS = (
  "ground first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth " +
  "thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth"
).split(" ");

function parseNumber(name) {
  const digits = name.match(/(?<!\w)-\d+|\d+/)?.[0];
  if (digits) return Number(digits);
  // A hyphen stays inside a word, so that "twenty-first" is not taken for "first".
  const words = name.toLowerCase().split(/[^a-z-]+/);
  const level = LEVEL_WORDS.findIndex((word) => words.includes(word));
  return level === -1 ? null : level;
}

/** The level that a floor's `name` states, such as 2 for "2nd floor", or null. */
export function parseFloorLevel(name) {
  const number = parseNumber(name);
  const isBelowGround = /\b(basement|lower ground|b\d+)\b/i.test(name);
  return isBelowGround ? -Math.abs(number || 1) : number;
}
