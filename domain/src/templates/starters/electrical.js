import {
  buildBool,
  buildCheck,
  buildCondition,
  buildNumber,
  buildPhoto,
  buildSection,
  buildSelect,
  buildSignature,
  buildText,
  FREQUENCY_DAYS,
  OPTIONAL,
} from "./fieldBuilders.js";

export const ELECTRICAL_TEMPLATES = [
  {
    name: "Circuit inspection and test",
    discipline: "electrical",
    frequency_days: FREQUENCY_DAYS.fiveYearly,
    allow_all_checks_pass: false,
    source:
      "BS 7671. This record supports an installation condition report, and does not replace it.",
    fields: [
      buildSection("circuit_section", "The circuit"),
      buildText("circuit", "Board and circuit"),
      buildText("protective_device", "Protective device"),
      buildSelect("earthing", "Earthing", ["TN-C-S", "TN-S", "TT"]),
      buildSection("test_section", "Tests"),
      buildCheck("continuity", "Protective conductors are continuous"),
      buildCheck("polarity", "Polarity is correct"),
      buildNumber("insulation", "Insulation resistance at 500 V DC", { unit: "MΩ", min: "1" }),
      buildNumber("loop_impedance", "Earth fault loop impedance", { unit: "Ω" }),
      buildCheck("loop_within_limit", "Loop impedance is within 80% of the table value"),
      buildBool("has_rcd", "Protected by a 30 mA RCD"),
      buildNumber("rcd_trip_time", "RCD trip time at rated current", {
        unit: "ms",
        max: "300",
        ...buildCondition("has_rcd", true),
      }),
      buildSection("result_section", "Result"),
      buildCheck("satisfactory", "No C1, C2 or FI observations"),
      buildSelect(
        "observation_code",
        "Most serious code",
        ["C1: danger present", "C2: potentially dangerous", "FI: investigate further"],
        buildCondition("satisfactory", "fail"),
      ),
      buildText("observations", "Observations, including C3", OPTIONAL),
      buildText("instrument", "Tester's registration and instrument serial number"),
      buildPhoto("board_photo", "Photo of the board"),
      buildSignature("Tester's signature"),
    ],
  },
];
