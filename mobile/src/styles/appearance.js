import { OUTCOME_LABELS, PIN_STATUS_LABELS } from "@threadmark/domain";

export const STATUS_APPEARANCE = {
  not_inspected: { label: PIN_STATUS_LABELS.not_inspected, icon: "minus-thick", tone: "primary" },
  compliant: { label: PIN_STATUS_LABELS.compliant, icon: "check-bold", tone: "success" },
  defect: { label: PIN_STATUS_LABELS.defect, icon: "exclamation-thick", tone: "danger" },
  remedial_done: { label: PIN_STATUS_LABELS.remedial_done, icon: "wrench", tone: "warning" },
};

export const OUTCOME_APPEARANCE = {
  pass: { ...STATUS_APPEARANCE.compliant, label: OUTCOME_LABELS.pass },
  fail: { ...STATUS_APPEARANCE.defect, label: OUTCOME_LABELS.fail },
  remedial: { ...STATUS_APPEARANCE.remedial_done, label: OUTCOME_LABELS.remedial },
  no_access: { label: OUTCOME_LABELS.no_access, icon: "lock", tone: "neutral" },
};

export const DISCIPLINE_ICONS = {
  passive_fire_protection: "wall-fire",
  fire_doors: "door",
  fire_dampers_and_risers: "hvac",
  active_fire_systems: "sprinkler-fire",
  asbestos: "biohazard",
  externals_and_raac: "home-roof",
  electrical: "lightning-bolt-outline",
  water_management: "water-outline",
  health_and_safety: "hard-hat",
  joinery: "hand-saw",
  windows: "window-closed-variant",
  internals: "sofa-outline",
  asset_management: "package-variant-closed",
  project_management: "clipboard-list-outline",
};
