import { addLocalDownloads, createFakeMediaStore } from "@threadmark/dev/fakeMediaStore.js";
import { getObjectStoreEnvironment } from "@threadmark/dev/objectStore/objectStoreSettings.js";
import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { buildFilePath, MAX_DRAWING_FILE_BYTES } from "@threadmark/domain";
import { createFiles } from "@threadmark/mobile/src/services/createFiles.js";
import { createSignedUrlMediaStore } from "@threadmark/mobile/src/services/createSignedUrlMediaStore.js";
import { omit } from "es-toolkit";
import getPort from "get-port";
import { randomUUID } from "node:crypto";
import { createTestFileSystem } from "../support/device/createTestFileSystem.js";
import { createScenario } from "../support/fixtures.js";
import { runCommandAs } from "../support/runCommandAs.js";
import { startSeaweedFs } from "../support/startSeaweedFs.js";

const { fileSystem, controls } = createTestFileSystem();
const files = addLocalDownloads(createFiles(fileSystem));

const OBJECT_STORES = {
  "the development object store": async () => ({ port: getTestPorts().objectStore }),
  ...(process.env.THREADMARK_SEAWEEDFS && {
    SeaweedFS: () => startSeaweedFs(process.env.THREADMARK_SEAWEEDFS),
  }),
};

let scenario;
let path;

// Commands run in this process, so that each suite can point them at its own object store.
const api = {
  runCommand: jest.fn((name, input, options) => runCommandAs(scenario.admin, name, input, options)),
};

const createSignedStore = () => createSignedUrlMediaStore({ api, files, createId: randomUUID });
const createLocalFile = (content) => controls.createCacheFile(`${randomUUID()}.png`, content);

function pointCommandsAt(port) {
  Object.assign(process.env, getObjectStoreEnvironment(port));
}

async function readStoredText(store) {
  await files.download(await store.getUrl(path), path);
  return String(controls.readUri(await files.getUri(path)));
}

function describeMediaStoreContract(createStore) {
  describe("as a MediaStore", () => {
    test("an uploaded file is read back from its URL", async () => {
      await createStore().upload(createLocalFile("plan"), path);

      expect(await readStoredText(createStore())).toBe("plan");
    });

    test("progress ends at 1", async () => {
      const onProgress = jest.fn();

      await createStore().upload(createLocalFile("plan"), path, onProgress);

      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test("a second upload succeeds and leaves the first file", async () => {
      await createStore().upload(createLocalFile("first"), path);

      await createStore().upload(createLocalFile("second"), path);

      expect(await readStoredText(createStore())).toBe("first");
    });

    test("a removed file cannot be read", async () => {
      await createStore().upload(createLocalFile("plan"), path);

      await createStore().remove(path);

      await expect(readStoredText(createStore())).rejects.toMatchObject({ code: "file_missing" });
    });

    test("removing an absent file is no error", async () => {
      await expect(createStore().remove(path)).resolves.toBeUndefined();
    });

    test.each([
      ["file_empty", () => createLocalFile("")],
      ["file_too_large", () => createLocalFile(Buffer.alloc(MAX_DRAWING_FILE_BYTES + 1))],
      ["file_missing", () => `${createLocalFile("plan")}.absent`],
    ])("a bad local file is refused with %s", async (code, getUri) => {
      await expect(createStore().upload(getUri(), path)).rejects.toMatchObject({ code });
    });
  });
}

beforeAll(async () => {
  scenario = await createScenario();
});

beforeEach(() => {
  path = buildFilePath(
    scenario.company.id,
    "drawings",
    scenario.drawing.id,
    `plan-${randomUUID()}.png`,
  );
});

describe("the fake store", () => {
  describeMediaStoreContract(() => createFakeMediaStore({ files }));

  test("fails as often as it is set to", async () => {
    const store = createFakeMediaStore({ files });
    store.setFailure({ code: "unreachable", count: 1 });

    await expect(store.remove(path)).rejects.toMatchObject({ code: "unreachable" });
    await expect(store.remove(path)).resolves.toBeUndefined();
  });

  test("answers after a store with less delay", async () => {
    const delayedStore = createFakeMediaStore({ files });
    delayedStore.setDelay(50);

    const firstToAnswer = await Promise.race([
      delayedStore.remove(path).then(() => "delayed"),
      createFakeMediaStore({ files })
        .remove(path)
        .then(() => "immediate"),
    ]);

    expect(firstToAnswer).toBe("immediate");
  });

  test("reads the seed's files from the seed store", async () => {
    pointCommandsAt(getTestPorts().objectStore);
    const seedStore = createSignedStore();
    await seedStore.upload(createLocalFile("seed"), path);

    expect(await readStoredText(createFakeMediaStore({ files, seedStore }))).toBe("seed");
  });
});

describe.each(Object.keys(OBJECT_STORES))("the signed-URL store on %s", (name) => {
  let objectStore;

  beforeAll(async () => {
    objectStore = await OBJECT_STORES[name]();
    pointCommandsAt(objectStore.port);
  });

  afterAll(() => objectStore.stop?.());

  describeMediaStoreContract(createSignedStore);

  test.each([
    ["another length", (request) => ({ ...request, body: "longer" })],
    ["another path", (request) => ({ ...request, url: request.url.replace("/plan-", "/plan-2") })],
    ["no signature", (request) => ({ ...request, url: request.url.split("?")[0] })],
    [
      "another content type",
      (request) => ({ ...request, headers: { ...request.headers, "Content-Type": "text/html" } }),
    ],
    [
      "no overwrite guard",
      (request) => ({ ...request, headers: omit(request.headers, ["If-None-Match"]) }),
    ],
  ])("an upload with %s is refused", async (_description, changeRequest) => {
    const signed = await api.runCommand("signFileUpload", { path, size_bytes: 4 });
    const { url, ...request } = changeRequest({ ...signed, method: "PUT", body: "plan" });

    expect((await fetch(url, request)).status).toBe(403);
  });

  test("a download has the content type of its extension, and allows ranges", async () => {
    await createSignedStore().upload(createLocalFile("plan"), path);

    const url = await createSignedStore().getUrl(path);
    const response = await fetch(url, { headers: { Range: "bytes=1-2" } });

    expect(response.headers.get("Content-Type")).toBe("image/png");
    expect(await response.text()).toBe("la");
  });
});

describe("the signed-URL store", () => {
  beforeAll(async () => pointCommandsAt(await getPort({ host: "127.0.0.1" })));

  test("an object store that does not answer is a network error", async () => {
    const result = createSignedStore().upload(createLocalFile("plan"), path);

    await expect(result).rejects.toMatchObject({ code: "unreachable" });
  });

  test("150 concurrent getUrl calls make two commands, and each gets its own URL", async () => {
    const paths = Array.from({ length: 150 }, (_, index) => path.replace(".png", `${index}.png`));
    api.runCommand.mockClear();

    const urls = await Promise.all(paths.map(createSignedStore().getUrl));

    expect(api.runCommand).toHaveBeenCalledTimes(2);
    expect(urls).toEqual(paths.map((expectedPath) => expect.stringContaining(expectedPath)));
  });
});
