import { findDevelopmentSources } from "./findDevelopmentSources.mjs";

test.each([
  "/dev/fakePush.js",
  "/tests/support/fixtures.js",
  "/node_modules/react-native-web/dist/index.js",
])("%s is a development source", (source) => {
  expect(findDevelopmentSources([source])).toEqual([source]);
});

test("a package's own dev directory is not a development source", () => {
  expect(findDevelopmentSources(["/mobile/index.js", "/node_modules/expo/dev/a.js"])).toEqual([]);
});
