import {
  buildCheck,
  buildCondition,
  buildPhoto,
  buildSection,
  buildSelect,
  buildSignature,
  buildText,
  FREQUENCY_DAYS,
  OPTIONAL,
} from "./fieldBuilders.js";

export const ASBESTOS_TEMPLATES = [
  {
    name: "Asbestos reinspection",
    discipline: "asbestos",
    frequency_days: FREQUENCY_DAYS.yearly,
    allow_all_checks_pass: false,
    source: "Control of Asbestos Regulations 2012, regulation 4; HSG264.",
    fields: [
      buildSection("material_section", "The material"),
      buildText("item", "Item and extent"),
      buildSelect("identification", "Identification", ["Sampled", "Strongly presumed", "Presumed"]),
      buildText(
        "sample_reference",
        "Sample reference",
        buildCondition("identification", "Sampled"),
      ),
      buildSection("score_section", "Material assessment"),
      buildSelect("product_score", "Product", [
        "1: cement, floor tile or other composite",
        "2: insulating board, textile or paper",
        "3: lagging, sprayed or loose",
      ]),
      buildSelect("damage_score", "Damage", ["0: none", "1: low", "2: medium", "3: high"]),
      buildSelect("surface_score", "Surface", [
        "0: composite",
        "1: enclosed or sealed",
        "2: bare board or encapsulated lagging",
        "3: bare lagging or spray",
      ]),
      buildSelect("fibre_score", "Fibre", [
        "1: chrysotile",
        "2: amphibole other than crocidolite",
        "3: crocidolite",
      ]),
      buildSelect("risk_band", "Total of the four scores", [
        "4 or less: very low",
        "5 to 6: low",
        "7 to 9: medium",
        "10 or more: high",
      ]),
      buildSection("management_section", "Management"),
      buildCheck("unchanged", "No worse than at the last visit"),
      buildCheck("labelled", "Warning label is in place"),
      buildSelect("action", "Action", ["Monitor", "Seal", "Enclose", "Remove"]),
      buildText("areas_not_entered", "Areas not entered", {
        ...OPTIONAL,
        help: "Presume that they contain asbestos.",
      }),
      buildPhoto("material_photo", "Photo of the material"),
      buildSignature("Surveyor's signature"),
    ],
  },
];
