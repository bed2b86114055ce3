// Records today's formats into the current version's directory. docs/data-model.md has the command.
import { screen } from "@testing-library/react-native";
import { READABLE_COLLECTIONS, SERVER_FORMAT_VERSION } from "@threadmark/domain";
import { ROUTES } from "@threadmark/mobile/src/navigation/routeNames.js";
import { buildTimesheetUpdateItem } from "@threadmark/mobile/src/sync/items/timesheetItems.js";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { createTestDevice } from "../support/createTestDevice.js";
import { listDocuments, readDocument } from "../support/emulatorClient.js";
import { takePhoto } from "../support/historyFormActions.js";
import { startPassingHistory, submitHistory } from "../support/inspectionActions.js";
import { openApi } from "../support/openApi.js";
import { openTestWorkspace } from "../support/openTestWorkspace.js";
import { renderAppAs } from "../support/renderApp.jsx";
import { pressButton, typeInto } from "../support/screenActions.js";
import { waitUntil } from "../support/waitUntil.js";
import { buildSampleItems } from "./buildSampleItems.js";

const SAMPLE_DIRECTORY = `tests/formats/v${SERVER_FORMAT_VERSION}`;
const RECORDING_TIMEOUT_MS = 240_000;

/** Queues a change to an approved timesheet, which the server refuses. */
async function storeFailedItem({ storage }, { operative, timesheet_id }) {
  const api = await openApi(operative);
  const workspace = await openTestWorkspace({ member: operative, api, storage });
  const entry = await readDocument("timesheets", timesheet_id);
  const fields = { changes: { break_min: 30 }, title: "Hours changed", subtitle: null };
  await workspace.submitItem(buildTimesheetUpdateItem({ id: randomUUID(), entry, ...fields }));
  await waitUntil(() => workspace.queue.getItems()[0].state === "failed");
  workspace.close();
}

async function storeWaitingItems({ storage }, company) {
  const member = company.operative;
  const workspace = await openTestWorkspace({ member, storage, connection: { isOnline: false } });
  const items = buildSampleItems({ ...company, member, assetRef: "FD-402", dayOffset: -1 });
  for (const item of Object.values(items)) await workspace.submitItem(item);
  workspace.close();
}

/** Leaves a sent history, an unsent message, a queued history and a draft. */
async function workOnPhone(device, { operative, drawing, pin_id }) {
  const phone = await renderAppAs(operative, { device });
  const pin = await readDocument("pins", pin_id);
  async function startHistoryWithPhoto() {
    await startPassingHistory(phone, pin);
    await takePhoto();
  }

  await startHistoryWithPhoto();
  await submitHistory();
  const latestMedia = { pin_id, upload_state: "uploaded", is_latest: true };
  await waitUntil(async () => (await listDocuments("media", latestMedia))[0]);
  phone.navigate(ROUTES.Thread, { site_id: drawing.site_id });
  await typeInto("Message", "Half written");
  await waitUntil(
    async () => (await listDocuments("threadReads", { user_id: operative.user_id }))[0],
  );
  phone.goBack();

  phone.goOffline();
  await startHistoryWithPhoto();
  await pressButton("Submit");
  await screen.findByText(/1 item waiting to sync/);
  await startHistoryWithPhoto();
  await typeInto("Notes", "Closer leaks");
  await pressButton("Save for later");
  await screen.findByText(/1 draft to finish/);
  await phone.close();
}

async function readDeviceSample({ files, controls }) {
  const contents = {};
  for (const { path } of await files.listFiles(`v${SERVER_FORMAT_VERSION}`)) {
    contents[path] = controls.readUri(await files.getUri(path)).toString("base64");
  }
  const entries = [...controls.storedValues].map(([key, text]) => [key, JSON.parse(text)]);
  return { storage: Object.fromEntries(entries), files: contents };
}

async function readServerSample({ company_id }) {
  const sample = {};
  for (const collection of ["companies", ...READABLE_COLLECTIONS]) {
    sample[collection] = await listDocuments(collection, { company_id });
  }
  const readUser = ({ user_id }) => readDocument("users", user_id);
  return { ...sample, users: await Promise.all(sample.memberships.map(readUser)) };
}

function writeSample(name, sample) {
  fs.mkdirSync(SAMPLE_DIRECTORY, { recursive: true });
  fs.writeFileSync(`${SAMPLE_DIRECTORY}/${name}.json`, `${JSON.stringify(sample, null, 2)}\n`);
}

test(
  "records a phone's data and its company's, with a document of every collection",
  async () => {
    const script = "tests/formats/createSampleCompany.js";
    const company = JSON.parse(execFileSync(process.execPath, [script], { env: process.env }));
    const device = createTestDevice();
    await storeFailedItem(device, company);
    await workOnPhone(device, company);
    await storeWaitingItems(device, company);

    const server = await readServerSample(company.operative);
    expect(Object.keys(server).filter((collection) => server[collection].length === 0)).toEqual([]);
    writeSample("server", server);
    writeSample("device", await readDeviceSample(device));
  },
  RECORDING_TIMEOUT_MS,
);
