import { act, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { createTestDevice } from "../../support/createTestDevice.js";
import { buildMembership, getInstantInDays } from "../../support/documentBuilders.js";
import {
  listDocuments,
  readDocument,
  writeDocument,
  writeDocuments,
} from "../../support/emulatorClient.js";
import { createCompany, createScenario } from "../../support/fixtures.js";
import { getPinParams } from "../../support/historyFormActions.js";
import { writeObject } from "../../support/objectStoreClient.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";
import { buildTask, createTask } from "../../support/workFixtures.js";

let scenario;
let operative;

beforeEach(async () => {
  scenario = await createScenario();
  operative = await scenario.addMember("operative");
});

const assignTask = (overrides) =>
  createTask(scenario.admin, { assignee_id: operative.user_id, ...overrides });
const waitForTask = () =>
  waitUntil(async () => (await listDocuments("tasks", { company_id: scenario.company.id }))[0]);

async function openTasks(member = operative, options) {
  const phone = await renderAppAs(member, options);
  await pressText("Tasks");
  return phone;
}

describe("tasks", () => {
  test("a task added and done offline reaches the server as done", async () => {
    const phone = await openTasks();
    await screen.findByText("Nothing due");
    phone.goOffline();

    await pressButton("Add task");
    await typeInto("Title", "Collect the keys");
    await pressButton("Save task");
    await pressButton("Mark done: Collect the keys");
    await screen.findByText("Nothing due");
    phone.goOnline();

    const { id } = await waitForTask();
    await waitUntil(async () => (await readDocument("tasks", id)).state === "done");
    expect(await readDocument("tasks", id)).toMatchObject({
      title: "Collect the keys",
      completed_by_name: "Sam Okafor",
    });
  });

  test("an admin assigns a task about a pin", async () => {
    const pinIds = getPinParams(await scenario.addPin());
    const phone = await renderAppAs(scenario.admin);
    phone.navigate("TaskForm", { ...pinIds, title: "Repair FD-401" });

    await pressButton("Assign to");
    await pressText("Sam Okafor");
    await pressButton("Save task");

    expect(await waitForTask()).toMatchObject({
      ...pinIds,
      title: "Repair FD-401",
      assignee_id: operative.user_id,
    });
  });

  test("a task names its site although no listener answers", async () => {
    await assignTask({ site_id: scenario.site.id, assignee_id: scenario.admin.user_id });
    const getServices = ({ api }) => ({ api: { ...api, watchList: () => () => {} } });

    await openTasks(scenario.admin, { getServices });

    expect(await screen.findByText(/Riverside Estate/)).toBeOnTheScreen();
  });

  test("after a download, an admin chooses an assignee offline", async () => {
    await writeObject(scenario.drawing.file_path, "plan");
    const phone = await renderAppAs(scenario.admin);
    phone.navigate("Building", { site_id: scenario.site.id, building_id: scenario.building.id });
    await pressButton("Download");
    await screen.findByText("Ready to work offline");
    phone.goOffline();
    phone.navigate("TaskForm");

    await pressButton("Assign to");

    expect(await screen.findByText("Sam Okafor")).toBeOnTheScreen();
  });

  test("the form warns of an assignee who lacks the pin's drawing", async () => {
    await scenario.addMember("operative", { display_name: "Ada Byrne", drawing_ids: [] });
    const phone = await renderAppAs(scenario.admin);
    phone.navigate("TaskForm", getPinParams(await scenario.addPin()));

    await pressButton("Assign to");
    await pressText("Ada Byrne");

    expect(await screen.findByText(/^Ada Byrne has no access/)).toBeOnTheScreen();
  });

  test("the owner's edit shows on the task", async () => {
    await createTask(operative);
    await openTasks();
    await pressText("Refit the closer");

    await pressButton("Edit");
    await typeInto("Note", "Bring packers");
    await pressButton("Save task");

    expect(await screen.findByText("Bring packers")).toBeOnTheScreen();
  });

  test("an assignee reopens a done task", async () => {
    const task = await assignTask({ state: "done", completed_at: getInstantInDays(-1) });
    await openTasks();

    await pressButton("Done");
    await pressButton("Reopen: Refit the closer");

    await waitUntil(async () => (await readDocument("tasks", task.id)).state === "open");
    await pressButton("Mine");
    expect(
      await screen.findByRole("button", { name: "Mark done: Refit the closer" }),
    ).toBeOnTheScreen();
  });

  test("leaving a changed form asks first", async () => {
    const phone = await openTasks();
    await pressButton("Add task");
    await typeInto("Title", "Collect the keys");

    phone.goBack();

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("overdue work", () => {
  beforeEach(async () => {
    await assignTask({ due_at: getInstantInDays(-2) });
    await assignTask({ title: "Not due yet" });
    await scenario.addHistory(await scenario.addPin(), { created_at: getInstantInDays(-200) });
  });

  test("Home counts the user's overdue tasks and pins", async () => {
    await renderAppAs(operative);

    expect(await screen.findByText("2 overdue")).toBeOnTheScreen();
  });

  test("a site's row leads to its overdue pins", async () => {
    await openTasks();

    await pressText("1 pin overdue");

    expect(await screen.findByText("FD-401")).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  let device;
  let controls;

  beforeEach(() => {
    device = createTestDevice();
    controls = device.reminderControls;
    controls.setNotificationPermission(true);
  });

  const assignReminder = () => assignTask({ remind_at: getInstantInDays(1) });
  const expectScheduledCount = (count) =>
    waitFor(() => expect(controls.listScheduledRequests()).toHaveLength(count));

  async function showFirstReminder() {
    await expectScheduledCount(1);
    return controls.showNotification(controls.listScheduledRequests()[0].identifier);
  }

  test("marking a task done cancels its reminder", async () => {
    await assignReminder();
    await openTasks(operative, { device });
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
    await openTasks(operative, { device });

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

    await openTasks(operative, { device });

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
    await writeDocument(
      "memberships",
      buildMembership(otherCompany, { user_id: operative.user_id }),
    );
    await assignReminder();
    await renderAppAs(operative, { device });
    const request = await showFirstReminder();
    await pressButton("Change company");
    await pressButton(/Pennine Housing Trust/);
    await screen.findByText("Reports and exports are in the desktop area.");

    act(() => controls.tapNotification(request));

    expect(await screen.findByRole("heading", { name: "Refit the closer" })).toBeOnTheScreen();
  });
});
