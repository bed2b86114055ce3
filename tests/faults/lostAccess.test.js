import { siteDrawingsQuery } from "@threadmark/api";
import { createReminderStandIns } from "@threadmark/dev/standIns/createReminderStandIns.js";
import { AppError, DAY_MS } from "@threadmark/domain";
import { closeCompany, openCompany } from "@threadmark/mobile/src/context/store/companyThunks.js";
import { createAppStore } from "@threadmark/mobile/src/context/store/createAppStore.js";
import * as sessionThunks from "@threadmark/mobile/src/context/store/sessionThunks.js";
import { getWorkspace, saveDraft } from "@threadmark/mobile/src/context/store/workspaceThunks.js";
import { createFiles } from "@threadmark/mobile/src/services/createFiles.js";
import { noop } from "es-toolkit";
import { createTestFileSystem } from "../support/device/createTestFileSystem.js";
import { createTestStorage } from "../support/device/createTestStorage.js";
import * as builders from "../support/documentBuilders.js";

const company = builders.buildCompany();
const floor = builders.buildFloor(builders.buildBuilding(builders.buildSite(company)));
const [drawing, otherDrawing] = [builders.buildDrawing(floor), builders.buildDrawing(floor)];
const operative = builders.buildMembership(company, {
  permissions: { site_ids: [floor.site_id] },
  drawing_ids: [drawing.id, otherDrawing.id],
});
const guest = { ...operative, role: "guest", access_ends_at: builders.getInstantInDays(1) };

const startWatch = () => noop;
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** A server whose drawings never change, so that a read past a cursor is empty. */
function createApi(server) {
  async function respond(result) {
    if (!server.isReachable) throw new AppError("unreachable", "No connection");
    return result;
  }
  return {
    signIn: () => respond({ id: operative.user_id }),
    readMemberships: () => respond(server.memberships),
    readDocument: () => respond(company),
    runCommand: () => respond({ now: new Date().toISOString() }),
    readList: (_request, cursor) =>
      respond({ rows: cursor ? [] : [drawing, otherDrawing], cursor: [{ id: drawing.id }] }),
    watchUser: startWatch,
    watchDocument: startWatch,
  };
}

