import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);
const firestoreDirectory = path.dirname(require.resolve("@firebase/firestore/package.json"));

// Packages that ship only ES modules, which Jest must compile.
const MODULE_PACKAGES =
  "@noble|iconv-lite|saxen|p-limit|p-timeout|yocto-queue|supercluster|kdbush|get-port|file-type|strtok3|token-types|uint8array-extras|@tokenizer|@borewit|jose";
const PHONE_PACKAGES =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|firebase/|@firebase|immer|redux|react-redux|@reduxjs|reselect|es-toolkit|uuid";

const SOCKET_SETUP_FILE = "<rootDir>/tests/support/dropClosedSockets.js";

const nodeProject = {
  testEnvironment: "node",
  transform: {
    "\\.(jsx?|mjs)$": [
      "babel-jest",
      {
        presets: [
          ["@babel/preset-env", { targets: { node: "current" } }],
          ["@babel/preset-react", { runtime: "automatic" }],
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${MODULE_PACKAGES})`],
  modulePathIgnorePatterns: ["/build/"],
  setupFilesAfterEnv: [SOCKET_SETUP_FILE],
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{mobile,tests}/**/*.test.jsx"],
    transform: {
      "\\.([jt]sx?|mjs)$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${MODULE_PACKAGES}|${PHONE_PACKAGES})`],
    modulePathIgnorePatterns: ["/build/"],
    // The React Native build streams over XMLHttpRequest, which Jest lacks.
    moduleNameMapper: { "^@firebase/firestore$": `${firestoreDirectory}/dist/index.node.cjs.js` },
    setupFilesAfterEnv: [SOCKET_SETUP_FILE, "<rootDir>/tests/support/setUpPhoneTests.js"],
  };
}

export default {
  testTimeout: 60_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: "1200MB",
  projects: [
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/{domain,api,functions,mobile,desktop,dev}/**/*.test.js"],
    },
    {
      ...nodeProject,
      displayName: "server",
      testMatch: ["<rootDir>/tests/{rules,server,contracts,faults}/**/*.test.js"],
    },
    {
      ...nodeProject,
      displayName: "browser",
      testMatch: ["<rootDir>/tests/browser/**/*.test.js"],
      globalSetup: "<rootDir>/tests/browser/support/buildDesktopOnce.js",
    },
    createPhoneProject(process.env.THREADMARK_TEST_PLATFORM ?? "ios"),
  ],
};
