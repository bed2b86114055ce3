import { TEMPLATE_LIMITS } from "./fieldTypes.js";
import { templateSchema } from "./templateSchema.js";

const CHECK = { key: "closes", label: "Closes fully", type: "check" };
const NUMBER = { key: "gap", label: "Gap", type: "number" };
const WHEN_FAILED = { field_key: "closes", values: ["fail"] };

function listIssuePaths(overrides) {
  const template = { name: "Door", discipline: "fire_doors", frequency_days: 89, fields: [CHECK] };
  const { error } = templateSchema.safeParse({ ...template, ...overrides });
  return error?.issues.map((issue) => issue.path.join(".")) ?? [];
}

describe("templateSchema", () => {
  test("accepts a condition on an earlier field and a rate linked to a number", () => {
    const fields = [CHECK, { ...NUMBER, min: "-2", max: "4.5", show_when: WHEN_FAILED }];
    const rate_links = [{ rate_code: "FD-01", field_key: "gap" }];
    expect(listIssuePaths({ fields, rate_links })).toEqual([]);
  });

  test.each([
    ["only headings", [{ ...CHECK, type: "section" }], "fields"],
    ["a repeated key", [CHECK, CHECK], "fields.1.key"],
    ["a key that every object has", [{ ...CHECK, key: "constructor" }], "fields.0.key"],
    ["a blank label", [{ ...CHECK, label: " " }], "fields.0.label"],
    ["a single choice", [{ ...CHECK, type: "select", options: ["A"] }], "fields.0.options"],
    ["a repeated choice", [{ ...CHECK, type: "select", options: ["A", "A "] }], "fields.0.options"],
    ["reversed limits", [{ ...NUMBER, min: "10", max: "9" }], "fields.0.max"],
    ["a limit that is not a number", [{ ...NUMBER, min: "two", max: "9" }], "fields.0.min"],
    [
      "a condition on a later field",
      [{ ...NUMBER, show_when: WHEN_FAILED }, CHECK],
      "fields.0.show_when",
    ],
    [
      "a condition on an answer that is not offered",
      [CHECK, { ...NUMBER, show_when: { field_key: "closes", values: [true] } }],
      "fields.1.show_when",
    ],
  ])("refuses %s", (_description, fields, expectedPath) => {
    expect(listIssuePaths({ fields })).toEqual([expectedPath]);
  });

  test("refuses more fields than the limit", () => {
    const fields = Array.from({ length: TEMPLATE_LIMITS.field_count + 1 }, (_, index) => ({
      ...CHECK,
      key: `check_${index}`,
    }));
    expect(listIssuePaths({ fields })).toEqual(["fields"]);
  });

  test.each([
    [{ quantity: "0" }, "rate_links.0.quantity"],
    [{ quantity: "100000" }, "rate_links.0.quantity"],
    [{}, "rate_links.0"],
    [{ field_key: "closes" }, "rate_links.0.field_key"],
  ])("refuses the rate link %j", (link, expectedPath) => {
    expect(listIssuePaths({ rate_links: [{ rate_code: "FD-01", ...link }] })).toEqual([
      expectedPath,
    ]);
  });
});
