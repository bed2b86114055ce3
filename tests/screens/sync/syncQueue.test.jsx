import { act, screen, within } from "@testing-library/react-native";
import { createFakeMediaStore } from "@threadmark/dev/fakeMediaStore.js";
import { AppError } from "@threadmark/domain";
import { ROUTES } from "@threadmark/mobile/src/navigation/routeNames.js";
import { createTestDevice } from "../../support/createTestDevice.js";
import { getInstantInDays } from "../../support/documentBuilders.js";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { takePhoto } from "../../support/historyFormActions.js";
import { startPassingHistory, submitHistory } from "../../support/inspectionActions.js";
import { openCompany, renderAppAs } from "../../support/renderApp.jsx";
import { pressButton } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";

const listHistories = (pin) => listDocuments("histories", { pin_id: pin.id });
const waitForHistory = (pin) => waitUntil(async () => (await listHistories(pin))[0]);

/** An operative who has submitted one history with no signal. */
async function submitOffline({ hasPhoto = false, ...appOptions } = {}) {
  const scenario = await createScenario();
  const [pin, operative] = await Promise.all([scenario.addPin(), scenario.addMember("operative")]);
  const phone = await renderAppAs(operative, appOptions);
  await startPassingHistory(phone, pin);
  phone.goOffline();
  if (hasPhoto) await takePhoto();
  await submitHistory();
  return { ...scenario, pin, operative, phone };
}

async function submitRefusedHistory() {
  const context = await submitOffline({ hasPhoto: true });
  await writeDocument("memberships", { id: context.operative.id, drawing_ids: [] });
  context.phone.goOnline();
  context.phone.navigate(ROUTES.SyncQueue);
  await screen.findByText("Failed");
  return context;
}

function bringToForeground(phone) {
  act(() => phone.controls.setForeground(false));
  act(() => phone.controls.setForeground(true));
}

describe("unsent work", () => {
  test("survives a restart and then syncs", async () => {
    const { phone, pin } = await submitOffline();
    await phone.restart();
    await screen.findByText(/1 item waiting to sync/);

    phone.goOnline();

    expect(await waitForHistory(pin)).toMatchObject({ outcome: "pass" });
  });

  test("syncs on foreground when no network event marks the server's return", async () => {
    const { phone, pin } = await submitOffline();

    phone.proxy.setMode("open");
    bringToForeground(phone);

    expect(await waitForHistory(pin)).toMatchObject({ outcome: "pass" });
  });

  test("is kept over Logout for its author alone", async () => {
    const { phone, pin, admin, operative } = await submitOffline();
    await pressButton("Logout");
    await screen.findByText(/1 item has not been sent/);
    await pressButton("Logout anyway");
    phone.goOnline();

    await openCompany(admin);
    await screen.findByText("1 site");
    expect(screen.queryByText(/waiting to sync/)).toBeNull();
    expect(await listHistories(pin)).toEqual([]);
    await pressButton("Logout");
    await openCompany(operative);

    expect(await waitForHistory(pin)).toMatchObject({ created_by: operative.user_id });
  });

  test("is synced, not Failed, when the response to its commit is lost", async () => {
    let hasLostResponse = false;
    const getServices = ({ api }) => ({
      api: {
        ...api,
        async commitWrites(writes) {
          await api.commitWrites(writes);
          if (hasLostResponse) return;
          hasLostResponse = true;
          throw new AppError("timeout", "The response was lost");
        },
      },
    });
    const { phone, pin } = await submitOffline({ getServices });

    phone.goOnline();
    phone.navigate(ROUTES.SyncQueue);

    await screen.findByText("Everything is synced");
    expect(await listHistories(pin)).toHaveLength(1);
  });

  test("that was refused during a lapse goes by itself after the renewal", async () => {
    const { phone, pin, company } = await submitOffline();
    await writeDocument("companies", { id: company.id, subscription_status: "lapsed" });
    phone.goOnline();
    await screen.findByText(/1 item failed to sync/);

    await writeDocument("companies", { id: company.id, subscription_status: "active" });

    expect(await waitForHistory(pin)).toMatchObject({ outcome: "pass" });
  });

  test("on a drawing that expired long ago says why it failed", async () => {
    const { phone, drawing } = await submitOffline();
    await writeDocument("drawings", { id: drawing.id, expires_at: getInstantInDays(-10) });

    phone.goOnline();
    phone.navigate(ROUTES.SyncQueue);

    expect(await screen.findByText(/This drawing has expired/)).toBeOnTheScreen();
  });
});

describe("a refused history", () => {
  test("can be shared, with its answers and its photo", async () => {
    const { phone } = await submitRefusedHistory();

    await pressButton("Share");

    await waitUntil(() => phone.controls.sharedFiles.length === 2);
    const [record, photo] = phone.controls.sharedFiles;
    expect(JSON.parse(phone.controls.readUri(record.uri)).documents[0].answers).toEqual({
      closes: "pass",
    });
    expect(photo.uri).toMatch(/original\.jpg$/);
  });

  test("syncs on Retry once access is back", async () => {
    const { operative, drawing, pin } = await submitRefusedHistory();
    await writeDocument("memberships", { id: operative.id, drawing_ids: [drawing.id] });

    await pressButton("Retry");

    expect(await waitForHistory(pin)).toMatchObject({ outcome: "pass" });
  });

  test("is discarded only after a confirmation", async () => {
    await submitRefusedHistory();

    await pressButton("Discard");
    await pressButton("Discard", within(await screen.findByTestId("dialog")));

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });
});

describe("a photo", () => {
  test("that keeps failing is retried three times, shows Failed, and uploads on Retry", async () => {
    const device = createTestDevice();
    const mediaStore = createFakeMediaStore(device);
    mediaStore.setFailure({ count: 4 });
    const { phone, pin } = await submitOffline({
      hasPhoto: true,
      device,
      getServices: () => ({ mediaStore }),
    });
    phone.goOnline();
    phone.navigate(ROUTES.SyncQueue);
    await screen.findByText(/Retried 3 times/);
    const [mediaId] = (await waitForHistory(pin)).media_ids;

    await pressButton("Retry");

    await screen.findByText("Everything is synced");
    expect(await readDocument("media", mediaId)).toMatchObject({ upload_state: "uploaded" });
  });

  test("that has gone from the phone shows Failed, and is not dropped", async () => {
    const { phone } = await submitOffline({ hasPhoto: true });
    await phone.device.files.remove("v1");

    phone.goOnline();
    phone.navigate(ROUTES.SyncQueue);

    await screen.findByText("Failed");
    expect(screen.getByText("Photo for FD-401")).toBeOnTheScreen();
  });
});

test("a draft survives a screen that throws while rendering", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const scenario = await createScenario();
  // Settings reads `config`, and so throws.
  const phone = await renderAppAs(scenario.admin, { getServices: () => ({ config: null }) });
  await startPassingHistory(phone, await scenario.addPin());
  phone.navigate(ROUTES.Settings);

  await pressButton("Restart");

  expect(await screen.findByText("1 draft to finish")).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe("the connection", () => {
  test("shows as offline when the phone has a link but nothing answers", async () => {
    const phone = await renderAppAs((await createScenario()).admin);
    await screen.findByText("1 site");

    phone.proxy.setMode("cut");
    bringToForeground(phone);

    expect(await screen.findByText(/Offline\./)).toBeOnTheScreen();
  });
});
