import { getLocalFilePath } from "@threadmark/mobile/src/database/storageKeys.js";
import { randomUUID } from "node:crypto";
import { createRandom } from "./createRandom.js";
import { findViolations, isQueueIdle } from "./findViolations.js";
import { launchSimulatedApp } from "./launchSimulatedApp.js";
import { WORK_BUILDERS } from "./simulatedWork.js";

const STEP_COUNT = 40;
const MAX_DRAIN_STEP_COUNT = 400;

/**
 * Two users share a phone and work at random under faults. Then the faults end and each user's queue
 * runs until it is idle. `passTime(random)` lets timers and requests run.
 */
export async function runSimulation({ seed, scenario, members, server, device, passTime }) {
  const random = createRandom(seed);
  const conditions = { hasFaults: true, isOnline: true };
  const records = new Map(
    members.map((member) => [member, { items: [], attemptedIds: [], draftIds: [] }]),
  );
  const launchApp = (member) => launchSimulatedApp({ member, device, server, random, conditions });
  let member = members[0];
  let app = null;

  async function submitWork() {
    const { items, attemptedIds, draftIds } = records.get(member);
    const author = { id: member.user_id, name: member.display_name, now: new Date().toISOString() };
    const item = random.pickOne(WORK_BUILDERS)({
      id: randomUUID(),
      author,
      scenario,
      random,
      earlierItems: items,
    });
    if (!item) return;
    attemptedIds.push(item.id);
    for (const path of [item, ...item.follow_ups].flatMap(({ uploads }) => uploads)) {
      await device.files.writeText(getLocalFilePath(member.user_id, path), "JPEG");
    }
    const saveDraft = () => app.attemptStep(app.workspace.saveDraft({ id: item.id }));
    const submitItem = () => app.attemptStep(app.workspace.submitItem(item).then(() => true));

    if (item.kind === "history" && (await saveDraft())) draftIds.push(item.id);
    // The second is a double tap.
    const results = await Promise.all(
      random.isChance(20) ? [submitItem(), submitItem()] : [submitItem()],
    );
    if (results.includes(true)) items.push(item);
  }

  function switchUser() {
    app.close();
    app = null;
    member = random.pickOne(members);
  }

  const steps = [
    ...Array(6).fill(submitWork),
    switchUser,
    () => app.crash(),
    () => (conditions.isOnline = random.isChance(70)),
    () => server.setSubscription(random.isChance(70) ? "active" : "lapsed"),
  ];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    if (!app || app.hasCrashed()) app = await launchApp(member);
    if (app) await random.pickOne(steps)();
    await passTime(random);
  }
  app?.crash();

  Object.assign(conditions, { hasFaults: false, isOnline: true });
  const violations = [];
  for (const [owner, record] of records) {
    const { workspace, close } = await launchApp(owner);
    const isIdle = () => isQueueIdle(workspace.queue.getItems());
    await workspace.queue.retryRenewedItems();
    for (let stepIndex = 0; stepIndex < MAX_DRAIN_STEP_COUNT && !isIdle(); stepIndex += 1)
      await passTime(random);
    if (!isIdle()) violations.push("The queue did not drain");
    violations.push(...(await findViolations({ ...record, workspace, server })));
    close();
  }
  return { violations, itemCount: [...records.values()].flatMap(({ items }) => items).length };
}
