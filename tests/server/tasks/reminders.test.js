import { deliverDueReminders } from "@threadmark/functions/src/tasks/deliverDueReminders.js";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { deleteDocument, listDocuments, writeDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createTask } from "../../support/workFixtures.js";

// A run covers every company, so these times are long before any other test's reminders.
const REMIND_AT = "2020-01-06T09:00:00.000Z";
const RUN_AT = "2020-01-06T09:00:30.000Z";

let scenario;
let assignee;
let token;
let webhook;

beforeAll(async () => {
  scenario = await createScenario();
});

beforeEach(async () => {
  assignee = await scenario.addMember("operative");
  token = randomUUID();
  webhook = { status: 200, bodies: [] };
  webhook.server = http.createServer(async (request, response) => {
    webhook.bodies.push(await json(request));
    response.writeHead(webhook.status, { Connection: "close" }).end();
  });
  await once(webhook.server.listen(0, "127.0.0.1"), "listening");
  process.env.PUSH_WEBHOOK_URL = `http://127.0.0.1:${webhook.server.address().port}`;
});

afterEach(() => {
  delete process.env.PUSH_WEBHOOK_URL;
  webhook.server.close();
  jest.restoreAllMocks();
});

const listNotifications = () => listDocuments("notifications", { user_id: assignee.user_id });
const registerPhone = (member) =>
  runCommandAs(member, "registerPushToken", { token, platform: "ios" });

function waitForTrigger(task, eventCount) {
  return waitUntil(
    async () => (await listDocuments("auditEvents", { entity_id: task.id })).length === eventCount,
  );
}

async function addTask(overrides, owner = scenario.admin) {
  const task = await createTask(owner, {
    assignee_id: assignee.user_id,
    due_at: "2020-01-06T10:00:00.000Z",
    remind_at: REMIND_AT,
    ...overrides,
  });
  await waitForTrigger(task, 1);
  return task;
}

async function editTask(task, changes) {
  await writeDocument("tasks", { id: task.id, request_id: randomUUID(), ...changes });
  await waitForTrigger(task, 2);
}

describe("notifications", () => {
  test("a due reminder is written once over two runs", async () => {
    const task = await addTask();

    await deliverDueReminders(RUN_AT);
    await deliverDueReminders(RUN_AT);

    expect(await listNotifications()).toMatchObject([{ task_id: task.id, title: task.title }]);
  });

  test.each([
    ["is not due yet", { remind_at: "2021-01-01T09:00:00.000Z" }],
    ["has no reminder", { remind_at: null }],
    ["is done", { state: "done", completed_at: REMIND_AT }],
  ])("a task that %s gets none", async (_name, overrides) => {
    await addTask(overrides);

    await deliverDueReminders(RUN_AT);

    expect(await listNotifications()).toEqual([]);
  });

  test("a former member gets none", async () => {
    await addTask();
    await deleteDocument("memberships", assignee.id);

    await deliverDueReminders(RUN_AT);

    expect(await listNotifications()).toEqual([]);
  });

  test.each([
    ["a new title does not remind again", { title: "Replace the door" }, 1],
    ["a new reminder time reminds again", { remind_at: "2020-01-06T09:00:10.000Z" }, 2],
  ])("%s", async (_name, changes, notificationCount) => {
    const task = await addTask();
    await deliverDueReminders(RUN_AT);
    await editTask(task, changes);

    await deliverDueReminders(RUN_AT);

    expect(await listNotifications()).toHaveLength(notificationCount);
  });
});

describe("pushes", () => {
  test("registration is refused while no provider is attached", async () => {
    delete process.env.PUSH_WEBHOOK_URL;

    await expect(registerPhone(assignee)).rejects.toMatchObject({ code: "push_unavailable" });
  });

  test("a registered phone's reminder is posted once", async () => {
    await registerPhone(assignee);
    const task = await addTask();

    await deliverDueReminders(RUN_AT);
    await deliverDueReminders(RUN_AT);

    expect(webhook.bodies).toMatchObject([
      {
        title: "Refit the closer",
        body: "Due 6 Jan 2020, 10:00",
        data: { task_id: task.id },
        devices: [{ token, platform: "ios" }],
      },
    ]);
  });

  test.each([
    [
      "its user logs out",
      () => runCommandAs(null, "unregisterPushToken", { token, company_id: null }),
    ],
    ["another user registers it", () => registerPhone(scenario.admin)],
  ])("a phone gets nothing after %s", async (_name, endRegistration) => {
    await registerPhone(assignee);
    await endRegistration();
    await addTask();

    await deliverDueReminders(RUN_AT);

    expect(webhook.bodies).toEqual([]);
  });

  test("an own task that synced after its reminder time is not pushed", async () => {
    await registerPhone(assignee);
    await addTask({}, assignee);

    await deliverDueReminders(RUN_AT);

    expect(webhook.bodies).toEqual([]);
  });

  test("a failing provider loses no notification", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    webhook.status = 503;
    await registerPhone(assignee);
    await addTask();
    await addTask();

    await deliverDueReminders(RUN_AT);

    expect(await listNotifications()).toHaveLength(2);
  });
});
