import {
  buildCheck,
  buildCondition,
  buildNumber,
  buildPhoto,
  buildSelect,
  buildText,
  FREQUENCY_DAYS,
  OPTIONAL,
} from "./fieldBuilders.js";

export const JOINERY_TEMPLATES = [
  {
    name: "Joinery inspection",
    discipline: "joinery",
    frequency_days: FREQUENCY_DAYS.yearly,
    allow_all_checks_pass: true,
    source: "BS EN 942, BS 1186-2 and Approved Document K.",
    fields: [
      buildSelect("item", "Item", [
        "Door",
        "Stair or handrail",
        "Frame or lining",
        "Fitted unit",
        "Skirting or trim",
        "Other",
      ]),
      buildNumber("moisture", "Moisture content", {
        ...OPTIONAL,
        unit: "%",
        max: "22",
        help: "Timber is at risk of decay above about 22%.",
      }),
      buildNumber("handrail_height", "Handrail height", {
        unit: "mm",
        min: "900",
        max: "1000",
        ...buildCondition("item", "Stair or handrail"),
      }),
      buildCheck(
        "balusters",
        "Balusters are secure and closely spaced",
        buildCondition("item", "Stair or handrail"),
      ),
      buildCheck("no_decay", "No rot or insect attack"),
      buildCheck("no_splits", "No splits or warping"),
      buildCheck("fixings", "Fixings and ironmongery are secure and work"),
      buildText("repair", "Repair advised", {
        ...OPTIONAL,
        help: "Say whether it affects fire certification.",
      }),
      buildPhoto("item_photo", "Photo of the item"),
    ],
  },
];
