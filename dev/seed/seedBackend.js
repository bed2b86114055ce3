import { documentReader } from "@threadmark/functions/src/platform/documentStore.js";
import { getDatabase } from "@threadmark/functions/src/platform/firebaseAdmin.js";
import path from "node:path";
import { getObjectStoreEnvironment } from "../objectStore/objectStoreSettings.js";
import { getDefaultObjectDirectory } from "../objectStore/openObjectDirectory.js";
import { getEmulatorEnvironment, PROJECT_ID } from "../runner/backendSettings.js";
import { importModule, listModuleNames } from "../runner/discoverModules.js";
import { createSeedContext } from "./createSeedContext.js";
import { seedCompanies } from "./seedCompanies.js";
import { seedPins } from "./seedPins.js";
import { seedSites } from "./seedSites.js";

const AREAS_DIRECTORY = path.resolve("dev", "seed", "areas");
const SEED_RECORD = { collection: "seedRuns", id: "latest" };

function connectAdminSdk(ports) {
  Object.assign(
    process.env,
    getEmulatorEnvironment(ports),
    getObjectStoreEnvironment(ports.objectStore),
  );
}

async function requestEmulator(method, port, resourcePath) {
  const url = `http://127.0.0.1:${port}/${resourcePath}`;
  const response = await fetch(url, { method });
  if (!response.ok) throw new Error(`${method} ${url} gave ${response.status}`);
}

// The Firestore emulator's own endpoint for this fails once a listener's connection has been cut.
async function clearBackend(ports) {
  const database = getDatabase();
  for (const collection of await database.listCollections()) {
    await database.recursiveDelete(collection);
  }
  await requestEmulator("DELETE", ports.auth, `emulator/v1/projects/${PROJECT_ID}/accounts`);
}

async function seedArea(seed, areaName) {
  try {
    const { default: runAreaSeed } = await importModule(AREAS_DIRECTORY, areaName);
    await runAreaSeed(seed);
  } catch (error) {
    throw new Error(`Seed area "${areaName}" failed`, { cause: error });
  }
}

/** The names of the seed areas that the backend holds; null when no seed has completed there. */
export async function readSeededAreas(ports) {
  connectAdminSdk(ports);
  const record = await documentReader.get(SEED_RECORD.collection, SEED_RECORD.id);
  return record?.area_names ?? null;
}

export function listSeedAreas() {
  return listModuleNames(AREAS_DIRECTORY);
}

/**
 * Replaces everything in the running backend with the seed, and returns the seed's records.
 * Triggers are off meanwhile, so nothing else may be using that backend.
 */
export async function seedBackend({ ports, objectDirectory = getDefaultObjectDirectory(ports) }) {
  connectAdminSdk(ports);
  const seed = createSeedContext(objectDirectory);
  await requestEmulator("PUT", ports.hub, "functions/disableBackgroundTriggers");
  try {
    await clearBackend(ports);
    await seedCompanies(seed);
    await seedPins(seed, await seedSites(seed));
    const areaNames = listSeedAreas();
    for (const areaName of areaNames) await seedArea(seed, areaName);
    await seed.writeDocument(SEED_RECORD.collection, { id: SEED_RECORD.id, area_names: areaNames });
  } finally {
    await requestEmulator("PUT", ports.hub, "functions/enableBackgroundTriggers");
  }
  return seed;
}