/** The app's store with `membership`'s company open, and a site's drawings and one plan cached. */
async function launchWithCachedPlan(membership) {
  const server = { memberships: [membership], isReachable: true };
  const { storage, controls } = createTestStorage();
  const { fileSystem, controls: fileControls } = createTestFileSystem();
  const services = {
    ...createReminderStandIns(),
    storage,
    files: createFiles(fileSystem),
    api: createApi(server),
    createId: noop,
    network: { watchConnection: startWatch },
    appState: { watchForeground: startWatch },
  };
  const app = { server, store: createAppStore(services) };
  await app.store.dispatch(sessionThunks.signIn());
  await app.store.dispatch(openCompany(company.id));
  const { lists, fileCache } = app.store.dispatch(getWorkspace());
  const storeFile = (path) => fileCache.importFile(fileControls.createCacheFile("file", "1"), path);
  await lists.refresh(siteDrawingsQuery, floor);
  await storeFile(drawing.file_path);

  return Object.assign(app, {
    storage,
    storeFile,
    hasFile: async (path) => (await fileCache.getLocalUri(path)) !== null,
    hasCachedRows: () => [...controls.storedValues.values()].join().includes(drawing.file_path),
    getSession: () => app.store.getState().session,
    async setMemberships(memberships) {
      server.memberships = memberships;
      await app.store.dispatch(sessionThunks.refreshCompanies());
      await flushPromises();
    },
    async restart() {
      app.store.dispatch(sessionThunks.stopSession());
      app.store = createAppStore(services);
      await app.store.dispatch(sessionThunks.restoreSession());
      await flushPromises();
    },
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("a revoked drawing", () => {
  const revokedOperative = { ...operative, drawing_ids: [otherDrawing.id] };

  test("leaves the phone with its plan", async () => {
    const app = await launchWithCachedPlan(operative);

    await app.setMemberships([revokedOperative]);

    expect([app.hasCachedRows(), await app.hasFile(drawing.file_path)]).toEqual([false, false]);
  });

  test("leaves the phone when its closed company is next opened", async () => {
    const app = await launchWithCachedPlan(operative);
    await app.store.dispatch(closeCompany());
    await app.setMemberships([revokedOperative]);

    await app.restart();
    await app.store.dispatch(openCompany(company.id));
    await flushPromises();

    expect([app.hasCachedRows(), await app.hasFile(drawing.file_path)]).toEqual([false, false]);
  });

  test("leaves the phone although the closed company's access is what it once was", async () => {
    const app = await launchWithCachedPlan(revokedOperative);
    await app.setMemberships([operative]);
    await app.store.dispatch(getWorkspace()).lists.refresh(siteDrawingsQuery, floor);
    await app.store.dispatch(closeCompany());
    await app.setMemberships([revokedOperative]);

    await app.store.dispatch(openCompany(company.id));
    await flushPromises();

    expect(app.hasCachedRows()).toBe(false);
  });

  test.each([
    ["in memory", noop],
    ["in storage", (app) => app.restart()],
  ])("returns to a list %s when it is granted again", async (_location, prepare) => {
    const app = await launchWithCachedPlan(operative);
    await prepare(app);
    await app.setMemberships([revokedOperative]);

    await app.setMemberships([operative]);

    const { lists } = app.store.dispatch(getWorkspace());
    expect(await lists.refresh(siteDrawingsQuery, floor)).toHaveLength(2);
  });
});

test("a start with unchanged access reads no stored list", async () => {
  const app = await launchWithCachedPlan(operative);
  const getItem = jest.spyOn(app.storage, "getItem");

  await app.restart();

  expect(getItem).not.toHaveBeenCalledWith(expect.stringContaining("/lists/"));
});

describe("a company that the user has left", () => {
  test("loses its cached rows and files although it was closed", async () => {
    const app = await launchWithCachedPlan(operative);
    await app.store.dispatch(closeCompany());

    await app.setMemberships([]);

    expect([app.hasCachedRows(), await app.hasFile(drawing.file_path)]).toEqual([false, false]);
  });

  test("loses a file that no cached list names", async () => {
    const app = await launchWithCachedPlan(operative);
    const attachmentPath = `${company.id}/messages/earlier/attachment.jpg`;
    await app.storeFile(attachmentPath);

    await app.setMemberships([]);

    expect(await app.hasFile(attachmentPath)).toBe(false);
  });

  test("keeps the photo of a draft", async () => {
    const app = await launchWithCachedPlan(operative);
    const storage_path = `${company.id}/media/photo/original.jpg`;
    await app.storeFile(storage_path);
    await app.store.dispatch(saveDraft({ id: "draft", media: [{ id: "photo", storage_path }] }));

    await app.setMemberships([]);

    expect(await app.hasFile(storage_path)).toBe(true);
  });

  test("does not open when that is learnt while it is opening", async () => {
    const app = await launchWithCachedPlan(operative);
    await app.store.dispatch(closeCompany());

    await Promise.all([app.setMemberships([]), app.store.dispatch(openCompany(company.id))]);

    expect(app.getSession().activeCompanyId).toBeNull();
  });
});

describe("a guest whose end date passes offline", () => {
  async function launchAndPassEndDate() {
    const app = await launchWithCachedPlan(guest);
    app.server.isReachable = false;
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    return app;
  }

  test("leaves the open company within a minute", async () => {
    const app = await launchAndPassEndDate();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getSession()).toMatchObject({ activeCompanyId: null, companies: [] });
  });

  test("has neither the company nor its data after a restart", async () => {
    const app = await launchAndPassEndDate();

    await app.restart();

    expect([app.getSession().companies, app.hasCachedRows()]).toEqual([[], false]);
  });
});
