import { parseFloorLevel } from "./parseFloorLevel.js";

test.each([
  ["Floor 1", 1],
  ["12th floor", 12],
  ["Level -2", -2],
  ["Level-2", 2],
  ["Ground", 0],
  ["Lower ground floor", -1],
  ["Basement", -1],
  ["Basement 2", -2],
  ["Level B3", -3],
  ["Second floor", 2],
  ["Twenty-first floor", null],
  ["Roof", null],
])("the level of a floor named %s is %s", (name, expectedLevel) => {
  expect(parseFloorLevel(name)).toBe(expectedLevel);
});
