import { SESSION_KEY } from "./storageKeys.js";

/** Who is signed in and their companies, so that the app starts without a request. No token is here. */
export function createSessionRepository(storageClient) {
  return {
    read: () => storageClient.readJson(SESSION_KEY),
    save: (session) => storageClient.writeText(SESSION_KEY, JSON.stringify(session)),
    remove: () => storageClient.removeKeys([SESSION_KEY]),
  };
}
