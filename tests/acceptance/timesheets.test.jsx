import { screen, within } from "@testing-library/react-native";
import { addCalendarDays, getCalendarDate, getInstant } from "@threadmark/domain";
import { listDocuments } from "../support/emulatorClient.js";
import { createScenario } from "../support/fixtures.js";
import { renderAppAs } from "../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../support/screenActions.js";
import { waitUntil } from "../support/waitUntil.js";

const getRealTime = Date.now;
const YESTERDAY = addCalendarDays(getCalendarDate(new Date().toISOString()), -1);

/** Moves the phone's clock to just after `time` yesterday. It keeps running from there. */
function setClock(time) {
  const offsetMs = Date.parse(getInstant(YESTERDAY, time)) + 5000 - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
}

afterEach(() => {
  Date.now = getRealTime;
});

test("check 11: clocking in at 08:00 and out at 16:30 with a 30-minute break totals 8.0 hours", async () => {
  const scenario = await createScenario();
  const operative = await scenario.addMember("operative");
  const phone = await renderAppAs(operative);
  // Offline, the app cannot measure its clock against the server's and undo the change.
  await screen.findByText("1 site");
  phone.goOffline();
  setClock("08:00");
  await pressButton("Settings");
  await pressText("Timesheets");

  await pressButton("Clock in");
  await pressText("Riverside Estate");
  await screen.findByText("Clocked in at 08:00");
  setClock("16:30");
  await pressButton("Clock out");
  const dialog = within(await screen.findByTestId("dialog"));
  await typeInto("Break", "30", dialog);
  await pressButton("Clock out", dialog);

  expect(await screen.findByText("8.0 hours")).toBeOnTheScreen();
  Date.now = getRealTime;
  phone.goOnline();
  const entry = await waitUntil(async () => {
    const entries = await listDocuments("timesheets", { user_id: operative.user_id });
    return entries.find(({ end_at }) => end_at);
  });
  expect(entry).toMatchObject({
    start_at: getInstant(YESTERDAY, "08:00"),
    end_at: getInstant(YESTERDAY, "16:30"),
    break_min: 30,
  });
});
