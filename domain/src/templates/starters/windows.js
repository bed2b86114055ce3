import {
  buildBool,
  buildCheck,
  buildCondition,
  buildNotes,
  buildNumber,
  buildPhoto,
  buildSelect,
  FREQUENCY_DAYS,
} from "./fieldBuilders.js";

export const WINDOW_TEMPLATES = [
  {
    name: "Window safety check",
    discipline: "windows",
    frequency_days: FREQUENCY_DAYS.yearly,
    allow_all_checks_pass: true,
    source:
      "Workplace (Health, Safety and Welfare) Regulations 1992; in healthcare, HBN 00-10 Part D.",
    fields: [
      buildSelect("frame_material", "Frame", ["uPVC", "Timber", "Aluminium", "Steel"]),
      buildBool("has_fall_risk", "People here are at risk of falling"),
      buildNumber("restricted_opening", "Restricted opening", {
        unit: "mm",
        max: "100",
        ...buildCondition("has_fall_risk", true),
      }),
      buildCheck(
        "restrictor",
        "Restrictor releases only with a key or tool",
        buildCondition("has_fall_risk", true),
      ),
      buildCheck("guarded", "Opening is 800 mm or more above the floor, or guarded"),
      buildCheck("safety_glass", "Low glazing is marked as safety glass"),
      buildCheck("hardware", "Hinges, locks, seals and vents work"),
      buildCheck("condition", "Glass and frame are sound"),
      buildPhoto("window_photo", "Photo of the window"),
      buildNotes(),
    ],
  },
];
