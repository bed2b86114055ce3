import { createSignedUrlMediaStore } from "@threadmark/mobile/src/services/createSignedUrlMediaStore.js";
import { range } from "es-toolkit";
import { setTimeout as delay } from "node:timers/promises";
import { createTestDevice } from "../support/createTestDevice.js";
import { createTestStorage } from "../support/device/createTestStorage.js";
import * as builders from "../support/documentBuilders.js";
import { readDocument, writeDocument } from "../support/emulatorClient.js";
import { createScenario } from "../support/fixtures.js";
import { readObject } from "../support/objectStoreClient.js";
import { openApi } from "../support/openApi.js";
import { createModelServer } from "./simulation/createModelServer.js";
import { runSimulation } from "./simulation/runSimulation.js";

const MODEL_RUN_COUNT = 1000;

function createMemoryDevice() {
  const paths = new Set();
  return {
    storage: createTestStorage({}).storage,
    files: {
      writeText: async (path) => paths.add(path),
      getUri: async (path) => (paths.has(path) ? path : null),
    },
  };
}

function runOnModelServer(seed) {
  const company = builders.buildCompany();
  const floor = builders.buildFloor(builders.buildBuilding(builders.buildSite(company)));
  const scenario = {
    company,
    drawing: builders.buildDrawing(floor),
    template: builders.buildTemplate(company),
  };
  const members = range(2).map(() =>
    builders.buildMembership(company, { drawing_ids: [scenario.drawing.id] }),
  );
  const server = createModelServer({ ...scenario, members });
  const passTime = (random) => jest.advanceTimersByTimeAsync(random.pickOne([0, 0, 1000, 20_000]));
  return runSimulation({ seed, scenario, members, server, device: createMemoryDevice(), passTime });
}

async function runOnEmulators(seed) {
  const scenario = await createScenario();
  const members = [await scenario.addMember("operative"), await scenario.addMember("operative")];
  const device = createTestDevice();
  const apis = new Map([
    [members[0], await openApi(members[0])],
    [members[1], await openApi(members[1])],
  ]);
  const server = {
    readDocument,
    hasFile: async (path) => Boolean(await readObject(path)),
    setSubscription: (status) =>
      writeDocument("companies", { id: scenario.company.id, subscription_status: status }),
    connect: async (member) => ({
      api: apis.get(member),
      mediaStore: createSignedUrlMediaStore({ ...device, api: apis.get(member) }),
    }),
  };
  return runSimulation({ seed, scenario, members, server, device, passTime: () => delay(100) });
}

afterEach(() => jest.useRealTimers());

test(`in ${MODEL_RUN_COUNT} runs under faults, all work ends on the server or visibly on the phone`, async () => {
  jest.useFakeTimers();
  let totalItemCount = 0;
  for (const seed of range(MODEL_RUN_COUNT)) {
    const { violations, itemCount } = await runOnModelServer(seed);
    expect({ seed, violations }).toEqual({ seed, violations: [] });
    totalItemCount += itemCount;
  }
  expect(totalItemCount).toBeGreaterThan(5 * MODEL_RUN_COUNT);
}, 300_000);

test.each([1, 2, 3])(
  "the same holds on the emulators with seed %i",
  async (seed) => {
    const { violations } = await runOnEmulators(seed);

    expect(violations).toEqual([]);
  },
  180_000,
);
