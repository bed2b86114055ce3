import { screen, waitFor } from "@testing-library/react-native";
import { buildTagTombstone, getThumbnailPath } from "@threadmark/domain";
import { getLocalFilePath } from "@threadmark/mobile/src/database/storageKeys.js";
import { buildBuilding, buildFloor, buildMedia } from "../../support/documentBuilders.js";
import { readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createDrawing, createScenario, createSite } from "../../support/fixtures.js";
import { buildThread } from "../../support/messageFixtures.js";
import { getPinParams } from "../../support/historyFormActions.js";
import { writeObject } from "../../support/objectStoreClient.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { createTag } from "../../support/scanActions.js";
import { pressButton, pressText } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";

const READY = "Ready to work offline";

let scenario;
let phone;

function hasLocalFile(path) {
  return phone.device.files.getUri(getLocalFilePath(scenario.admin.user_id, path)).then(Boolean);
}

async function openBuilding(options) {
  phone = await renderAppAs(scenario.admin, options);
  phone.navigate("Building", { site_id: scenario.site.id, building_id: scenario.building.id });
}

async function downloadBuilding() {
  await openBuilding();
  await pressButton("Download");
  await screen.findByText(READY);
}

async function removeDownload() {
  phone.navigate("Downloads");
  await pressButton(/^Remove Alder House/);
  await pressButton("Remove");
  await screen.findByText("No downloads yet");
}

async function addInspectedPin() {
  const pin = await scenario.addPin();
  const mediaId = `${pin.id}-photo`;
  const history = await scenario.addHistory(pin, { media_ids: [mediaId] });
  await waitUntil(async () => (await readDocument("histories", history.id)).is_latest);
  const fields = { id: mediaId, upload_state: "uploaded", is_latest: true };
  const media = await writeDocument("media", buildMedia(history, fields));
  return { pin, media };
}

beforeEach(async () => {
  scenario = await createScenario();
  await writeObject(scenario.drawing.file_path, "plan");
});

test("after a download and an offline restart, a pin opens with its latest history and photo", async () => {
  const { pin, media } = await addInspectedPin();
  await writeObject(getThumbnailPath(media), "thumbnail");
  await downloadBuilding();
  phone.goOffline();
  await phone.restart();
  await screen.findByText("Sites");

  phone.navigate("PinDetail", getPinParams(pin));

  expect(await screen.findByText(scenario.template.name)).toBeOnTheScreen();
  expect(await hasLocalFile(getThumbnailPath(media))).toBe(true);
  expect(await hasLocalFile(scenario.drawing.file_path)).toBe(true);
});

test("offline, a site's name comes from the list of sites that a download stored", async () => {
  const site = await createSite(scenario.company, { name: "Canalside Estate" });
  await downloadBuilding();
  phone.goOffline();
  await phone.restart();
  await screen.findByText("Sites");

  phone.navigate("Site", { site_id: site.id });

  expect(await screen.findByText("Canalside Estate")).toBeOnTheScreen();
});

test("offline, a downloaded pin says that its earlier histories are not on the phone", async () => {
  const { pin } = await addInspectedPin();
  await downloadBuilding();
  phone.goOffline();

  phone.navigate("PinDetail", getPinParams(pin));

  expect(await screen.findByText(/^Any earlier histories load/)).toBeOnTheScreen();
});

test("a downloaded pin shows a later change from the server", async () => {
  const pin = await scenario.addPin();
  await downloadBuilding();
  await writeDocument("pins", { ...pin, description: "Flat 7" });

  phone.navigate("PinDetail", getPinParams(pin));

  expect(await screen.findByText("Flat 7")).toBeOnTheScreen();
});

test("offline, a pin that was opened before a download shows the download's later copy", async () => {
  const pin = await scenario.addPin();
  await openBuilding();
  phone.navigate("PinDetail", getPinParams(pin));
  await screen.findByText(pin.description);
  await pressButton("Back");
  await writeDocument("pins", { ...pin, description: "Flat 7" });
  await pressButton("Download");
  await screen.findByText(READY);
  phone.goOffline();

  phone.navigate("PinDetail", getPinParams(pin));

  expect(await screen.findByText("Flat 7")).toBeOnTheScreen();
});

test("offline, a downloaded pin lists its tags without one that was detached", async () => {
  const pin = await scenario.addPin();
  await createTag(pin, "KEPT");
  await writeDocument("tags", buildTagTombstone(await createTag(pin, "DETACHED")));
  await downloadBuilding();
  phone.goOffline();
  await phone.restart();
  await screen.findByText("Sites");

  phone.navigate("PinDetail", getPinParams(pin));

  expect(await screen.findByText("QR KEPT")).toBeOnTheScreen();
});

