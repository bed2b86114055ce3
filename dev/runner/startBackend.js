import fs from "node:fs";
import { getObjectStoreEnvironment } from "../objectStore/objectStoreSettings.js";
import { getDefaultObjectDirectory } from "../objectStore/openObjectDirectory.js";
import { startObjectStore } from "../objectStore/startObjectStore.js";
import { startEmulators } from "./startEmulators.js";

/**
 * Starts everything that the apps talk to. Takes the options of `startEmulators`, and:
 * - `objectDirectory`: where the object store keeps files. The default one is emptied on stop.
 * - `publicHost`: the host in signed URLs, by which a phone reaches this computer.
 */
export async function startBackend({ objectDirectory, publicHost, ...options }) {
  const { ports, host } = options;
  const directory = objectDirectory ?? getDefaultObjectDirectory(ports);
  const objectStore = await startObjectStore({ port: ports.objectStore, host, directory });

  async function stopObjectStore() {
    await objectStore.stop();
    if (!objectDirectory) fs.rmSync(directory, { recursive: true, force: true });
  }

  try {
    const emulators = await startEmulators({
      ...options,
      environment: {
        ...getObjectStoreEnvironment(ports.objectStore, publicHost),
        ...options.environment,
      },
    });
    return { ...emulators, stop: () => Promise.all([emulators.stop(), stopObjectStore()]) };
  } catch (error) {
    await stopObjectStore();
    throw error;
  }
}
