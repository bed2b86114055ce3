import { screen, waitFor, within } from "@testing-library/react-native";
import { addCalendarDays, getCalendarDate, getWeekStart } from "@threadmark/domain";
import { range } from "es-toolkit";
import { listDocuments, readDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { pickDateTime } from "../../support/pickDateTime.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createTimesheetEntry } from "../../support/workFixtures.js";

const LAST_MONDAY = addCalendarDays(getWeekStart(getCalendarDate(new Date().toISOString())), -7);

let scenario;
let operative;

beforeEach(async () => {
  scenario = await createScenario({ company: { extended_timesheets: true } });
  operative = await scenario.addMember("operative");
});

const addEntry = (overrides) =>
  createTimesheetEntry(operative, scenario.site, { date: LAST_MONDAY, ...overrides });
const listEntries = () => listDocuments("timesheets", { user_id: operative.user_id });
const getMinutesAgo = (minuteCount) => new Date(Date.now() - minuteCount * 60_000).toISOString();
const findDialog = async () => within(await screen.findByTestId("dialog"));

async function openTimesheets(member = operative) {
  const phone = await renderAppAs(member);
  phone.navigate("Timesheets");
  await screen.findByText("Weekly total");
  return phone;
}

async function openLastWeek() {
  const phone = await openTimesheets();
  await pressButton("Previous week");
  return phone;
}

test("a clock-in made offline survives a restart and reaches the server once", async () => {
  const phone = await openTimesheets();
  phone.goOffline();
  await pressButton("Clock in");
  await pressText("Riverside Estate");
  await screen.findByText(/Clocked in at/);

  await phone.restart();
  await pressButton("Settings");
  await pressText("Timesheets");

  expect(await screen.findByText(/Clocked in at/)).toBeOnTheScreen();
  phone.goOnline();
  await waitUntil(async () => (await listEntries()).length > 0);
  expect(await listEntries()).toMatchObject([{ site_id: scenario.site.id, end_at: null }]);
});

test("a running break is added to the shift when it ends", async () => {
  const entry = await addEntry({
    start_at: getMinutesAgo(240),
    end: null,
    break_min: 10,
    break_started_at: getMinutesAgo(20.1),
  });
  await openTimesheets();

  await pressButton("End break");

  await waitUntil(async () => !(await readDocument("timesheets", entry.id)).break_started_at);
  // Clock times are truncated to the minute, which can shorten this break by one.
  expect([29, 30]).toContain((await readDocument("timesheets", entry.id)).break_min);
});

test("overtime is recorded while clocking out", async () => {
  const entry = await addEntry({ start_at: getMinutesAgo(240), end: null });
  await openTimesheets();

  await pressButton("Clock out");
  const dialog = await findDialog();
  await typeInto("Overtime", "45", dialog);
  await pressButton("Clock out", dialog);

  await waitUntil(async () => (await readDocument("timesheets", entry.id)).end_at);
  expect((await readDocument("timesheets", entry.id)).overtime_min).toBe(45);
});

test("a first manual night shift, at the member's only site, joins the week's totals", async () => {
  await openLastWeek();

  await pressButton("Add hours");
  await pickDateTime("Start time", "22:00");
  await pickDateTime("End date", addCalendarDays(LAST_MONDAY, 1));
  await pickDateTime("End time", "02:00");
  await typeInto("Overtime", "90");
  await pressButton("Save hours");

  expect(await screen.findByText("4.0 hours")).toBeOnTheScreen();
  expect(screen.getByText("1.5 h")).toBeOnTheScreen();
});

test("a company admin's first hours start at the company's only site", async () => {
  await openTimesheets(scenario.admin);

  await pressButton("Add hours");

  expect(await screen.findByText("Riverside Estate")).toBeOnTheScreen();
});

test("hours saved for another week turn the screen to that week", async () => {
  await openTimesheets();
  await pressButton("Add hours");
  await pickDateTime("Start date", LAST_MONDAY);
  await pickDateTime("Start time", "08:00");
  await pickDateTime("End time", "12:00");

  await pressButton("Save hours");

  expect(await screen.findByText("Last week")).toBeOnTheScreen();
  expect(screen.getByText("4.0 hours")).toBeOnTheScreen();
});

test("offline, an admin without the list of sites can clock in at their last site", async () => {
  await createTimesheetEntry(scenario.admin, scenario.site, { date: LAST_MONDAY });
  const phone = await openTimesheets(scenario.admin);
  await pressButton("Previous week");
  await screen.findByText(/^Riverside Estate/);
  phone.goOffline();

  await pressButton("Clock in");
  await pressText("Your last shift");

  expect(await screen.findByText(/Clocked in at/)).toBeOnTheScreen();
});

test("an overlapping entry is refused with the entry that it overlaps", async () => {
  await addEntry();
  await openLastWeek();
  await screen.findByText("8.0 hours");

  await pressButton("Add hours");
  await pickDateTime("Start time", "15:00");
  await pickDateTime("End time", "18:00");
  await pressButton("Save hours");

  expect(
    await screen.findByText(/This overlaps another entry: .*08:00 to 16:00/),
  ).toBeOnTheScreen();
});

test("a forgotten clock-out counts only once its finish time is entered", async () => {
  await addEntry({ end: null });
  await openLastWeek();
  await screen.findByText("Did you forget to clock out?");
  expect(screen.getByText("0.0 hours")).toBeOnTheScreen();

  await pressButton("Enter finish time");
  await pickDateTime("End time", "15:30");
  await pressButton("Save hours");

  expect(await screen.findByText("7.5 hours")).toBeOnTheScreen();
});

test("removed hours leave the total", async () => {
  await addEntry();
  await openLastWeek();

  await pressText("08:00 to 16:00");
  await pressButton("Remove");
  await pressButton("Remove", await findDialog());

  expect(await screen.findByText("0.0 hours")).toBeOnTheScreen();
});

test("a week before the most recent entries is read on demand", async () => {
  await addEntry({ date: addCalendarDays(LAST_MONDAY, -7) });
  await Promise.all(
    range(10, 50).map((minute) =>
      addEntry({ start: `08:${minute}`, end: `08:${minute}`, archived: true }),
    ),
  );
  await openLastWeek();

  await pressButton("Previous week");

  expect(await screen.findByText("8.0 hours")).toBeOnTheScreen();
});

test("an admin approves a person's week", async () => {
  const entry = await addEntry();
  await openTimesheets(scenario.admin);
  await pressButton("Team hours");
  await pressButton("Previous week");

  await pressText("Sam Okafor");
  await pressButton("Approve 1 shift");
  await pressButton("Approve", await findDialog());

  expect(await screen.findByText("Approved by Priya Shah")).toBeOnTheScreen();
  expect((await readDocument("timesheets", entry.id)).approved_by).toBe(scenario.admin.user_id);
});

test("an admin approves everyone's finished shifts at once", async () => {
  const colleague = await scenario.addMember("site_admin");
  await addEntry();
  await addEntry({ date: addCalendarDays(LAST_MONDAY, 2), end: null });
  await createTimesheetEntry(colleague, scenario.site, { date: LAST_MONDAY });
  await openTimesheets(scenario.admin);
  await pressButton("Team hours");
  await pressButton("Previous week");

  await pressButton("Approve the week");
  await pressButton("Approve", await findDialog());

  await waitFor(() => expect(screen.queryByTestId("dialog")).not.toBeOnTheScreen());
  const filter = { company_id: scenario.company.id, approved_by: scenario.admin.user_id };
  expect(await listDocuments("timesheets", filter)).toHaveLength(2);
});

test("an approved entry cannot be opened for editing", async () => {
  await addEntry({ approved_at: new Date().toISOString(), approved_by_name: "Priya Shah" });

  await openLastWeek();

  await screen.findByText("Approved by Priya Shah");
  expect(screen.queryByRole("button", { name: /08:00 to 16:00/ })).toBeNull();
});

test("offline, a week that is not on the phone still offers to clock in", async () => {
  const phone = await renderAppAs(operative);
  phone.goOffline();

  phone.navigate("Timesheets");

  await screen.findByText("Your hours are not on this phone");
  expect(screen.getByRole("button", { name: "Clock in" })).toBeEnabled();
});
