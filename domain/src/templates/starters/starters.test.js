import { DISCIPLINES } from "../../vocabulary/labels.js";
import { passUnansweredChecks, suggestOutcome } from "../findings.js";
import { templateSchema } from "../templateSchema.js";
import { validateHistory } from "../validateHistory.js";
import { STARTER_TEMPLATES } from "./index.js";

describe("STARTER_TEMPLATES", () => {
  test.each(STARTER_TEMPLATES)("$name is a complete template", (template) => {
    expect(templateSchema.parse(template)).toEqual(template);
  });

  test("covers every discipline", () => {
    const disciplines = new Set(STARTER_TEMPLATES.map((template) => template.discipline));
    expect(disciplines).toEqual(new Set(DISCIPLINES));
  });

  test("names a source for every template", () => {
    expect(STARTER_TEMPLATES.filter((template) => !template.source)).toEqual([]);
  });

  test("a routine door check passes with All checks pass and one photo", () => {
    const template = STARTER_TEMPLATES.find(({ name }) => name === "Routine door check");
    const answers = passUnansweredChecks(template, { door_photo: ["photo-1"] });
    const history = { answers, outcome: suggestOutcome(template, answers), media_ids: ["photo-1"] };

    expect(history.outcome).toBe("pass");
    expect(validateHistory(template, history)).toBeNull();
  });
});
