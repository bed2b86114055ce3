import {
  buildCheck,
  buildCondition,
  buildDate,
  buildNotes,
  buildNumber,
  buildPhoto,
  buildSection,
  buildSelect,
  FREQUENCY_DAYS,
  OPTIONAL,
} from "./fieldBuilders.js";

export const INTERNALS_TEMPLATES = [
  {
    name: "Room condition and damp survey",
    discipline: "internals",
    frequency_days: FREQUENCY_DAYS.yearly,
    allow_all_checks_pass: true,
    source: "Housing Act 2004 and the Decent Homes Standard; Awaab's Law for social landlords.",
    fields: [
      buildSelect("room", "Room", [
        "Kitchen",
        "Bathroom",
        "Bedroom",
        "Living room",
        "Hall or stairs",
        "Other",
      ]),
      buildCheck("finishes", "Ceiling, walls and floor are sound"),
      buildCheck("extract_fan", "Extract fan works", buildCondition("room", "Kitchen", "Bathroom")),
      buildCheck("alarms", "Smoke and carbon monoxide alarms work"),
      buildCheck("no_damp", "No damp or mould"),
      buildSection("damp_section", "Damp or mould", buildCondition("no_damp", "fail")),
      buildNumber("damp_area", "Area affected", { unit: "m²" }),
      buildSelect("damp_cause", "Likely cause", [
        "Condensation",
        "Leak",
        "Penetrating damp",
        "Rising damp",
        "Unknown",
      ]),
      buildNumber("humidity", "Relative humidity", { ...OPTIONAL, unit: "%" }),
      buildDate("first_known_date", "Date the landlord first knew"),
      buildSelect("hazard_level", "Hazard", ["Emergency", "Significant", "Neither"], {
        help: "Make an emergency safe within 24 hours. Investigate a significant hazard within 10 working days.",
      }),
      buildSection("evidence_section", "Evidence"),
      buildPhoto("room_photo", "Photo of the room"),
      buildNotes(),
    ],
  },
];
