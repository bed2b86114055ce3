export const PROJECT_ID = "demo-threadmark";

const PORT_NAMES = [
  "auth",
  "firestore",
  "functions",
  "hub",
  "logging",
  "websocket",
  "eventarc",
  "tasks",
  "objectStore",
  "expo",
  "desktop",
];

/** Consecutive ports from `basePort`, by service name. */
export function getPorts(basePort) {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index]));
}

export function getDevelopmentPorts() {
  return getPorts(Number(process.env.THREADMARK_DEV_PORT ?? 9100));
}

export function getTestPorts() {
  return getPorts(Number(process.env.THREADMARK_TEST_PORT ?? 9300));
}

export function getScreenshotPorts() {
  return getPorts(Number(process.env.THREADMARK_SCREENSHOT_PORT ?? 9500));
}

/** The variables that point the Admin SDK at the emulators and keep it off the network. */
export function getEmulatorEnvironment(ports) {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    METADATA_SERVER_DETECTION: "none",
  };
}
