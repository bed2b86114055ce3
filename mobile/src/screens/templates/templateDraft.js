import { templateSchema, tryParseDecimalInput } from "@threadmark/domain";
import { pick } from "es-toolkit";
import { getFieldTitle } from "./templateText.js";

// The builder edits a template's `content`: a `templateSchema` value in which `frequency_days`, and
// each field's `min`, `max` and `options` (one a line), are the text that the admin typed.

export const BLANK_TEMPLATE = {
  name: "",
  discipline: null,
  frequency_days: 365,
  allow_all_checks_pass: true,
  source: "",
  fields: [],
  rate_links: [],
};

function toEditableField({ options = [], min, max, ...field }) {
  return {
    required: false,
    help: "",
    unit: "",
    show_when: null,
    ...field,
    options: options.join("\n"),
    min: min ?? "",
    max: max ?? "",
  };
}

export function toEditableContent(template) {
  return {
    ...pick(template, Object.keys(BLANK_TEMPLATE)),
    frequency_days: String(template.frequency_days),
    fields: template.fields.map(toEditableField),
  };
}

/** Text that is not a number is kept, for the schema to report. */
function parseLimit(text) {
  return text.trim() === "" ? null : (tryParseDecimalInput(text).value ?? text);
}

export function toTemplateField(field) {
  const options = field.options.split("\n").map((option) => option.trim());
  return {
    ...field,
    options: options.filter(Boolean),
    min: parseLimit(field.min),
    max: parseLimit(field.max),
  };
}

/** `{ template, messages }`: the template when it is valid, and a Map from path to first error. */
export function parseContent(content) {
  const { data, error } = templateSchema.safeParse({
    ...content,
    frequency_days: Number(content.frequency_days),
    fields: content.fields.map(toTemplateField),
  });
  const messages = new Map();
  for (const { path, message } of error?.issues ?? []) {
    // A row shows the first error of its field or link, and an input that of its own setting.
    const keys = path.length === 1 ? [path] : [path.slice(0, 2), path.slice(0, 3)];
    for (const key of keys.map((parts) => parts.join("."))) {
      if (!messages.has(key)) messages.set(key, message);
    }
  }
  return { template: data ?? null, messages };
}

/** The first of `messages`, naming its field, which may be out of view. */
export function describeFirstError(content, messages) {
  const [[path, message] = []] = messages;
  const fieldIndex = /^fields\.(\d+)/.exec(path)?.[1];
  return fieldIndex ? `${getFieldTitle(content.fields[fieldIndex])}: ${message}` : message;
}

/** `uniqueId` keeps the key apart from those of removed fields, which old histories still use. */
export function createField(type, uniqueId) {
  const key = `field_${uniqueId.replaceAll("-", "").slice(0, 12)}`;
  return toEditableField({ key, type, label: "", required: type !== "section" });
}

export function addField(content, field) {
  return { ...content, fields: [...content.fields, field] };
}

export function replaceField(content, field) {
  const fields = content.fields.map((other) => (other.key === field.key ? field : other));
  return { ...content, fields };
}

export function moveField(content, key, toIndex) {
  const fields = content.fields.filter((field) => field.key !== key);
  fields.splice(
    toIndex,
    0,
    content.fields.find((field) => field.key === key),
  );
  return { ...content, fields };
}

/** Also removes the conditions and rate links that depend on the field. */
export function removeField(content, key) {
  return {
    ...content,
    fields: content.fields
      .filter((field) => field.key !== key)
      .map((field) => (field.show_when?.field_key === key ? { ...field, show_when: null } : field)),
    rate_links: content.rate_links.filter((link) => link.field_key !== key),
  };
}

/** Puts `link` at `index`, which may be the end of the list. Null removes the link there. */
export function setRateLink(content, index, link) {
  const links = [...content.rate_links];
  links[index] = link;
  return { ...content, rate_links: links.filter(Boolean) };
}
