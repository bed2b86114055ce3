import { act, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { createTestDevice } from "../../support/createTestDevice.js";
import { buildMembership, getInstantInDays } from "../../support/documentBuilders.js";
import { writeDocument, writeDocuments } from "../../support/emulatorClient.js";
import { createCompany, createScenario } from "../../support/fixtures.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, pressText } from "../../support/screenActions.js";
import { buildTask, createTask } from "../../support/workFixtures.js";

let scenario;
let operative;
let device;
let controls;

beforeEach(async () => {
  scenario = await createScenario();
  operative = await scenario.addMember("operative");
  device = createTestDevice();
  controls = device.reminderControls;
  controls.setNotificationPermission(true);
});

async function openTasks() {
  await renderAppAs(operative, { device });
  await pressText("Tasks");
}

const assignReminder = () =>
  createTask(scenario.admin, { assignee_id: operative.user_id, remind_at: getInstantInDays(1) });
const expectScheduledCount = (count) =>
  waitFor(() => expect(controls.listScheduledRequests()).toHaveLength(count));

async function showFirstReminder() {
  await expectScheduledCount(1);
  return controls.showNotification(controls.listScheduledRequests()[0].identifier);
}

test("marking a task done cancels its reminder", async () => {
  await assignReminder();
  await openTasks();
  await expectScheduledCount(1);

  await pressButton("Mark done: Refit the closer");

  await expectScheduledCount(0);
});

test("logout cancels every reminder", async () => {
  await assignReminder();
  await renderAppAs(operative, { device });
  await expectScheduledCount(1);

  await pressButton("Logout");

  await expectScheduledCount(0);
});

test("returning to the foreground refills a full schedule", async () => {
  // With no `request_id` these start no triggers, which the emulator would run one by one.
  const tasks = range(66).map((index) => {
    const { request_id, ...task } = buildTask(operative, {
      title: `Task ${index}`,
      remind_at: getInstantInDays(index + 1),
    });
    return task;
  });
  await writeDocuments("tasks", tasks);
  // The server's clock must move with the phone's, or the app corrects the jump as a wrong clock.
  const getServices = ({ api }) => ({
    api: {
      ...api,
      runCommand: async (name, ...request) =>
        name === "readServerTime"
          ? { now: new Date(Date.now()).toISOString() }
          : api.runCommand(name, ...request),
    },
  });
  await renderAppAs(operative, { device, getServices });
  await expectScheduledCount(64);
  controls.showNotification(controls.listScheduledRequests()[0].identifier);
  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + 36 * 3_600_000);

  act(() => [false, true].forEach(device.controls.setForeground));

  const listTitles = () => controls.listScheduledRequests().map(({ content }) => content.title);
  const expectedTitles = range(1, 65).map((index) => `Task ${index}`);
  await waitFor(() => expect(listTitles()).toEqual(expectedTitles)).finally(() =>
    clock.mockRestore(),
  );
});

test("allowing notifications schedules the waiting reminders", async () => {
  device = createTestDevice();
  controls = device.reminderControls;
  await assignReminder();
  await openTasks();

  await pressButton("Allow");

  await expectScheduledCount(1);
});

test("switching reminders off cancels them", async () => {
  await assignReminder();
  const phone = await renderAppAs(operative, { device });
  await expectScheduledCount(1);
  phone.navigate("NotificationSettings");

  await pressText("Task reminders");

  await expectScheduledCount(0);
});

test("with push, a synced task is left to the server", async () => {
  controls.setPushToken("device-token");
  await assignReminder();

  await openTasks();

  await screen.findByText("Refit the closer");
  expect(controls.listPushCompanyIds()).toEqual([scenario.company.id]);
  await expectScheduledCount(0);
});

test("a push that arrives in the app offers to open its task", async () => {
  const task = await assignReminder();
  await renderAppAs(operative, { device });

  act(() =>
    controls.emitPush({
      title: task.title,
      data: { company_id: task.company_id, task_id: task.id },
    }),
  );
  await pressButton("Open");

  expect(await screen.findByRole("button", { name: "Mark done" })).toBeOnTheScreen();
});

test("a tap opens the task from a cold start", async () => {
  await assignReminder();
  const phone = await renderAppAs(operative, { device });
  const request = await showFirstReminder();
  await phone.terminate();

  controls.tapNotification(request);
  phone.launch();

  expect(await screen.findByRole("heading", { name: "Refit the closer" })).toBeOnTheScreen();
});

test("a tap on another company's reminder changes to that company", async () => {
  const otherCompany = await createCompany({ name: "Pennine Housing Trust" });
  await writeDocument("memberships", buildMembership(otherCompany, { user_id: operative.user_id }));
  await assignReminder();
  await renderAppAs(operative, { device });
  const request = await showFirstReminder();
  await pressButton("Change company");
  await pressButton(/Pennine Housing Trust/);
  await screen.findByText("Reports and exports are in the desktop area.");

  act(() => controls.tapNotification(request));

  expect(await screen.findByRole("heading", { name: "Refit the closer" })).toBeOnTheScreen();
});
