import { screen } from "@testing-library/react-native";
import { readDocument } from "../support/emulatorClient.js";
import { createScenario } from "../support/fixtures.js";
import {
  chooseAnswer,
  getPinParams,
  openHistoryForm,
  waitForHistories,
} from "../support/historyFormActions.js";
import { writeObject } from "../support/objectStoreClient.js";
import { BATT_RATE, COLLAR_RATE, createRate } from "../support/rateFixtures.js";
import { openCompany, renderAppAs } from "../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../support/screenActions.js";

const FIELDS = [
  { key: "sealed", label: "Sealed", type: "check", required: true },
  { key: "collars", label: "Collars fitted", type: "number", required: false },
];
const RATE_LINKS = [
  { rate_code: BATT_RATE.code, quantity: "2", field_key: null },
  { rate_code: COLLAR_RATE.code, quantity: null, field_key: "collars" },
];

async function launchPricedApp(rate_links) {
  const scenario = await createScenario({ template: { fields: FIELDS, rate_links } });
  const [operative, pin] = await Promise.all([
    scenario.addMember("operative"),
    scenario.addPin(),
    createRate(scenario.company, BATT_RATE),
    createRate(scenario.company, COLLAR_RATE),
  ]);
  return { scenario, pin, phone: await renderAppAs(operative) };
}

async function openPricedForm(rate_links = []) {
  const { scenario, phone, pin } = await launchPricedApp(rate_links);
  await openHistoryForm(phone, pin);
  await screen.findByRole("button", { name: "Add rate" });
  if (rate_links.length > 0) await screen.findByText(BATT_RATE.description);
  return { scenario, phone, pin };
}

/** Loads the template and the pin with a signal, and opens the form first without one. */
async function openFormOffline({ phone, pin, scenario }) {
  phone.navigate("Templates");
  await screen.findByText(scenario.template.name);
  phone.navigate("PinDetail", getPinParams(pin));
  await screen.findByRole("button", { name: "Add history" });
  await screen.findByText(new RegExp(scenario.floor.name));
  phone.goOffline();
  await openHistoryForm(phone, pin);
}

async function addRateLine(rate, quantity) {
  await pressButton("Add rate");
  await pressText(rate.description);
  await typeInto(`Quantity of ${rate.code}`, quantity);
}

async function submitPass() {
  await chooseAnswer("Sealed", "Pass");
  await pressButton("Submit");
}

async function readStoredPrice(pin) {
  const [history] = await waitForHistories(pin);
  return readDocument("historyPrices", history.id);
}

test("check 6: rate lines of 2 × 45.50 and 1 × 12.25 are priced at 103.25", async () => {
  const { pin } = await openPricedForm();
  await addRateLine(BATT_RATE, "2");
  await addRateLine(COLLAR_RATE, "1");
  expect(await screen.findByText("£103.25")).toBeVisible();
  await submitPass();
  expect((await readStoredPrice(pin)).price_total).toBe("103.25");
});

test("linked rates follow the answers, offline too", async () => {
  const { phone, pin } = await openPricedForm(RATE_LINKS);
  phone.goOffline();
  await typeInto("Collars fitted", "3");
  expect(await screen.findByText("£127.75")).toBeVisible();
  await submitPass();
  phone.goOnline();
  expect((await readStoredPrice(pin)).price_total).toBe("127.75");
});

test("linked work is priced at sync when its rates were never on the phone", async () => {
  const app = await launchPricedApp(RATE_LINKS);
  await openFormOffline(app);
  await typeInto("Collars fitted", "3");
  expect(await screen.findAllByText("Priced when this history syncs")).toHaveLength(2);
  await submitPass();
  app.phone.goOnline();
  expect((await readStoredPrice(app.pin)).price_total).toBe("127.75");
});

test("a downloaded site's forms are priced offline", async () => {
  const app = await launchPricedApp(RATE_LINKS);
  const { site, building, drawing } = app.scenario;
  await writeObject(drawing.file_path, "plan");
  app.phone.navigate("Building", { site_id: site.id, building_id: building.id });
  await pressButton("Download");
  await screen.findByText("Ready to work offline");
  await openFormOffline(app);
  await addRateLine(COLLAR_RATE, "1");
  expect(await screen.findByText("£103.25")).toBeVisible();
});

test("the form leaves the schedule unread, and offline its picker says so", async () => {
  const { phone } = await openPricedForm(RATE_LINKS);
  phone.goOffline();
  await pressButton("Add rate");
  expect(await screen.findByText("The rates are not on this phone")).toBeVisible();
});

test("an adjusted quantity survives a restart", async () => {
  const { phone, pin } = await openPricedForm(RATE_LINKS);
  await typeInto("Collars fitted", "1");
  await pressButton("One fewer of FS-001");
  await pressButton("Save for later");
  await screen.findByText("Reports and exports are in the desktop area.");
  await phone.restart();
  await screen.findByText("Reports and exports are in the desktop area.");
  await openHistoryForm(phone, pin);
  expect(await screen.findByText("£57.75")).toBeVisible();
});

test("an unsent history shows the price that its form did", async () => {
  const { phone, pin } = await openPricedForm(RATE_LINKS);
  phone.goOffline();
  await submitPass();
  await screen.findByText(/submitted: Pass/);
  phone.navigate("PinDetail", getPinParams(pin));
  await pressText("Routine door check");
  await screen.findByText("The price is confirmed when this history has synced.");
  expect(await screen.findByText("FS-001 · 2 × £45.50 each")).toBeVisible();
});

test("a quantity of 0 stops Submit, with its error beside it", async () => {
  await openPricedForm();
  await addRateLine(BATT_RATE, "0");
  await submitPass();
  expect(await screen.findByText(/Enter a quantity over 0/)).toBeVisible();
});

test("a history shows its price to its author and not to a guest", async () => {
  const { scenario, phone, pin } = await openPricedForm(RATE_LINKS);
  await typeInto("Collars fitted", "1");
  await submitPass();
  const [history] = await waitForHistories(pin);
  const params = { ...getPinParams(pin), history_id: history.id };
  phone.navigate("HistoryDetail", params);
  expect(await screen.findByText("£103.25")).toBeVisible();

  phone.goBack();
  await pressButton("Logout");
  await openCompany(await scenario.addMember("guest"));
  phone.navigate("HistoryDetail", params);
  await screen.findByText("Collars fitted");
  expect(screen.queryByText(/£/)).toBeNull();
});
