import {
  buildBool,
  buildCheck,
  buildCondition,
  buildNotes,
  buildNumber,
  buildPhoto,
  buildSelect,
  buildText,
  FREQUENCY_DAYS,
  OPTIONAL,
} from "./fieldBuilders.js";

export const ACTIVE_FIRE_SYSTEM_TEMPLATES = [
  {
    name: "Weekly fire alarm test",
    discipline: "active_fire_systems",
    frequency_days: FREQUENCY_DAYS.weekly,
    allow_all_checks_pass: true,
    source: "BS 5839-1.",
    fields: [
      buildText("call_point", "Call point tested", { help: "Use a different one each week." }),
      buildCheck("panel_signal", "Panel showed the right zone"),
      buildCheck("sounders", "Sounders worked"),
      buildCheck("door_releases", "Door releases worked"),
      buildCheck("panel_normal", "Panel reset with no faults"),
      buildNumber("false_alarm_count", "False alarms since the last test", OPTIONAL),
      buildNotes(),
    ],
  },
  {
    name: "Monthly fire equipment check",
    discipline: "active_fire_systems",
    frequency_days: FREQUENCY_DAYS.monthly,
    allow_all_checks_pass: true,
    source: "Fire Safety (England) Regulations 2022, regulation 7; BS 5266-1; BS 5306-3.",
    fields: [
      buildSelect("equipment", "Equipment", [
        "Emergency light",
        "Extinguisher",
        "Smoke control",
        "Suppression",
        "Evacuation alert",
        "Firefighting lift",
      ]),
      buildCheck("in_position", "In position, undamaged and unobstructed"),
      buildCheck("works", "Works when tested", {
        help: "For an extinguisher: charged, with its pin and seal intact.",
      }),
      buildCheck("service_in_date", "Service is in date"),
      buildBool("is_fault_prolonged", "Fault will last more than 24 hours", {
        help: "In a high-rise block, report a fault in essential equipment to the fire authority, and report the repair too.",
        ...buildCondition("works", "fail"),
      }),
      buildText("fault_reference", "Fire service's fault reference", {
        ...OPTIONAL,
        ...buildCondition("is_fault_prolonged", true),
      }),
      buildPhoto("equipment_photo", "Photo of the equipment", OPTIONAL),
      buildNotes(),
    ],
  },
];
