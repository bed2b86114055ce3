import { getAnswerableFields } from "@threadmark/domain";

const SIGNATURE = [
  "M70 170L110 60L135 165L165 110L190 160L225 105L245 160L290 120L330 150L380 100L410 150L520 115",
  "M90 200L470 180",
];
const FAILED_CHECK_KEYS = ["closes", "gaps", "sealed", "collars"];
const NOTES_ON_FAILURE = {
  door: "Closer arm has come away from the frame. The leaf stops short of the latch.",
  seal: "Opened up for new pipework and left unsealed. Expanding foam at the base.",
  damper: "Blades are corroded and stick half open. Replace the damper.",
};
const ANSWERS_BY_KEY = {
  largest_gap: "6",
  certification_reference: "A20417",
  services: "Two copper pipes and one 110 mm plastic pipe",
  work_done: "Replaced the overhead closer and packed the hinges to even the gaps.",
  products: "EN 3 overhead closer, batch 2291",
  product: "50 mm coated batt and intumescent mastic",
  tested_detail: "Manufacturer's detail W-114",
  width: "450",
  height: "300",
  depth: "100",
  sides_sealed: "2",
};

function buildAnswer(field, { kind, outcome, addPhoto }) {
  const hasFailed = outcome === "fail";
  switch (field.type) {
    case "check":
      return hasFailed && FAILED_CHECK_KEYS.includes(field.key) ? "fail" : "pass";
    case "bool":
      return true;
    case "select":
      return field.options[field.key === "rating" ? 1 : 0];
    case "signature":
      return SIGNATURE;
    case "number":
      return field.required ? (ANSWERS_BY_KEY[field.key] ?? "3") : null;
    case "photo":
      return field.required ? [addPhoto(field.key)] : null;
    default:
      return ANSWERS_BY_KEY[field.key] ?? (hasFailed ? NOTES_ON_FAILURE[kind] : null);
  }
}

/** Answers that agree with `visit.outcome`. `visit.addPhoto(fieldKey)` returns a media id. */
export function buildAnswers(template, visit) {
  const answers = {};
  for (const field of template.fields) {
    // An answer can reveal a later field.
    if (!getAnswerableFields(template, answers).includes(field)) continue;
    const answer = buildAnswer(field, visit);
    if (answer !== null) answers[field.key] = answer;
  }
  return answers;
}