test("a photo that the store lacks does not stop a download", async () => {
  await addInspectedPin();

  await downloadBuilding();

  expect(screen.getByText(READY)).toBeOnTheScreen();
});

test("a building's download leaves out the site's other buildings", async () => {
  const building = await writeDocument(
    "buildings",
    buildBuilding(scenario.site, { name: "Birch" }),
  );
  await createDrawing(await writeDocument("floors", buildFloor(building)));

  await downloadBuilding();

  expect(screen.getByText(/^1 drawing, .+ updated/)).toBeOnTheScreen();
});

test("a full disk is reported, and the download is not ready until it is resumed", async () => {
  await openBuilding();
  phone.controls.setDiskFull(true);

  await pressButton("Download");

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByText("Download not finished")).toBeOnTheScreen();
  expect(await hasLocalFile(scenario.drawing.file_path)).toBe(false);
  phone.controls.setDiskFull(false);
  await pressButton("Resume download");
  expect(await screen.findByText(READY)).toBeOnTheScreen();
});

test("a cancelled download is offered for resuming after a restart", async () => {
  const getServices = ({ mediaStore }) => ({
    mediaStore: { ...mediaStore, getUrl: () => new Promise(() => {}) },
  });
  await openBuilding({ getServices });
  await pressButton("Download");
  await screen.findByText("0 of 1 drawing done");

  await pressButton("Cancel download");
  await phone.restart();
  await screen.findByText("Sites");
  phone.navigate("Downloads");

  expect(await screen.findByRole("button", { name: "Resume download" })).toBeOnTheScreen();
});

test("after a download, Messages lists its threads offline", async () => {
  await writeDocument("threads", buildThread(scenario.site, await scenario.addMember("guest"), 2));
  await downloadBuilding();
  phone.goOffline();

  phone.navigate("Messages");

  expect(await screen.findByLabelText(/^Riverside Estate, 2 unread/)).toBeOnTheScreen();
});

test("a drawing added later makes the download out of date", async () => {
  await downloadBuilding();

  await createDrawing(scenario.floor, { name: "Riser layout" });

  expect(await screen.findByText("Update before you go")).toBeOnTheScreen();
});

test("removing a download removes its plan from the phone", async () => {
  await downloadBuilding();

  await removeDownload();

  expect(await hasLocalFile(scenario.drawing.file_path)).toBe(false);
});

test("freeing space removes a viewed plan and keeps a downloaded one", async () => {
  await downloadBuilding();
  const viewedPath = scenario.drawing.file_path.replace("plan-1", "plan-0");
  await phone.device.files.writeText(getLocalFilePath(scenario.admin.user_id, viewedPath), "plan");
  phone.navigate("Downloads");

  await pressButton("Free up space");
  await screen.findByText("Free up 1 KB?");
  await pressButton("Free up");

  await waitFor(async () => expect(await hasLocalFile(viewedPath)).toBe(false));
  expect(await hasLocalFile(scenario.drawing.file_path)).toBe(true);
});

test("a failed measurement of storage can be retried", async () => {
  phone = await renderAppAs(scenario.admin);
  jest
    .spyOn(phone.device.files, "getDirectorySize")
    .mockRejectedValueOnce(new Error("Injected read failure"));
  phone.navigate("Downloads");

  await pressButton("Retry");

  expect(await screen.findByText("of files on this phone")).toBeOnTheScreen();
});

test("opening Downloads lists no files", async () => {
  await downloadBuilding();
  const listFiles = jest.spyOn(phone.device.files, "listFiles");

  phone.navigate("Downloads");

  await screen.findByText("of files on this phone");
  expect(listFiles).not.toHaveBeenCalled();
});

test("freeing space says when every file belongs to a download", async () => {
  await downloadBuilding();
  phone.navigate("Downloads");

  await pressButton("Free up space");

  expect(await screen.findByText(/^Nothing to free up/)).toBeOnTheScreen();
});

test("removing a download keeps a drawing that has a draft", async () => {
  const pin = await scenario.addPin();
  await downloadBuilding();
  phone.navigate("HistoryForm", {
    site_id: pin.site_id,
    drawing_id: pin.drawing_id,
    pin_id: pin.id,
  });
  await pressText("N/A");
  await pressButton("Save for later");
  await screen.findByText(READY);

  await removeDownload();

  expect(await hasLocalFile(scenario.drawing.file_path)).toBe(true);
});
