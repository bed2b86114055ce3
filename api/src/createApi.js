import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";
import * as liveSdk from "firebase/firestore";
import * as liteSdk from "firebase/firestore/lite";
import { getFunctions, httpsCallable } from "firebase/functions";
import { createAuthClient } from "./createAuthClient.js";
import { createCounter } from "./firestore/createCounter.js";
import { createReader } from "./firestore/createReader.js";
import { createWatcher } from "./firestore/createWatcher.js";
import { createWriter } from "./firestore/createWriter.js";
import { runRequest } from "./runRequest.js";

const COMMAND_TIMEOUT_MS = 30_000;

// Every failure reaches its caller as an error. The SDKs would also log it, with the user's data.
liveSdk.setLogLevel("silent");
liteSdk.setLogLevel("silent");

/**
 * The Firebase client of the phone and the desktop area.
 *
 * `settings` is `{ apiKey, projectId }`. It may name other servers than Google's with `authUrl`,
 * `firestoreHost` (plain HTTP) and `functionsUrl`. `persistence` is Firebase Auth's.
 */
export function createApi({ settings, persistence, appName }) {
  const { apiKey, projectId, authUrl, firestoreHost } = settings;
  const functionsUrl =
    settings.functionsUrl ?? `https://europe-west2-${projectId}.cloudfunctions.net`;
  const firestoreSettings = firestoreHost ? { host: firestoreHost, ssl: false } : {};

  const app = initializeApp({ apiKey, projectId }, appName);
  const auth = initializeAuth(app, { persistence });
  if (authUrl) connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  const liveDatabase = liveSdk.initializeFirestore(app, firestoreSettings);
  const liteDatabase = liteSdk.initializeFirestore(app, firestoreSettings);
  const functions = getFunctions(app, functionsUrl);

  return {
    ...createAuthClient(auth),
    ...createReader(liteDatabase),
    ...createCounter(liteDatabase),
    ...createWriter(liteDatabase),
    ...createWatcher(liveDatabase),

    /** Runs a server command. Repeating a `requestId` repeats the result, not the change. */
    async runCommand(name, input, { companyId = null, requestId, timeoutMs = COMMAND_TIMEOUT_MS }) {
      const callable = httpsCallable(functions, "executeCommand", { timeout: timeoutMs });
      const request = { name, input, company_id: companyId, request_id: requestId };
      return (await runRequest(() => callable(request), timeoutMs)).data;
    },

    /** The address of an HTTP function, which takes `getIdToken()` as a bearer token. */
    getFunctionUrl: (name) => `${functionsUrl}/${name}`,

    async close() {
      await liveSdk.terminate(liveDatabase);
      await deleteApp(app);
    },
  };
}
