import { fireEvent, screen, within } from "@testing-library/react-native";
import { buildFloor, getInstantInDays } from "../../support/documentBuilders.js";
import { readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createDrawing, createScenario } from "../../support/fixtures.js";
import {
  chooseAnswer,
  openHistoryForm,
  ROUTINE_DOOR_CHECK,
  waitForHistories,
} from "../../support/historyFormActions.js";
import { layOutPlan, storePlan } from "../../support/planActions.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { createTag, scanQrCode } from "../../support/scanActions.js";
import { pressButton, typeInto } from "../../support/screenActions.js";

const DOORS = [
  { asset_ref: "FD-401", x: 0.1 },
  { asset_ref: "FD-402", x: 0.9 },
  { asset_ref: "FD-403", x: 0.2 },
];

async function createDoors(doors = DOORS) {
  const scenario = await createScenario({ template: ROUTINE_DOOR_CHECK });
  const pins = [];
  for (const door of doors) pins.push(await scenario.addPin(door));
  return { ...scenario, pins };
}

async function openRoundDialog({ admin, site, building }) {
  const phone = await renderAppAs(admin);
  phone.navigate("Building", { site_id: site.id, building_id: building.id });
  await pressButton("Start a round");
  return phone;
}

async function startRound(scenario) {
  const phone = await openRoundDialog(scenario);
  await pressButton(/^Start with/);
  await screen.findByText(/^FD-401 · 0 of/);
  return phone;
}

async function startScanRound(scenario) {
  const phone = await openRoundDialog(scenario);
  fireEvent.press(await screen.findByRole("switch", { name: "Scan each tag" }));
  await pressButton(/^Start with/);
  return phone;
}

async function recordNoAccess() {
  await pressButton("No access");
  await pressButton("No answer");
}

afterEach(() => jest.restoreAllMocks());

test("a door passes with one photo in 3 taps, and the nearest door comes next", async () => {
  const scenario = await createDoors();
  await startRound(scenario);
  const press = jest.spyOn(fireEvent, "press");

  await pressButton("All checks pass");
  await pressButton("Take photo");
  await screen.findByText("1 of 20");
  await pressButton("Submit and next");

  expect(await screen.findByText("FD-403 · 1 of 3 done")).toBeOnTheScreen();
  expect(press).toHaveBeenCalledTimes(3);
  const [history] = await waitForHistories(scenario.pins[0]);
  expect(history).toMatchObject({
    outcome: "pass",
    used_all_checks_pass: true,
    media_ids: [expect.any(String)],
    validation_error: null,
  });
});

test("no access takes 2 taps, and leaves the pin's status as it was", async () => {
  const scenario = await createDoors();
  await startRound(scenario);
  const press = jest.spyOn(fireEvent, "press");

  await recordNoAccess();

  expect(await screen.findByText("FD-403 · 1 of 3 done")).toBeOnTheScreen();
  expect(press).toHaveBeenCalledTimes(2);
  const [history] = await waitForHistories(scenario.pins[0]);
  expect(history).toMatchObject({
    outcome: "no_access",
    outcome_reason: "No answer",
    validation_error: null,
  });
  expect(await readDocument("pins", history.pin_id)).toMatchObject({ status: "not_inspected" });
});

test("a round survives a restart offline, and Home offers it again", async () => {
  const phone = await startRound(await createDoors());
  phone.goOffline();
  await recordNoAccess();
  await screen.findByText("FD-403 · 1 of 3 done");
  await phone.restart();

  await pressButton(/Carry on where you left off/);

  expect(await screen.findByText("FD-403 · 1 of 3 done")).toBeOnTheScreen();
});

test("Start a round offers to carry on with the unfinished one", async () => {
  const phone = await startRound(await createDoors());
  await recordNoAccess();
  await screen.findByText("FD-403 · 1 of 3 done");
  phone.goBack();
  await pressButton("Start a round");

  await pressButton("Carry on");

  expect(await screen.findByText("FD-403 · 1 of 3 done")).toBeOnTheScreen();
});

test("a round moves up a floor, and finishes after its last pin", async () => {
  const scenario = await createDoors(DOORS.slice(0, 1));
  const floor = await writeDocument(
    "floors",
    buildFloor(scenario.building, { name: "Floor 5", level: 5 }),
  );
  const drawing = await createDrawing(floor);
  await scenario.addPin({ asset_ref: "FD-501", floor_id: floor.id, drawing_id: drawing.id });
  await startRound(scenario);

  await recordNoAccess();
  expect(await screen.findByText("Alder House · Floor 5")).toBeOnTheScreen();
  await pressButton("More options");
  await pressButton("Skip this pin");

  expect(await screen.findByText(/1 of 2 done, 1 pin skipped/)).toBeOnTheScreen();
});

