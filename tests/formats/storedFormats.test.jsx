import { screen } from "@testing-library/react-native";
import { getApiSettings } from "@threadmark/dev/getApiSettings.js";
import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { verifyPinRecord } from "@threadmark/domain";
import { createPhoneApi } from "@threadmark/mobile/src/services/createPhoneApi.js";
import fs from "node:fs";
import path from "node:path";
import { createTestDevice } from "../support/createTestDevice.js";
import * as emulator from "../support/emulatorClient.js";
import { openHistoryForm, waitForHistories } from "../support/historyFormActions.js";
import { renderApp } from "../support/renderApp.jsx";

const FORMATS_DIRECTORY = path.resolve("tests", "formats");
const VERSIONS = fs.readdirSync(FORMATS_DIRECTORY).filter((name) => /^v\d+$/.test(name));

const readSample = (version, name) =>
  JSON.parse(fs.readFileSync(path.join(FORMATS_DIRECTORY, version, `${name}.json`), "utf8"));

/** The ids are in the chain's hashes, so a rerun on one backend replaces the previous run's company. */
async function restoreServer(sample) {
  const [{ company_id }] = sample.companies;
  for (const [collection, documents] of Object.entries(sample)) {
    const storedDocuments = await emulator.listDocuments(collection, { company_id });
    await Promise.all(storedDocuments.map(({ id }) => emulator.deleteDocument(collection, id)));
    await emulator.writeDocuments(collection, documents);
  }
}

/** The sample holds no token, so the keychain gets one from a sign-in. */
async function restoreDevice({ storage, files }, { user_id, email }) {
  const device = createTestDevice();
  for (const [key, value] of Object.entries(storage)) {
    await device.storage.setItem(key, JSON.stringify(value));
  }
  for (const [filePath, base64] of Object.entries(files)) {
    await device.files.writeBase64(filePath, base64);
  }
  await emulator.createAuthUser({ id: user_id, email }).catch((error) => {
    if (!/DUPLICATE_LOCAL_ID|EMAIL_EXISTS/.test(error.message)) throw error;
  });
  const api = createPhoneApi({ ...device, settings: getApiSettings(getTestPorts()) });
  await api.signIn(email, emulator.TEST_PASSWORD);
  await api.close();
  return device;
}

async function verifyPin({ id: pin_id }, timeZone) {
  const [events, histories, mediaItems] = await Promise.all(
    ["auditEvents", "histories", "media"].map((collection) =>
      emulator.listDocuments(collection, { pin_id }),
    ),
  );
  const pin = await emulator.readDocument("pins", pin_id);
  return verifyPinRecord({ pin, events, histories, mediaItems, timeZone });
}

describe.each(VERSIONS)("data stored in format %s", (version) => {
  const server = readSample(version, "server");
  const [company] = server.companies;
  const [pin] = server.pins;
  const operative = server.memberships.find(({ role }) => role === "operative");

  async function launchOffline() {
    const device = await restoreDevice(readSample(version, "device"), operative);
    const phone = await renderApp({ device });
    phone.goOffline();
    await screen.findByText(/1 item failed to sync, 8 items waiting to sync, 1 draft to finish/);
    return phone;
  }

  test("opens the draft offline, with its answers and its photo", async () => {
    const phone = await launchOffline();

    await openHistoryForm(phone, pin);

    expect(await screen.findByDisplayValue("Closer leaks")).toBeOnTheScreen();
    expect(screen.getByText("1 of 20")).toBeOnTheScreen();
  });

  test("drains the queue onto a chain that still verifies", async () => {
    await restoreServer(server);
    const phone = await launchOffline();

    phone.goOnline();

    await screen.findByText("1 item failed to sync, 1 draft to finish");
    await waitForHistories(pin, server.histories.length + 1);
    expect(await verifyPin(pin, company.time_zone)).toEqual([]);
  });
});
