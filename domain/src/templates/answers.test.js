import { formatAnswer, getVisibleFields, normalizeAnswers } from "./answers.js";
import {
  canUseAllChecksPass,
  listFindings,
  passUnansweredChecks,
  suggestOutcome,
} from "./findings.js";
import {
  buildBool,
  buildCheck,
  buildCondition,
  buildNumber,
  buildSection,
  buildText,
} from "./starters/fieldBuilders.js";

const template = {
  allow_all_checks_pass: true,
  fields: [
    buildCheck("closes", "Closes fully"),
    buildBool("is_wedged", "Wedged open", buildCondition("closes", "fail")),
    buildText("wedge", "Wedged with", buildCondition("is_wedged", true)),
    buildSection("latch_section", "Latch", buildCondition("closes", "pass")),
    buildCheck("latches", "Latches"),
    buildSection("gap_section", "Gaps"),
    buildNumber("gap", "Head gap", { unit: "mm", min: "2", max: "4" }),
  ],
};

function listVisibleKeys(answers) {
  return getVisibleFields(template, answers).map((field) => field.key);
}

describe("getVisibleFields", () => {
  test("shows a field once the earlier answer has its value", () => {
    expect(listVisibleKeys({ closes: "fail" })).toContain("is_wedged");
  });

  test("ignores the answer of a hidden field", () => {
    expect(listVisibleKeys({ closes: "pass", is_wedged: true })).not.toContain("wedge");
  });

  test("hides a section up to the next heading", () => {
    expect(listVisibleKeys({})).toEqual(["closes", "gap_section", "gap"]);
  });
});

describe("normalizeAnswers", () => {
  test("keeps No and 0", () => {
    const answers = { closes: "fail", is_wedged: false, gap: "0" };
    expect(normalizeAnswers(template, answers)).toEqual(answers);
  });

  test("drops hidden, blank and unknown answers", () => {
    const typedAnswers = { closes: "na", is_wedged: true, gap: " ", removed: "x" };
    expect(normalizeAnswers(template, typedAnswers)).toEqual({ closes: "na" });
  });

  test("stores a decimal comma as a point", () => {
    expect(normalizeAnswers(template, { gap: "3,5" })).toEqual({ gap: "3.5" });
  });
});

describe("formatAnswer", () => {
  test.each([
    [{ type: "check" }, "na", "N/A"],
    [{ type: "bool" }, false, "No"],
    [{ type: "number", unit: "mm" }, "0", "0 mm"],
    [{ type: "date" }, "2027-01-08", "8 Jan 2027"],
    [{ type: "photo" }, ["a", "b"], "2 photos"],
    [{ type: "signature" }, ["M1 1L2 2"], "Signed"],
    [{ type: "text" }, undefined, ""],
  ])("formats a %j answer %j", (field, value, expected) => {
    expect(formatAnswer(field, value)).toBe(expected);
  });
});

describe("listFindings", () => {
  test("lists failed checks and readings outside their limits", () => {
    expect(listFindings(template, { closes: "fail", gap: "6" })).toEqual([
      "Closes fully: failed",
      "Head gap: 6 mm, above the 4 mm limit",
    ]);
  });

  test.each(["2", "4"])("accepts the reading %s, which is on a limit", (gap) => {
    expect(listFindings(template, { gap })).toEqual([]);
  });

  test("ignores a failed check that is hidden", () => {
    expect(listFindings(template, { closes: "na", latches: "fail" })).toEqual([]);
  });
});

describe("suggestOutcome", () => {
  test.each([
    [{}, null],
    [{ closes: "pass" }, null],
    [{ closes: "na" }, null],
    [{ closes: "pass", latches: "pass" }, "pass"],
    [{ closes: "na", gap: "3" }, "pass"],
    [{ closes: "fail" }, "fail"],
    [{ closes: "pass", latches: "pass", gap: "1,9" }, "fail"],
  ])("suggests for %j the outcome %s", (answers, expected) => {
    expect(suggestOutcome(template, answers)).toBe(expected);
  });
});

describe("All checks pass", () => {
  test("passes the checks that a pass reveals", () => {
    expect(passUnansweredChecks(template, {})).toEqual({ closes: "pass", latches: "pass" });
  });

  test("keeps an answered check", () => {
    expect(passUnansweredChecks(template, { closes: "fail" })).toEqual({ closes: "fail" });
  });

  test("is withheld while the pin has a defect", () => {
    expect(canUseAllChecksPass(template, { status: "defect" })).toBe(false);
  });

  test("is withheld when the template forbids it", () => {
    const strictTemplate = { ...template, allow_all_checks_pass: false };
    expect(canUseAllChecksPass(strictTemplate, { status: "compliant" })).toBe(false);
  });
});
