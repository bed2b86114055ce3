import { screen } from "@testing-library/react-native";
import { listDocuments, readDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import {
  chooseAnswer,
  getPinParams,
  takePhoto,
  waitForHistories,
} from "../../support/historyFormActions.js";
import { BATT_RATE, createRate } from "../../support/rateFixtures.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, typeInto } from "../../support/screenActions.js";
import {
  CLOSES,
  GAP,
  openForm,
  PHOTO,
  submitAndRead,
  waitForFormToClose,
} from "./historyFormSetup.js";

test("a correction keeps the original's time and photo, and decides the status", async () => {
  const { phone, pin } = await openForm([CLOSES, PHOTO]);
  await chooseAnswer("Closes fully", "Fail");
  await takePhoto("Door photo");
  const original = await submitAndRead(pin);
  phone.navigate("HistoryDetail", { ...getPinParams(pin), history_id: original.id });
  await screen.findByRole("button", { name: "Photo 1" });
  await pressButton("Correct history");
  await typeInto("Reason for the correction", "Pressed Fail by mistake");
  await chooseAnswer("Closes fully", "Pass");
  const correction = await submitAndRead(pin, 2);

  expect(correction).toMatchObject({
    supersedes_id: original.id,
    effective_at: original.effective_at,
    validation_error: null,
  });
  const [photo, copy] = await listDocuments("media", { pin_id: pin.id });
  expect(copy.captured_at).toBe(photo.captured_at);
  expect(await readDocument("pins", pin.id)).toMatchObject({ status: "compliant" });
  expect(await screen.findByText(/Pressed Fail by mistake/)).toBeOnTheScreen();

  await pressButton("View original");
  expect(await screen.findByRole("button", { name: "View correction" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Correct history" })).toBeNull();
});

test("a priced history that is waiting to sync is corrected offline, with its price", async () => {
  const rate_links = [{ rate_code: BATT_RATE.code, quantity: "2", field_key: null }];
  const { phone, pin } = await openForm([CLOSES], {
    template: { fields: [CLOSES], rate_links },
    prepare: ({ company }) => createRate(company, BATT_RATE),
  });
  await screen.findAllByText("£91.00");
  phone.goOffline();
  await chooseAnswer("Closes fully", "Pass");
  await pressButton("Submit");
  await waitForFormToClose();
  phone.navigate("PinDetail", getPinParams(pin));
  await pressButton(/^Routine door check, Pass/);
  await screen.findAllByText("£91.00");

  await pressButton("Correct history");
  await typeInto("Reason for the correction", "Pressed Pass by mistake");
  await pressButton("Submit");
  phone.goOnline();

  const correction = (await waitForHistories(pin, 2)).find((history) => history.supersedes_id);
  expect(await readDocument("historyPrices", correction.id)).toMatchObject({
    price_total: "91.00",
  });
});

test.each(["operative", "guest"])(
  "the role %s reads another's history and cannot correct it",
  async (role) => {
    const scenario = await createScenario({ template: { fields: [CLOSES, GAP] } });
    const pin = await scenario.addPin();
    const history = await scenario.addHistory(pin, { answers: { closes: "pass", gap: "3" } });
    const phone = await renderAppAs(await scenario.addMember(role));
    phone.navigate("HistoryDetail", { ...getPinParams(pin), history_id: history.id });

    expect(await screen.findByText("3 mm")).toBeOnTheScreen();
    expect(await screen.findByText("Priya Shah")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Correct history" })).toBeNull();
  },
);
