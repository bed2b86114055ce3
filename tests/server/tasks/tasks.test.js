import { randomUUID } from "node:crypto";
import { getInstantInDays } from "../../support/documentBuilders.js";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createCompany, createMember, createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createTask } from "../../support/workFixtures.js";

let scenario;
let assignee;
let task;

const readTask = () => readDocument("tasks", task.id);
const listEvents = () => listDocuments("auditEvents", { entity_id: task.id });
const waitForEvents = (eventCount) =>
  waitUntil(async () => (await listEvents()).length === eventCount);

function setCompletion(actor, completed_at) {
  return runCommandAs(actor, "setTaskState", { task_id: task.id, completed_at });
}

beforeAll(async () => {
  scenario = await createScenario();
  assignee = await scenario.addMember("operative");
});

beforeEach(async () => {
  task = await createTask(scenario.admin, {
    assignee_id: assignee.user_id,
    site_id: scenario.site.id,
  });
  await waitForEvents(1);
});

test("a new task gets the names of its author and assignee", async () => {
  expect(await readTask()).toMatchObject({
    created_by_name: "Priya Shah",
    assignee_name: "Sam Okafor",
    completed_by_name: null,
    reminded_at: null,
  });
});

test("an owner's edit is audited with the fields that changed", async () => {
  await writeDocument("tasks", {
    id: task.id,
    request_id: randomUUID(),
    title: "Replace the door",
  });
  await waitForEvents(2);

  expect(await listEvents()).toContainEqual(
    expect.objectContaining({
      action: "task.updated",
      before: { title: "Refit the closer" },
      after: { title: "Replace the door" },
    }),
  );
});

test("the assignee completes another's task at the time on their phone", async () => {
  const completed_at = getInstantInDays(-1);

  await setCompletion(assignee, completed_at);

  expect(await readTask()).toMatchObject({
    state: "done",
    completed_at,
    completed_by_name: "Sam Okafor",
  });
});

test("a completion from a clock that runs ahead takes the server's time", async () => {
  await setCompletion(assignee, getInstantInDays(365));

  expect(Date.parse((await readTask()).completed_at)).toBeLessThan(Date.parse(getInstantInDays(1)));
});

test("the first completion stands", async () => {
  await setCompletion(assignee, getInstantInDays(0));

  await setCompletion(scenario.admin, getInstantInDays(0));

  expect((await readTask()).completed_by_name).toBe("Sam Okafor");
});

test("the site's admin reopens it", async () => {
  await setCompletion(assignee, getInstantInDays(0));

  await setCompletion(await scenario.addMember("site_admin"), null);

  expect(await readTask()).toMatchObject({
    state: "open",
    completed_at: null,
    completed_by_name: null,
  });
});

test.each([
  ["someone signed out", () => null, "signed_out"],
  ["another operative", () => scenario.addMember("operative"), "permission_denied"],
  ["a guest", () => scenario.addMember("guest"), "permission_denied"],
  [
    "another site's admin",
    () => scenario.addMember("site_admin", { permissions: { site_ids: [] } }),
    "permission_denied",
  ],
  [
    "another company's admin",
    async () => createMember(await createCompany(), { role: "company_admin" }),
    "not_found",
  ],
  [
    "a member of a lapsed company",
    async () => createMember(await createCompany({ subscription_status: "lapsed" })),
    "subscription_lapsed",
  ],
])("%s cannot complete it", async (_name, getActor, code) => {
  await expect(setCompletion(await getActor(), getInstantInDays(0))).rejects.toMatchObject({
    code,
  });
});
