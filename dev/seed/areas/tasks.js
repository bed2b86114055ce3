import { addMinutes } from "@threadmark/domain";
import { applyTaskChange } from "@threadmark/functions/src/tasks/applyTaskChange.js";
import { deliverDueReminders } from "@threadmark/functions/src/tasks/deliverDueReminders.js";
import { kebabCase } from "es-toolkit";

// `due` is a day offset and a time. The assignee is the operative unless `assignee` names another.
const TASKS = [
  {
    title: "Refit the closer on Flat 14's door",
    note: "The resident is home after 15:00. Take an EN 3 closer and hinge packers.",
    pin: "FD-402",
    due: [-1, "17:00"],
  },
  { title: "Return to Flat 17 for the missed door check", pin: "FD-501", due: [0, "23:00"] },
  {
    title: "Collect riser keys from the estate office",
    owner: "operative",
    site: "riverside",
    due: [1, "08:30"],
  },
  { title: "Reseal the plant room pipes", site: "school", due: [4, "16:00"] },
  {
    title: "Replace the Floor 6 extract damper",
    assignee: "secondOperative",
    pin: "DMP-601",
    due: [-3, "12:00"],
  },
  {
    title: "Quarterly door round, Birch Court",
    assignee: "secondOperative",
    site: "riverside",
    due: [9, "17:00"],
  },
  {
    title: "Send the monthly report to Riverside Homes",
    owner: "companyAdmin",
    assignee: "siteAdmin",
    site: "riverside",
    due: [2, "12:00"],
  },
  {
    title: "Renew the third-party installer certificate",
    owner: "companyAdmin",
    assignee: "companyAdmin",
    due: [12, "09:00"],
  },
  {
    title: "Replace the closer on the Stair 1 door",
    pin: "FD-406",
    due: [-2, "17:00"],
    isDone: true,
  },
];

function buildTask(
  seed,
  { title, note = "", owner = "siteAdmin", assignee = "operative", pin, site, due },
) {
  const { site_id, drawing_id, id: pin_id } = pin ? seed.getPin(pin) : {};
  const due_at = seed.getInstant(...due);
  return {
    id: kebabCase(title),
    ...seed.buildOwnerFields(seed.members[owner], seed.getInstant(Math.min(due[0], 0) - 1)),
    site_id: site_id ?? seed.sites[site]?.id ?? null,
    drawing_id: drawing_id ?? null,
    pin_id: pin_id ?? null,
    title,
    note,
    assignee_id: seed.members[assignee].user_id,
    due_at,
    remind_at: addMinutes(due_at, -60),
    state: "open",
    completed_at: null,
  };
}

export default async function seedTasks(seed) {
  const tasks = TASKS.map((definition) => buildTask(seed, definition));
  await seed.writeDocuments("tasks", tasks);
  for (const task of tasks) {
    await applyTaskChange({
      id: task.id,
      before: null,
      after: { ...task, updated_at: task.created_at },
    });
  }
  const pastReminderTimes = tasks.map((task) => task.remind_at).filter((time) => time < seed.now);
  for (const time of pastReminderTimes.sort()) await deliverDueReminders(time);
  for (const task of tasks.filter((_, index) => TASKS[index].isDone)) {
    const completed_at = addMinutes(task.due_at, -25);
    await seed.runCommand(
      seed.members.operative,
      "setTaskState",
      { task_id: task.id, completed_at },
      completed_at,
    );
  }
}
