import { createReminderStandIns } from "@threadmark/dev/standIns/createReminderStandIns.js";
import { addMinutes, buildReminder } from "@threadmark/domain";
import { range } from "es-toolkit";
import { clearReminders, updateReminders } from "./reminderSchedule.js";

const START = "2027-01-11T09:00:00.000Z";

let services;

beforeEach(() => {
  services = createReminderStandIns();
});

function buildTaskReminder(minute, overrides) {
  const time = addMinutes(START, minute);
  const task = {
    id: `task-${minute}`,
    company_id: "northgate",
    assignee_id: "sam",
    title: `Task ${minute}`,
    due_at: time,
    remind_at: time,
    ...overrides,
  };
  return buildReminder(task, "Europe/London");
}

function scheduleReminders(reminders, options) {
  return updateReminders({
    ...services,
    companyId: "northgate",
    clockOffsetMs: 0,
    reminders,
    ...options,
  });
}

const listRequests = () => services.reminderControls.listScheduledRequests();
const listTitles = () =>
  listRequests()
    .map((request) => request.content.title)
    .sort();
const getTitles = (minutes) => minutes.map((minute) => `Task ${minute}`).sort();

test("of 100 reminders only the soonest 64 are scheduled", async () => {
  await scheduleReminders(
    range(100)
      .reverse()
      .map((minute) => buildTaskReminder(minute)),
  );

  expect(listTitles()).toEqual(getTitles(range(64)));
});

test("a sooner reminder replaces the latest in a full schedule", async () => {
  await scheduleReminders(range(1, 65).map((minute) => buildTaskReminder(minute)));

  await scheduleReminders(range(0, 65).map((minute) => buildTaskReminder(minute)));

  expect(listTitles()).toEqual(getTitles(range(64)));
});

test("a renamed task's reminder gets the new title", async () => {
  await scheduleReminders([buildTaskReminder(1)]);

  await scheduleReminders([buildTaskReminder(1, { title: "Renamed" })]);

  expect(listTitles()).toEqual(["Renamed"]);
});

test("another company's reminders stay", async () => {
  await scheduleReminders([buildTaskReminder(1, { company_id: "pennine" })], {
    companyId: "pennine",
  });

  await scheduleReminders([buildTaskReminder(2)]);

  expect(listTitles()).toEqual(getTitles([1, 2]));
});

test("a phone whose clock is slow still reminds at the true time", async () => {
  await scheduleReminders([buildTaskReminder(0)], { clockOffsetMs: 600_000 });

  expect(listRequests()[0].trigger.date).toBe(Date.parse("2027-01-11T08:50:00.000Z"));
});

test("a logout during scheduling leaves nothing behind", async () => {
  const scheduling = scheduleReminders(range(10).map((minute) => buildTaskReminder(minute)));

  await Promise.all([scheduling, clearReminders(services)]);

  expect(listTitles()).toEqual([]);
});