test("a round of due pins leaves out those that are in date or archived", async () => {
  const inDate = { status: "compliant", next_due: getInstantInDays(60).slice(0, 10) };
  await openRoundDialog(
    await createDoors([DOORS[0], { ...DOORS[1], ...inDate }, { ...DOORS[2], archived: true }]),
  );

  expect(await screen.findByRole("button", { name: "Start with 1 pin" })).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "All 2" })).toBeOnTheScreen();
});

test("a round by scanning returns to the scanner after each pin", async () => {
  const scenario = await createDoors();
  await Promise.all(scenario.pins.map((pin) => createTag(pin, pin.asset_ref)));
  const phone = await startScanRound(scenario);
  await scanQrCode(phone, "FD-402");
  await recordNoAccess();

  await scanQrCode(phone, "FD-403");

  expect(await screen.findByText("FD-403 · 1 of 3 done")).toBeOnTheScreen();
});

test("scanning a pin that is done says so, and does not open a second history", async () => {
  const scenario = await createDoors();
  await createTag(scenario.pins[0], "TAG-1");
  const phone = await startScanRound(scenario);
  await scanQrCode(phone, "TAG-1");
  await recordNoAccess();

  await scanQrCode(phone, "TAG-1");

  expect(await screen.findByText("Already done")).toBeOnTheScreen();
});

test("a round by scanning reaches a pin that has no tag", async () => {
  await startScanRound(await createDoors());

  await pressButton("Nearest pin");

  expect(await screen.findByText("FD-401 · 0 of 3 done")).toBeOnTheScreen();
});

test("ending a round on Home removes its card", async () => {
  const phone = await startRound(await createDoors());
  await phone.restart();
  await pressButton("End round");
  await pressButton("End round", within(await screen.findByTestId("dialog")));

  expect(screen.queryByText("Carry on where you left off")).toBeNull();
});

test("a door with a defect shows its last result, empty checks and no All checks pass", async () => {
  const { admin, pins, addHistory } = await createDoors(DOORS.slice(0, 1));
  await addHistory(pins[0], { answers: { closes: "fail" }, outcome: "fail" });
  await waitForHistories(pins[0]);
  await openHistoryForm(await renderAppAs(admin), pins[0]);

  expect(await screen.findByText("Closes fully: failed.")).toBeOnTheScreen();
  expect(screen.queryAllByRole("radio", { checked: true })).toEqual([]);
  expect(screen.queryByRole("button", { name: "All checks pass" })).toBeNull();
});

test("a door gets its tag from its form, which keeps its answers", async () => {
  const phone = await startRound(await createDoors());
  await chooseAnswer("Closes fully", "Fail");
  await pressButton("More options");
  await pressButton("Attach tag");

  await scanQrCode(phone, "KT-0001");

  expect(await screen.findByText("Tag attached to FD-401")).toBeOnTheScreen();
  expect(await screen.findByRole("radio", { name: "Closes fully: Fail" })).toBeChecked();
});

test("a door gets its description from its form", async () => {
  await startRound(await createDoors());
  await pressButton("More options");
  await pressButton("Edit pin");

  await typeInto("Description", "Flat 7");
  await pressButton("Save");

  expect(await screen.findByText("FD-401 · Flat 7")).toBeOnTheScreen();
});

test("a new label scanned in a round leads to its pin's form", async () => {
  const phone = await startScanRound(await createDoors());
  await scanQrCode(phone, "KT-0001");
  await pressButton("Attach to a pin");

  await pressButton(/^FD-402/);
  await pressButton("Attach tag");

  expect(await screen.findByText("FD-402 · 0 of 3 done")).toBeOnTheScreen();
});

test("the plan leads back to the round once its next pin is dismissed", async () => {
  const scenario = await createDoors();
  await storePlan(scenario.drawing);
  await startRound(scenario);
  await pressButton("More options");
  await pressButton("Show on the plan");
  await layOutPlan();
  await pressButton("Close");

  await pressButton("Carry on");

  expect(await screen.findByText("FD-401 · 0 of 3 done")).toBeOnTheScreen();
});

test("offline, a drawing that is not on the phone is not said to have nothing to inspect", async () => {
  const { admin, site, building } = await createDoors();
  const phone = await renderAppAs(admin);
  phone.navigate("Building", { site_id: site.id, building_id: building.id });
  await screen.findByRole("button", { name: "Start a round" });
  await screen.findAllByText(/^1 drawing/);
  phone.goOffline();

  await pressButton("Start a round");

  expect(await screen.findByText(/^Some drawings are not on this phone/)).toBeOnTheScreen();
  expect(screen.queryByText(/nothing to inspect/)).not.toBeOnTheScreen();
});
