import {
  buildReminder,
  getMembershipId,
  getReminderId,
  isMembershipCurrent,
  isStaff,
} from "@threadmark/domain";
import { documentReader, runTransaction } from "../platform/documentStore.js";

const BATCH_SIZE = 500;
const WEBHOOK_TIMEOUT_MS = 10_000;

function listDueTasks(now) {
  return documentReader.list("tasks", { state: "open", reminded_at: null }, (query) =>
    query.where("remind_at", "<=", new Date(now)).orderBy("remind_at").limit(BATCH_SIZE),
  );
}

/** Writes the task's notification, and returns the push to send, or null. Only one run can. */
async function claimReminder(store, taskId, now) {
  const task = await store.get("tasks", taskId);
  const isDue = task.remind_at !== null && task.remind_at <= now;
  if (task.state !== "open" || task.reminded_at || !isDue) return null;
  const { company_id, assignee_id: user_id } = task;
  const [company, membership, notification] = await Promise.all([
    store.get("companies", company_id),
    store.get("memberships", getMembershipId(company_id, user_id)),
    store.get("notifications", getReminderId(task)),
  ]);
  store.update("tasks", task.id, { reminded_at: now });
  if (notification || !isMembershipCurrent(membership, now) || !isStaff(membership)) return null;

  const reminder = buildReminder(task, company.time_zone);
  store.create("notifications", reminder.id, {
    company_id,
    user_id,
    task_id: task.id,
    title: task.title,
    created_at: now,
  });
  // A phone schedules the reminder of its own unsent task, so one that arrives late has been shown.
  const isShownLocally = task.created_by === user_id && task.updated_at > task.remind_at;
  return isShownLocally ? null : { reminder, recipient: { company_id, user_id } };
}

async function postReminder({ reminder, recipient }) {
  const registrations = await documentReader.list("pushTokens", recipient);
  if (registrations.length === 0) return;
  const devices = registrations.map(({ token, platform }) => ({ token, platform }));
  const response = await fetch(process.env.PUSH_WEBHOOK_URL, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ ...reminder, devices }),
    signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`PUSH_WEBHOOK_URL answered ${response.status}`);
}

/**
 * Writes one notification for each reminder that is due at `now`, and pushes it at most once: a push
 * that fails is logged, and its notification remains in the app.
 */
export async function deliverDueReminders(now) {
  const posts = [];
  for (const { id } of await listDueTasks(now)) {
    const logFailure = (error) => console.error(`The reminder of task "${id}" failed`, error);
    const push = await runTransaction((store) => claimReminder(store, id, now)).catch(logFailure);
    if (push && process.env.PUSH_WEBHOOK_URL) posts.push(postReminder(push).catch(logFailure));
  }
  await Promise.all(posts);
}
