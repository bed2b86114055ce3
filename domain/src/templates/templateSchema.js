import Decimal from "decimal.js";
import { uniq } from "es-toolkit";
import { z } from "zod";
import { DISCIPLINES } from "../vocabulary/labels.js";
import { FIELD_TYPES, listFieldChoices, TEMPLATE_LIMITS } from "./fieldTypes.js";
import { isDecimalString } from "./parseDecimalInput.js";

const FREQUENCY_MESSAGE = `Enter a whole number of days from 1 to ${TEMPLATE_LIMITS.frequency_days}`;

function buildTextSchema(maxLength) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

// A key names a property of `answers`, so it may not be one that every object has.
const fieldKeySchema = z.string().regex(/^(?!constructor$|prototype$)[a-z][a-z0-9_]{0,39}$/);
const limitSchema = z.string().refine(isDecimalString, "Enter a number").nullable().default(null);

function addIssue(context, path, message) {
  context.addIssue({ code: "custom", path, message });
}

function checkFieldSettings(field, context) {
  if (field.type === "select" && field.options.length < 2) {
    addIssue(context, ["options"], "Add at least two choices");
  }
  if (uniq(field.options).length < field.options.length) {
    addIssue(context, ["options"], "Each choice must be different");
  }
  if ([field.min, field.max].every(isDecimalString) && new Decimal(field.min).gt(field.max)) {
    addIssue(context, ["max"], "The upper limit must not be below the lower limit");
  }
}

/** `show_when` shows the field only while an earlier field's answer is one of `values`. */
const fieldSchema = z
  .object({
    key: fieldKeySchema,
    label: buildTextSchema(TEMPLATE_LIMITS.label_length).min(1, "Enter a label"),
    type: z.enum(FIELD_TYPES),
    required: z.boolean().default(false),
    help: buildTextSchema(TEMPLATE_LIMITS.help_length).default(""),
    options: z
      .array(buildTextSchema(TEMPLATE_LIMITS.option_length).min(1, "A choice cannot be blank"))
      .max(TEMPLATE_LIMITS.option_count, `Use ${TEMPLATE_LIMITS.option_count} choices or fewer`)
      .default([]),
    unit: buildTextSchema(TEMPLATE_LIMITS.unit_length).default(""),
    min: limitSchema,
    max: limitSchema,
    show_when: z
      .object({
        field_key: fieldKeySchema,
        values: z.array(z.union([z.string(), z.boolean()])).min(1, "Choose an answer"),
      })
      .nullable()
      .default(null),
  })
  .superRefine(checkFieldSettings);

const rateLinkSchema = z
  .object({
    rate_code: z.string().trim().min(1).max(100),
    quantity: z
      .string()
      .refine(
        (quantity) => /^\d+(\.\d\d?)?$/.test(quantity) && quantity > 0 && quantity <= 99_999,
        "Enter a quantity over 0 and up to 99,999, with 2 decimal places at most",
      )
      .nullable()
      .default(null),
    field_key: fieldKeySchema.nullable().default(null),
  })
  .refine(
    (link) => (link.quantity === null) !== (link.field_key === null),
    "Give a linked rate either a fixed quantity or a number field",
  );

function isConditionSatisfiable({ field_key, values }, earlierFields) {
  const controllingField = earlierFields.get(field_key);
  if (!controllingField) return false;
  const offeredValues = listFieldChoices(controllingField).map((choice) => choice.value);
  return values.every((value) => offeredValues.includes(value));
}

function checkFieldReferences({ fields, rate_links }, context) {
  const earlierFields = new Map();
  fields.forEach((field, index) => {
    if (earlierFields.has(field.key)) {
      addIssue(context, ["fields", index, "key"], `"${field.label}" is in the template twice`);
    }
    if (field.show_when && !isConditionSatisfiable(field.show_when, earlierFields)) {
      const message = `"${field.label}" depends on an answer that no field above it offers`;
      addIssue(context, ["fields", index, "show_when"], message);
    }
    earlierFields.set(field.key, field);
  });
  rate_links.forEach((link, index) => {
    if (link.field_key && earlierFields.get(link.field_key)?.type !== "number") {
      const message = `The quantity for rate ${link.rate_code} must come from a number field`;
      addIssue(context, ["rate_links", index, "field_key"], message);
    }
  });
}

const fieldsSchema = z
  .array(fieldSchema)
  .max(TEMPLATE_LIMITS.field_count, `Use ${TEMPLATE_LIMITS.field_count} fields or fewer`)
  .refine((fields) => fields.some((field) => field.type !== "section"), "Add at least one field")
  .refine(
    (fields) =>
      fields.filter((field) => field.type === "signature").length <=
      TEMPLATE_LIMITS.signature_field_count,
    `Use ${TEMPLATE_LIMITS.signature_field_count} signatures or fewer`,
  )
  .refine(
    (fields) =>
      fields.filter((field) => field.type === "photo" && field.required).length <=
      TEMPLATE_LIMITS.required_photo_field_count,
    `Require ${TEMPLATE_LIMITS.required_photo_field_count} photos or fewer`,
  );

/** The part of a template that an admin writes. */
export const templateSchema = z
  .object({
    name: buildTextSchema(TEMPLATE_LIMITS.name_length).min(1, "Enter a name"),
    discipline: z.enum(DISCIPLINES, "Choose a discipline"),
    frequency_days: z
      .int(FREQUENCY_MESSAGE)
      .min(1, FREQUENCY_MESSAGE)
      .max(TEMPLATE_LIMITS.frequency_days, FREQUENCY_MESSAGE),
    fields: fieldsSchema,
    allow_all_checks_pass: z.boolean().default(true),
    rate_links: z
      .array(rateLinkSchema)
      .max(
        TEMPLATE_LIMITS.rate_link_count,
        `Link ${TEMPLATE_LIMITS.rate_link_count} rates or fewer`,
      )
      .default([]),
    source: buildTextSchema(TEMPLATE_LIMITS.source_length).default(""),
  })
  .superRefine(checkFieldReferences);
