import { getScope } from "@threadmark/domain";
import { pick } from "es-toolkit";
import { randomUUID } from "node:crypto";
import * as builders from "../support/documentBuilders.js";

// Valid documents by `author` on a fixture's pin, as their owner first writes them.

function buildBase({ pin }, author, scopeFields) {
  return {
    id: randomUUID(),
    ...pick({ ...pin, pin_id: pin.id }, ["company_id", ...scopeFields]),
    ...builders.buildOwnerFields(author),
  };
}

export function buildPin(fixture, author, overrides) {
  return builders.buildPin({ ...fixture, author }, overrides);
}

export function buildHistory(fixture, author, overrides) {
  return builders.buildHistory({ ...fixture, author }, overrides);
}

export function buildPrice(history, overrides) {
  return {
    id: history.id,
    ...getScope(history),
    ...builders.buildOwnerFields({ user_id: history.created_by }),
    pin_id: history.pin_id,
    rate_lines: [{ rate_id: "closer", quantity: "2" }],
    ...overrides,
  };
}

export function buildMessage(fixture, author, overrides) {
  return {
    ...buildBase(fixture, author, ["site_id", "drawing_id", "pin_id"]),
    thread_id: `pin_${fixture.pin.id}`,
    body: "When is the closer being replaced?",
    attachment_path: null,
    ...overrides,
  };
}

export function buildTask(fixture, author, overrides) {
  return {
    ...buildBase(fixture, author, ["site_id", "drawing_id", "pin_id"]),
    title: "Replace the closer",
    note: "",
    assignee_id: author.user_id,
    due_at: builders.getInstantInDays(7),
    remind_at: null,
    state: "open",
    completed_at: null,
    ...overrides,
  };
}

export function buildTimesheet(fixture, author, overrides) {
  return {
    ...buildBase(fixture, author, ["site_id"]),
    user_id: author.user_id,
    start_at: "2027-01-08T08:00:00.000Z",
    end_at: null,
    break_min: 0,
    break_started_at: null,
    note: "",
    archived: false,
    overtime_min: 0,
    travel_min: 0,
    ...overrides,
  };
}

export function buildThreadRead({ company, pin }, { user_id }, overrides) {
  return {
    id: `${company.id}_${user_id}_pin_${pin.id}`,
    company_id: company.id,
    user_id,
    thread_id: `pin_${pin.id}`,
    read_count: 1,
    read_at: builders.getInstantInDays(0),
    request_id: randomUUID(),
    ...overrides,
  };
}

export function buildUser(_fixture, { user_id }, overrides) {
  return {
    id: String(user_id),
    email: `${user_id}@threadmark.example`,
    display_name: "Sam Okafor",
    preferences: {},
    ...overrides,
  };
}
