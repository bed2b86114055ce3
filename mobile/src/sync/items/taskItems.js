import { createQueueItem, getOwnerFields } from "../queue/createQueueItem.js";

function buildPreview(taskId, data) {
  return { collection: "tasks", id: taskId, data };
}

/** `fields` is from the task form, and `pin` has the ids of the pin that the task is about, if any. */
export function buildTaskItem({ id, companyId, fields, pin, assigneeName, author }) {
  const data = {
    company_id: companyId,
    ...getOwnerFields(author),
    ...fields,
    site_id: pin?.site_id ?? fields.site_id,
    drawing_id: pin?.drawing_id ?? null,
    pin_id: pin?.pin_id ?? null,
    state: "open",
    completed_at: null,
  };
  return createQueueItem({
    id,
    kind: "task",
    title: "New task",
    subtitle: fields.title,
    depends_on: pin ? [pin.pin_id] : [],
    writes: [{ type: "create", collection: "tasks", id, data }],
    previews: [buildPreview(id, { created_by_name: author.name, assignee_name: assigneeName })],
  });
}

// A change can move a task to a list that does not hold it yet, so its preview is the whole task.

export function buildTaskUpdateItem({ id, task, fields, assigneeName }) {
  return createQueueItem({
    id,
    document_id: task.id,
    kind: "task",
    title: "Task changed",
    subtitle: fields.title,
    writes: [{ type: "update", collection: "tasks", id: task.id, data: fields }],
    previews: [buildPreview(task.id, { ...task, ...fields, assignee_name: assigneeName })],
  });
}

/** A command, since the assignee or an admin may do this to a task that they do not own. */
export function buildTaskStateItem({ id, task, isDone, author }) {
  const changes = isDone
    ? { state: "done", completed_at: author.now, completed_by_name: author.name }
    : { state: "open", completed_at: null, completed_by_name: null };
  return createQueueItem({
    id,
    document_id: task.id,
    kind: "task",
    title: isDone ? "Task done" : "Task reopened",
    subtitle: task.title,
    command: {
      name: "setTaskState",
      input: { task_id: task.id, completed_at: changes.completed_at },
    },
    previews: [buildPreview(task.id, { ...task, ...changes })],
  });
}
