import { STARTER_TEMPLATES } from "@threadmark/domain";
import fc from "fast-check";
import {
  BLANK_TEMPLATE,
  moveField,
  parseContent,
  removeField,
  replaceField,
  toEditableContent,
} from "./templateDraft.js";

const CONTENT = toEditableContent({
  ...BLANK_TEMPLATE,
  name: "Seal repair",
  discipline: "passive_fire_protection",
  fields: [
    { key: "is_sealed", label: "Sealed", type: "bool" },
    {
      key: "length",
      label: "Length",
      type: "number",
      show_when: { field_key: "is_sealed", values: [true] },
    },
  ],
  rate_links: [{ rate_code: "S1", quantity: null, field_key: "length" }],
});

const parseWithLength = (changes) =>
  parseContent(replaceField(CONTENT, { ...CONTENT.fields[1], ...changes }));

test("an unedited starter is published as it was", () => {
  const templates = STARTER_TEMPLATES.map((starter) => parseContent(toEditableContent(starter)));
  expect(templates.map(({ template }) => template)).toEqual(STARTER_TEMPLATES);
});

test("a limit may have a decimal comma", () => {
  expect(parseWithLength({ min: "1,5" }).template.fields[1].min).toBe("1.5");
});

test("an ambiguous limit is an error on its input", () => {
  expect(parseWithLength({ max: "1,234" }).messages.get("fields.1.max")).toBe("Enter a number");
});

test("moving a field above the one that it depends on is an error on its row", () => {
  expect(parseContent(moveField(CONTENT, "length", 0)).messages.get("fields.0")).toMatch(/depends/);
});

test("removing a field removes the rate link that it fed", () => {
  expect(removeField(CONTENT, "length").rate_links).toEqual([]);
});

test("removing any field of a starter leaves it valid", () => {
  fc.assert(
    fc.property(fc.constantFrom(...STARTER_TEMPLATES), fc.nat(), (starter, position) => {
      const { key } = starter.fields[position % starter.fields.length];
      expect(parseContent(removeField(toEditableContent(starter), key)).messages.size).toBe(0);
    }),
    { seed: 5 },
  );
});
