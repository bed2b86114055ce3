import { mapValues } from "es-toolkit";
import fc from "fast-check";
import {
  createTaskFormSchema,
  getNewTaskFormValues,
  getTaskFormValues,
  groupTasksByDueDate,
  hasFutureReminder,
  isTaskOverdue,
  REMINDER_OPTIONS,
} from "./index.js";

const CLOCK = { now: "2027-06-01T11:00:00.000Z", timeZone: "Europe/London" };

function buildFormValues(overrides) {
  return getNewTaskFormValues(CLOCK, {
    title: "Refit the closer",
    assignee_id: "sam",
    reminder_offset_min: 60,
    ...overrides,
  });
}

test("tasks are grouped by the company's calendar day", () => {
  const dueTimes = [
    "2027-06-01T23:00:00.000Z",
    "2027-06-01T22:59:00.000Z",
    "2027-06-01T10:59:00.000Z",
  ];
  const tasks = dueTimes.map((due_at) => ({ id: due_at, due_at, state: "open" }));

  const groups = groupTasksByDueDate(tasks, CLOCK.now, CLOCK.timeZone);

  expect(mapValues(groups, (group) => group.map((task) => task.due_at))).toEqual({
    overdue: ["2027-06-01T10:59:00.000Z"],
    today: ["2027-06-01T22:59:00.000Z"],
    upcoming: ["2027-06-01T23:00:00.000Z"],
  });
});

test("a done task is never overdue", () => {
  expect(isTaskOverdue({ state: "done", due_at: "2027-05-01T10:00:00.000Z" }, CLOCK.now)).toBe(
    false,
  );
});

test("a new task is due at 17:00 tomorrow in the company's time zone", () => {
  expect(createTaskFormSchema(CLOCK).parse(buildFormValues())).toMatchObject({
    due_at: "2027-06-02T16:00:00.000Z",
    remind_at: "2027-06-02T15:00:00.000Z",
  });
});

test("a reminder time that has passed is refused", () => {
  const values = buildFormValues({ due_date: "2027-06-01", due_time: "12:30" });

  expect(createTaskFormSchema(CLOCK).safeParse(values).error.issues).toMatchObject([
    { path: ["reminder_offset_min"] },
  ]);
});

test("an overdue task can be edited without changing its past reminder", () => {
  const task = { remind_at: "2027-05-01T15:00:00.000Z" };
  const values = buildFormValues({ due_date: "2027-05-01" });

  expect(createTaskFormSchema({ ...CLOCK, task }).parse(values).remind_at).toBe(task.remind_at);
});

test.each([
  ["open", true],
  ["done", false],
])("a task that is %s keeps its future reminder: %s", (state, expected) => {
  const task = { state, remind_at: "2027-06-02T15:00:00.000Z" };

  expect(hasFutureReminder(task, CLOCK.now)).toBe(expected);
});

test("a saved task reopens with the same date, time and reminder all year", () => {
  const dateArbitrary = fc
    .date({ min: new Date("2027-06-10"), max: new Date("2028-06-10"), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.constantFrom("00:30", "14:00"),
      fc.constantFrom(...REMINDER_OPTIONS),
      (due_date, due_time, reminder) => {
        const values = buildFormValues({ due_date, due_time, reminder_offset_min: reminder.value });

        expect(
          getTaskFormValues(createTaskFormSchema(CLOCK).parse(values), CLOCK.timeZone),
        ).toEqual(values);
      },
    ),
    { seed: 30, numRuns: 300 },
  );
});
