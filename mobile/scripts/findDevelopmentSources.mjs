const DEVELOPMENT_WORKSPACE_PATTERN = /^(\.\.\/|\/)*(dev|tests)\//;
const DEVELOPMENT_PACKAGE_PATTERN = /node_modules\/(react-native-web|@threadmark\/(dev|tests))\//;

/** `sources` are the paths in a source map, which Expo writes relative to the repository root. */
export function findDevelopmentSources(sources) {
  return sources.filter(
    (source) =>
      DEVELOPMENT_WORKSPACE_PATTERN.test(source) || DEVELOPMENT_PACKAGE_PATTERN.test(source),
  );
}
