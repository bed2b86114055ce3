import expoConfig from "eslint-config-expo/flat.js";
import jestPlugin from "eslint-plugin-jest";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TEST_FILES = ["**/*.test.{js,jsx}", "tests/**"];
const BENCHMARK_FILES = ["benchmarks/**"];

const getWorkspacePatterns = (...names) =>
  names.flatMap((name) => [`@threadmark/${name}`, `**/../${name}/**`]);
const getLayerPatterns = (...names) => names.map((name) => `**/../${name}/**`);

const REACT = ["react", "react-*", "@react-*", "expo", "expo-*"];
const FIREBASE = ["firebase", "firebase/*", "firebase-*"];
const NOT_FOR_MOBILE = [...getWorkspacePatterns("dev", "tests", "desktop", "functions"), "node:*"];

/** Imports point one way: tests → dev → mobile | desktop → api → domain, functions → domain. */
const FORBIDDEN_IMPORTS = {
  "domain/**": ["@threadmark/*", "node:*", ...REACT, ...FIREBASE],
  "api/**": [...getWorkspacePatterns("dev", "tests", "mobile", "desktop", "functions"), ...REACT],
  "functions/**": getWorkspacePatterns("dev", "tests", "mobile", "desktop", "api"),
  "desktop/src/**": getWorkspacePatterns("dev", "tests", "mobile", "functions"),
  "dev/**": getWorkspacePatterns("tests"),
  "mobile/{index.js,src/**}": NOT_FOR_MOBILE,
  "mobile/src/screens/**": [
    ...NOT_FOR_MOBILE,
    ...getLayerPatterns("context/store", "sync", "database", "services"),
    ...FIREBASE,
    "react-redux",
  ],
  "mobile/src/components/**": [
    ...NOT_FOR_MOBILE,
    ...getLayerPatterns("screens", "hooks", "context", "sync", "database", "services"),
    "react-redux",
  ],
  "mobile/src/hooks/**": [...NOT_FOR_MOBILE, ...getLayerPatterns("screens", "services")],
  "mobile/src/context/store/**": [...NOT_FOR_MOBILE, ...getLayerPatterns("screens", "hooks")],
  "mobile/src/{sync,database}/**": [
    ...NOT_FOR_MOBILE,
    ...getLayerPatterns("screens", "components", "hooks", "context", "services"),
    ...REACT,
  ],
};

export default defineConfig([
  globalIgnores(["**/build/", "**/.expo/", ".dev-data/"]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    rules: {
      eqeqeq: "error",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      // These parse every dependency's source, which takes minutes; the bundlers report the same faults.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "import/export": "off",
      "import/default": "off",
    },
  },
  ...Object.entries(FORBIDDEN_IMPORTS).map(([files, group]) => ({
    files: [files],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group }] }] },
  })),
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs["flat/recommended"]],
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "assert*", "fc.assert"] }],
    },
  },
  { files: BENCHMARK_FILES, languageOptions: { globals: globals.jest } },
]);
