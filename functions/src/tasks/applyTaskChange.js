import { getMembershipId, getReminderId } from "@threadmark/domain";
import { isEqual, pick } from "es-toolkit";
import { writeOwnerAuditEvent } from "../audit/writeOwnerAuditEvent.js";
import { runTransaction } from "../platform/documentStore.js";
import { readAuthorContext } from "../platform/readAuthorContext.js";

const AUDITED_FIELDS = [
  "title",
  "note",
  "assignee_id",
  "site_id",
  "pin_id",
  "due_at",
  "remind_at",
  "state",
];

function getCompletedByName({ actor }, task, { before, after }) {
  if (task.state === "open") return null;
  const isCompletedByOwner = before?.state !== "done" && after.completed_at === task.completed_at;
  return isCompletedByOwner ? actor.name : (task.completed_by_name ?? null);
}

/** Audits an owner's write, and derives the server's fields from the task as it is now. */
export function applyTaskChange(change) {
  return runTransaction(async (store) => {
    const task = await store.get("tasks", change.after.id);
    const [context, assignee, notification] = await Promise.all([
      readAuthorContext(store, task),
      store.get("memberships", getMembershipId(task.company_id, task.assignee_id)),
      task.remind_at && store.get("notifications", getReminderId(task)),
    ]);
    const serverFields = {
      created_by_name: task.created_by_name ?? context.actor.name,
      assignee_name: assignee?.display_name ?? task.assignee_name ?? null,
      completed_by_name: getCompletedByName(context, task, change),
      // A new reminder time or assignee has no notification yet, which arms the reminder again.
      reminded_at: notification?.created_at ?? null,
    };
    if (!isEqual(pick(task, Object.keys(serverFields)), serverFields)) {
      store.update("tasks", task.id, serverFields);
    }
    await writeOwnerAuditEvent(context, change, {
      action: change.before ? "task.updated" : "task.created",
      collection: "tasks",
      label: change.after.title,
      fields: AUDITED_FIELDS,
    });
  });
}
