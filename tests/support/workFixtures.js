import { getInstant } from "@threadmark/domain";
import { randomUUID } from "node:crypto";
import { buildOwnerFields, getInstantInDays } from "./documentBuilders.js";
import { writeDocument } from "./emulatorClient.js";

export function buildTask(owner, overrides) {
  return {
    id: randomUUID(),
    company_id: owner.company_id,
    ...buildOwnerFields(owner),
    site_id: null,
    drawing_id: null,
    pin_id: null,
    title: "Refit the closer",
    note: "",
    assignee_id: owner.user_id,
    due_at: getInstantInDays(3),
    remind_at: null,
    state: "open",
    completed_at: null,
    ...overrides,
  };
}

export function createTask(owner, overrides) {
  return writeDocument("tasks", buildTask(owner, overrides));
}

/** A shift of `member` on `date`, from `start` to `end` in UK time. A null `end` leaves it open. */
export function createTimesheetEntry(
  member,
  site,
  { date = "2026-03-02", start = "08:00", end = "16:00", ...overrides } = {},
) {
  return writeDocument("timesheets", {
    id: randomUUID(),
    company_id: member.company_id,
    ...buildOwnerFields(member),
    site_id: site.id,
    user_id: member.user_id,
    start_at: getInstant(date, start),
    end_at: end && getInstant(date, end),
    break_min: 0,
    break_started_at: null,
    overtime_min: 0,
    travel_min: 0,
    note: "",
    archived: false,
    ...overrides,
  });
}
