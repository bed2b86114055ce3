import {
  buildBool,
  buildCheck,
  buildCondition,
  buildNumber,
  buildPhoto,
  buildSection,
  buildSignature,
  buildText,
  FREQUENCY_DAYS,
  OPTIONAL,
} from "./fieldBuilders.js";

export const PROJECT_MANAGEMENT_TEMPLATES = [
  {
    name: "Weekly progress record",
    discipline: "project_management",
    frequency_days: FREQUENCY_DAYS.weekly,
    allow_all_checks_pass: false,
    source:
      "Construction (Design and Management) Regulations 2015; Building (Higher-Risk Buildings Procedures) (England) Regulations 2023.",
    fields: [
      buildSection("progress_section", "Progress"),
      buildText("work_done", "Work done this week"),
      buildNumber("percent_complete", "Complete", { unit: "%" }),
      buildNumber("worker_count", "Workers on site"),
      buildBool("is_delayed", "Behind programme"),
      buildText("delay_cause", "Cause of the delay", buildCondition("is_delayed", true)),
      buildText("variations", "Variations and their instruction references", OPTIONAL),
      buildNumber("snag_count", "Open snags", OPTIONAL),
      buildSection("control_section", "Controls"),
      buildCheck("phase_plan", "Construction phase plan is current"),
      buildCheck("safety_file", "Health and safety file is up to date"),
      buildCheck("approved", "Work matches the building control approval"),
      buildCheck("hold_points", "Work was inspected before it was covered"),
      buildPhoto("progress_photo", "Progress photos"),
      buildSignature("Site manager's signature"),
    ],
  },
];
