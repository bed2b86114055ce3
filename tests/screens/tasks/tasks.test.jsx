import { screen } from "@testing-library/react-native";
import { getInstantInDays } from "../../support/documentBuilders.js";
import { listDocuments, readDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { getPinParams } from "../../support/historyFormActions.js";
import { writeObject } from "../../support/objectStoreClient.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createTask } from "../../support/workFixtures.js";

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
