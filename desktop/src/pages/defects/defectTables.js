import { DISCIPLINE_LABELS, formatDate, getCalendarDate } from "@threadmark/domain";
import { buildTable, listLocationColumns } from "../../exporters/buildTable.js";

export function describeTaskAssignment(task, timeZone) {
  const dueText = `due ${formatDate(getCalendarDate(task.due_at, timeZone))}`;
  return [task.assignee_name, dueText].filter(Boolean).join(", ");
}

export function buildDefectsTable(defects, { withTasks, timeZone }) {
  const describeTasks = ({ tasks }) =>
    tasks.map((task) => `${task.title} (${describeTaskAssignment(task, timeZone)})`).join("; ");
  const columns = [
    ...listLocationColumns((defect) => defect),
    ["Discipline", "text", (defect) => DISCIPLINE_LABELS[defect.discipline]],
    ["Failed checks", "text", (defect) => defect.findings.join("; ")],
    ["Opened", "date", (defect) => defect.opened_on],
    ["Age (days)", "number", (defect) => defect.age_days],
    ["Reported by", "text", (defect) => defect.reported_by_name],
    ...(withTasks ? [["Open tasks", "text", describeTasks]] : []),
  ];
  return buildTable("Open defects", columns, defects);
}

export function buildNoAccessTable(pins, { timeZone }) {
  const attempts = pins.flatMap((pin) => pin.attempts.map((attempt) => ({ pin, attempt })));
  const columns = [
    ...listLocationColumns(({ pin }) => pin),
    ["Attempted", "instant", ({ attempt }) => attempt.effective_at],
    ["By", "text", ({ attempt }) => attempt.created_by_name],
    ["Reason", "text", ({ attempt }) => attempt.outcome_reason],
    ["Attempts in all", "number", ({ pin }) => pin.attempt_count],
    ["Inspected since", "text", ({ pin }) => (pin.is_access_outstanding ? "No" : "Yes")],
  ];
  return buildTable("No access", columns, attempts, timeZone);
}
