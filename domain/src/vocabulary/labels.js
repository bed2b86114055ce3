export const ROLE_LABELS = {
  guest: "Guest",
  operative: "Operative",
  site_admin: "Site admin",
  company_admin: "Company admin",
};

export const DISCIPLINE_LABELS = {
  passive_fire_protection: "Passive fire protection",
  fire_doors: "Fire doors",
  fire_dampers_and_risers: "Fire dampers and risers",
  active_fire_systems: "Active fire systems",
  asbestos: "Asbestos",
  externals_and_raac: "Externals and RAAC",
  electrical: "Electrical",
  water_management: "Water management",
  health_and_safety: "Health and safety",
  joinery: "Joinery",
  windows: "Windows",
  internals: "Internals",
  asset_management: "Asset management",
  project_management: "Project management",
};

export const PIN_STATUS_LABELS = {
  not_inspected: "Not inspected",
  compliant: "Compliant",
  defect: "Defect",
  remedial_done: "Remedial done",
};

export const OUTCOME_LABELS = {
  pass: "Pass",
  fail: "Fail",
  remedial: "Remedial",
  no_access: "No access",
};

export const ROLES = Object.keys(ROLE_LABELS);
export const DISCIPLINES = Object.keys(DISCIPLINE_LABELS);
export const PIN_STATUSES = Object.keys(PIN_STATUS_LABELS);
export const OUTCOMES = Object.keys(OUTCOME_LABELS);
