import { assertPermitted, canSetTaskState, setTaskStateSchema } from "@threadmark/domain";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";

function buildChanges({ actor, now }, completedAt) {
  if (completedAt === null) return { state: "open", completed_at: null, completed_by_name: null };
  // The phone's time stands for work done offline, but cannot be later than the server's.
  const completed_at = completedAt < now ? completedAt : now;
  return { state: "done", completed_at, completed_by_name: actor.name };
}

/** Marks a task done at `completed_at`, or reopens it when that is null. The first completion stands. */
export const setTaskState = {
  schema: setTaskStateSchema,
  async run(context, { task_id, completed_at }) {
    const task = await readCompanyDocument(context, "tasks", task_id);
    assertPermitted(canSetTaskState(context.membership, task), `change task "${task_id}"`);
    const changes = buildChanges(context, completed_at);
    if (changes.state === task.state) return;
    updateAuditedDocument(context, {
      action: changes.state === "done" ? "task.completed" : "task.reopened",
      collection: "tasks",
      document: task,
      label: task.title,
      changes,
    });
  },
};
