import { omit } from "es-toolkit";
import fc from "fast-check";
import { OUTCOMES } from "../vocabulary/labels.js";
import { formatAnswer, getAnswerableFields, normalizeAnswers } from "./answers.js";
import { buildDraft } from "./drafts.js";
import { listFieldChoices } from "./fieldTypes.js";
import { listFindings } from "./findings.js";
import { buildSubmission, listDraftErrors } from "./historyForm.js";
import {
  buildCheck,
  buildCondition,
  buildNumber,
  buildPhoto,
  OPTIONAL,
} from "./starters/fieldBuilders.js";
import { STARTER_TEMPLATES } from "./starters/index.js";
import { describeValidationError, validateHistory } from "./validateHistory.js";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const MEDIA_ID = "photo-1";

const doorTemplate = {
  allow_all_checks_pass: false,
  fields: [
    buildCheck("closes", "Closes fully"),
    buildNumber("gap", "Gap", { max: "4", ...buildCondition("closes", "fail") }),
    buildPhoto("door_photo", "Photo", OPTIONAL),
  ],
};

function buildHistory(overrides) {
  return { answers: { closes: "pass" }, outcome: "fail", media_ids: [MEDIA_ID], ...overrides };
}

describe("validateHistory", () => {
  test.each([
    ["a reading outside its limits", { answers: { closes: "fail", gap: "9" } }],
    [
      "no access with only a reason",
      { answers: {}, outcome: "no_access", outcome_reason: "Locked" },
    ],
    [
      "a pass over a failed check with a reason",
      { answers: { closes: "fail", gap: "3" }, outcome: "pass", outcome_reason: "Adjusted" },
    ],
  ])("accepts %s", (_description, overrides) => {
    expect(validateHistory(doorTemplate, buildHistory(overrides))).toBeNull();
  });

  test.each([
    ["missing_answers", ["gap"], { answers: { closes: "fail" } }],
    ["invalid_answers", ["gap"], { answers: { closes: "fail", gap: 3 } }],
    ["invalid_answers", ["door_photo"], { answers: { closes: "pass", door_photo: ["other"] } }],
    ["unexpected_answers", ["gap"], { answers: { closes: "pass", gap: "3" } }],
    ["outcome_reason_required", [], { outcome: "no_access", outcome_reason: " " }],
    ["outcome_reason_required", [], { answers: { closes: "fail", gap: "3" }, outcome: "pass" }],
    ["correction_reason_required", [], { supersedes_id: "history-1" }],
    ["all_checks_pass_forbidden", [], { used_all_checks_pass: true }],
  ])("reports %s %j for %j", (code, field_keys, overrides) => {
    expect(validateHistory(doorTemplate, buildHistory(overrides))).toEqual({ code, field_keys });
  });

  test("describes an error with the labels of its fields", () => {
    const error = validateHistory(doorTemplate, buildHistory({ answers: {} }));
    expect(describeValidationError(error, doorTemplate)).toBe(
      "Required answers are missing: Closes fully.",
    );
  });
});

describe("answers to any starter template", () => {
  const typedValueArbitraries = {
    text: fc.string({ unit: "grapheme", maxLength: 20 }).map((text) => ` a${text}`),
    number: fc
      .tuple(fc.integer(), fc.constantFrom("", ",5", ".25 "))
      .map((parts) => parts.join("")),
    date: fc.constantFrom("2027-03-28", "2028-02-29"),
    photo: fc.constant([MEDIA_ID]),
    signature: fc.constant(["M1 2L30 40"]),
    section: fc.constant(undefined),
  };

  function buildTypedValueArbitrary(field) {
    const values = listFieldChoices(field).map((choice) => choice.value);
    return typedValueArbitraries[field.type] ?? fc.constantFrom(...values);
  }

  function assertForAnswers(buildValueArbitrary, assertProperty) {
    const formArbitrary = fc.constantFrom(...STARTER_TEMPLATES).chain((template) => {
      const entries = template.fields.map((field) => [field.key, buildValueArbitrary(field)]);
      return fc.tuple(fc.constant(template), fc.record(Object.fromEntries(entries)));
    });
    const property = fc.property(formArbitrary, (form) => assertProperty(...form));
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test("a completed form is valid once normalised", () => {
    assertForAnswers(buildTypedValueArbitrary, (template, typedAnswers) => {
      const answers = normalizeAnswers(template, typedAnswers);
      expect(validateHistory(template, buildHistory({ answers }))).toBeNull();
    });
  });

  test("removing any required answer is reported by its key", () => {
    assertForAnswers(buildTypedValueArbitrary, (template, typedAnswers) => {
      const answers = normalizeAnswers(template, typedAnswers);
      const requiredFields = getAnswerableFields(template, answers).filter(
        (field) => field.required,
      );
      for (const { key } of requiredFields) {
        const error = validateHistory(template, buildHistory({ answers: omit(answers, [key]) }));
        expect(error).toEqual({ code: "missing_answers", field_keys: [key] });
      }
    });
  });

  test("the form and the server accept the same drafts", () => {
    const buildPartialArbitrary = (field) =>
      field.type === "photo"
        ? fc.constant(undefined)
        : fc.option(buildTypedValueArbitrary(field), { freq: 30 });
    assertForAnswers(buildPartialArbitrary, (template, answers) => {
      const media = template.fields
        .filter((field) => field.type === "photo")
        .map(({ key }) => ({ id: key, field_key: key }));
      for (const outcome of [null, ...OUTCOMES]) {
        const draft = {
          ...buildDraft({ id: "draft", pin: {}, template }),
          answers,
          media,
          outcome,
        };
        const submission = buildSubmission(template, draft);
        const media_ids = submission.media.map(({ id }) => id);
        const isAccepted =
          Boolean(submission.outcome) && !validateHistory(template, { ...submission, media_ids });
        expect(listDraftErrors(template, draft).length === 0).toBe(isAccepted);
      }
    });
  });

  test("malformed answers never throw", () => {
    const buildMalformedArbitrary = () => fc.oneof(fc.jsonValue(), fc.constant([{ toString: 1 }]));
    assertForAnswers(buildMalformedArbitrary, (template, answers) => {
      const readAnswers = () => {
        OUTCOMES.forEach((outcome) =>
          validateHistory(template, buildHistory({ answers, outcome })),
        );
        listFindings(template, answers);
        template.fields.forEach((field) => formatAnswer(field, answers[field.key]));
      };
      expect(readAnswers).not.toThrow();
    });
  });
});
