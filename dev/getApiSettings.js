import { PROJECT_ID } from "./runner/backendSettings.js";

/** The settings that point `createApi` at the emulators. */
export function getApiSettings(ports, host = "127.0.0.1") {
  return {
    apiKey: "emulator",
    projectId: PROJECT_ID,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreHost: `${host}:${ports.firestore}`,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/europe-west2`,
  };
}
