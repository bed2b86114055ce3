import {
  buildCheck,
  buildCondition,
  buildNotes,
  buildNumber,
  buildPhoto,
  buildSection,
  buildSelect,
  buildText,
  FREQUENCY_DAYS,
  OPTIONAL,
} from "./fieldBuilders.js";

export const EXTERNALS_AND_RAAC_TEMPLATES = [
  {
    name: "External fabric inspection",
    discipline: "externals_and_raac",
    frequency_days: FREQUENCY_DAYS.yearly,
    allow_all_checks_pass: true,
    source: "PAS 9980:2022 and the Fire Safety Act 2021 for external walls.",
    fields: [
      buildCheck("roof", "Roof covering and flashings are sound"),
      buildCheck("gutters", "Gutters and downpipes are clear and secure"),
      buildCheck("masonry", "Masonry and render are sound"),
      buildCheck("cladding", "Cladding is secure, with no exposed insulation"),
      buildCheck("balconies", "Balconies are sound and free of combustibles"),
      buildCheck("overhead", "No loose material overhead"),
      buildText("appraisal_reference", "External wall appraisal reference", OPTIONAL),
      buildPhoto("elevation_photo", "Photo of the elevation"),
      buildNotes(),
    ],
  },
  {
    name: "RAAC observation",
    discipline: "externals_and_raac",
    frequency_days: FREQUENCY_DAYS.yearly,
    allow_all_checks_pass: false,
    source:
      "Institution of Structural Engineers, RAAC guidance (April 2023). A qualified structural engineer sets the rating and the interval.",
    fields: [
      buildSelect("presence", "RAAC", ["Suspected", "Confirmed", "Ruled out"], {
        help: "Planks are about 600 mm wide and up to 6 m long.",
      }),
      buildSection(
        "plank_section",
        "The planks",
        buildCondition("presence", "Suspected", "Confirmed"),
      ),
      buildNumber("end_bearing", "End bearing", { ...OPTIONAL, unit: "mm" }),
      buildSelect("reinforcement", "Transverse reinforcement over the bearing", [
        "Present",
        "Absent",
        "Not investigated",
      ]),
      buildNumber("span", "Span", { ...OPTIONAL, unit: "mm" }),
      buildNumber("deflection", "Deflection", { ...OPTIONAL, unit: "mm" }),
      buildCheck("no_cracks", "No cracks or spalling"),
      buildCheck("dry", "No water ingress or corrosion"),
      buildCheck("unaltered", "No cut panels, hangers or added load"),
      buildSelect("engineer_rating", "Engineer's rating", [
        "Critical",
        "High",
        "Medium",
        "Low",
        "Not yet assessed",
      ]),
      buildSection("evidence_section", "Evidence"),
      buildPhoto("soffit_photo", "Photo of the soffit"),
      buildNotes(),
    ],
  },
];
