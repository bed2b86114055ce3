import { screen } from "@testing-library/react-native";
import { addCalendarDays, formatDate, getCalendarDate } from "@threadmark/domain";
import { listDocuments, readDocument } from "../support/emulatorClient.js";
import { createScenario } from "../support/fixtures.js";
import { chooseAnswer, getPinParams, waitForHistories } from "../support/historyFormActions.js";
import { renderAppAs } from "../support/renderApp.jsx";
import { pressButton } from "../support/screenActions.js";

async function openNewHistory() {
  const scenario = await createScenario({ template: { frequency_days: 180 } });
  const pin = await scenario.addPin();
  const phone = await renderAppAs(await scenario.addMember("operative"));
  phone.navigate("PinDetail", getPinParams(pin));
  await pressButton("Add history");
  return pin;
}

test("check 4: a missing required field stops Submit, and Save for later leaves a draft badge", async () => {
  const pin = await openNewHistory();

  await pressButton("Submit");
  expect(await screen.findByText("Choose Pass, Fail or N/A")).toBeOnTheScreen();
  await pressButton("Save for later");

  expect(await screen.findByText("Draft")).toBeOnTheScreen();
  expect(await listDocuments("histories", { pin_id: pin.id })).toEqual([]);
});

test("check 7: a pass on a 180-day template makes the pin compliant and due 180 days later", async () => {
  const pin = await openNewHistory();

  await chooseAnswer("Closes fully", "Pass");
  await pressButton("Submit");

  const [history] = await waitForHistories(pin);
  const next_due = addCalendarDays(getCalendarDate(history.created_at), 180);
  expect(await readDocument("pins", pin.id)).toMatchObject({ status: "compliant", next_due });
  expect(await screen.findByText("Compliant")).toBeOnTheScreen();
  expect(await screen.findByText(formatDate(next_due))).toBeOnTheScreen();
});
