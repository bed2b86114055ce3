import { startEmulators } from "./startEmulators.js";

/** Starts everything that the apps talk to. Takes the options of `startEmulators`. */
export async function startBackend(options) {
  return startEmulators(options);
}
