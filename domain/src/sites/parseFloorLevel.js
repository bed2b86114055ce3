/** The level that a floor's `name` states, such as 2 for "2nd floor", or null. */
export function parseFloorLevel(name) {
  const number = name.match(/(?<!\w)-\d+|\d+/)?.[0];
  if (/\bbasement\b|^\s*b\d+\s*$/i.test(name)) return -Math.abs(Number(number ?? 1));
  if (/\blower ground\b/i.test(name)) return -1;
  if (/\bground\b/i.test(name)) return 0;
  return number ? Number(number) : null;
}
