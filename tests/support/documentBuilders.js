import { buildFilePath, DAY_MS, getMembershipId, getScope } from "@threadmark/domain";
import { randomUUID } from "node:crypto";

// Valid documents with defaults, and nothing written. Each takes its parent and then overrides.

export function getInstantInDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function buildCompany(overrides) {
  const id = randomUUID();
  return {
    id,
    company_id: id,
    name: "Northgate Fire Services",
    subscription_status: "active",
    time_zone: "Europe/London",
    extended_timesheets: false,
    ...overrides,
  };
}

export function buildMembership(
  company,
  { user_id = randomUUID(), permissions, ...overrides } = {},
) {
  return {
    id: getMembershipId(company.id, user_id),
    company_id: company.id,
    user_id,
    display_name: "Sam Okafor",
    email: `${user_id}@threadmark.example`,
    role: "operative",
    permissions: { site_ids: [], can_view_docs: true, can_edit_pins: true, ...permissions },
    drawing_ids: [],
    access_ends_at: null,
    ...overrides,
  };
}

export function buildSite(company, overrides) {
  const id = randomUUID();
  return {
    id,
    company_id: company.id,
    site_id: id,
    name: "Riverside Estate",
    address: "",
    archived: false,
    ...overrides,
  };
}

export function buildBuilding(site, overrides) {
  return {
    id: randomUUID(),
    ...getScope(site),
    name: "Alder House",
    archived: false,
    ...overrides,
  };
}

export function buildFloor(building, overrides) {
  return {
    id: randomUUID(),
    ...getScope(building),
    building_id: building.id,
    name: "Floor 4",
    level: 4,
    archived: false,
    ...overrides,
  };
}

export function buildDrawing(floor, overrides) {
  const id = randomUUID();
  return {
    id,
    ...getScope(floor),
    floor_id: floor.id,
    drawing_id: id,
    name: "General arrangement",
    file_path: buildFilePath(floor.company_id, "drawings", id, "plan-1.png"),
    original_path: buildFilePath(floor.company_id, "drawings", id, "original-1.png"),
    width_px: 1200,
    height_px: 800,
    size_bytes: 20_000,
    revision_number: 1,
    earlier_revisions: [],
    expires_at: getInstantInDays(30),
    uploaded_by: "uploader",
    uploaded_by_name: "Priya Shah",
    uploaded_at: getInstantInDays(0),
    archived: false,
    has_archived_parent: false,
    ...overrides,
  };
}

export function buildTemplate(company, overrides) {
  const id = randomUUID();
  return {
    id,
    company_id: company.id,
    template_family_id: id,
    version: 1,
    name: "Routine door check",
    discipline: "fire_doors",
    frequency_days: 180,
    fields: [{ key: "closes", label: "Closes fully", type: "check", required: true }],
    allow_all_checks_pass: true,
    rate_links: [],
    source: "",
    is_current: true,
    archived: false,
    published_by_name: "Priya Shah",
    published_at: getInstantInDays(0),
    ...overrides,
  };
}

/** The fields that every owner-written document has. */
export function buildOwnerFields(author) {
  const now = getInstantInDays(0);
  return {
    created_by: author.user_id,
    created_at: now,
    received_at: now,
    request_id: randomUUID(),
  };
}

export function buildPin({ drawing, template, author }, overrides) {
  return {
    id: randomUUID(),
    ...getScope(drawing),
    ...buildOwnerFields(author),
    x: 0.5,
    y: 0.5,
    asset_ref: "FD-401",
    description: "Flat 13 entrance",
    discipline: template.discipline,
    template_id: template.id,
    template_family_id: template.template_family_id,
    status: "not_inspected",
    next_due: null,
    archived: false,
    ...overrides,
  };
}

export function buildHistory({ pin, template, author }, overrides) {
  const id = randomUUID();
  return {
    id,
    ...getScope(pin),
    ...buildOwnerFields(author),
    pin_id: pin.id,
    client_uuid: id,
    template_id: template.id,
    template_version: template.version,
    template_name: template.name,
    answers: { closes: "pass" },
    outcome: "pass",
    outcome_reason: null,
    used_all_checks_pass: false,
    media_ids: [],
    supersedes_id: null,
    correction_reason: null,
    state: "submitted",
    ...overrides,
  };
}

export function buildMedia(history, { id = randomUUID(), ...overrides } = {}) {
  return {
    id,
    ...getScope(history),
    ...buildOwnerFields({ user_id: history.created_by }),
    pin_id: history.pin_id,
    history_id: history.id,
    kind: "photo",
    field_key: null,
    storage_path: buildFilePath(history.company_id, "media", id, "original.jpg"),
    width_px: 1600,
    height_px: 1200,
    size_bytes: 200_000,
    duration_s: null,
    captured_at: history.created_at,
    source: "camera",
    markup: [],
    upload_state: "pending",
    ...overrides,
  };
}
