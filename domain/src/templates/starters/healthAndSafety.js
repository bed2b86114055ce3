import {
  buildBool,
  buildCheck,
  buildCondition,
  buildNotes,
  buildPhoto,
  buildSelect,
  buildSignature,
  buildText,
  FREQUENCY_DAYS,
  OPTIONAL,
} from "./fieldBuilders.js";

export const HEALTH_AND_SAFETY_TEMPLATES = [
  {
    name: "Communal area walk-round",
    discipline: "health_and_safety",
    frequency_days: FREQUENCY_DAYS.monthly,
    allow_all_checks_pass: true,
    source:
      "Health and Safety at Work etc. Act 1974; Management of Health and Safety at Work Regulations 1999.",
    fields: [
      buildCheck("escape_routes", "Escape routes are clear"),
      buildCheck("no_combustibles", "No stored combustibles or charging batteries"),
      buildCheck("floors", "Floors, stairs and handrails are safe"),
      buildCheck("lighting", "Lighting works"),
      buildCheck("signs", "Safety signs are in place"),
      buildCheck("lift", "Lift examination is in date"),
      buildBool("has_hazard", "Another hazard or an incident to record", OPTIONAL),
      buildText("hazard", "Hazard, and who is exposed", buildCondition("has_hazard", true)),
      buildSelect("risk", "Risk", ["Low", "Medium", "High"], buildCondition("has_hazard", true)),
      buildPhoto("area_photo", "Photo of the area"),
      buildNotes(),
    ],
  },
  {
    name: "Weekly scaffold inspection",
    discipline: "health_and_safety",
    frequency_days: FREQUENCY_DAYS.weekly,
    allow_all_checks_pass: false,
    source:
      "Work at Height Regulations 2005. Inspect again after bad weather, and deliver the report within 24 hours.",
    fields: [
      buildSelect("reason", "Reason", [
        "Before first use",
        "Seven-day inspection",
        "After bad weather",
        "After alteration",
      ]),
      buildCheck("base", "Base, ties and bracing are sound"),
      buildCheck("platforms", "Platforms are fully boarded and clear"),
      buildCheck("guard_rails", "Guard rails and toe boards are complete"),
      buildCheck("access", "Ladders and gates are secure"),
      buildCheck("permits", "RAMS are briefed and permits are in date"),
      buildText("action_taken", "Action taken", OPTIONAL),
      buildPhoto("scaffold_photo", "Photo of the scaffold and its tag"),
      buildSignature("Inspector's signature"),
    ],
  },
];
