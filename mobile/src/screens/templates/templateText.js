import { FIELD_TYPE_LABELS, formatCount } from "@threadmark/domain";
import { FREQUENCY_DAYS } from "@threadmark/domain/templates/starters/fieldBuilders.js";

export const FREQUENCY_OPTIONS = [
  { value: FREQUENCY_DAYS.weekly, label: "Weekly" },
  { value: FREQUENCY_DAYS.monthly, label: "Monthly" },
  { value: FREQUENCY_DAYS.quarterly, label: "Quarterly" },
  { value: FREQUENCY_DAYS.sixMonthly, label: "Six-monthly" },
  { value: FREQUENCY_DAYS.yearly, label: "Yearly" },
];

export const FIELD_TYPE_APPEARANCE = {
  check: { icon: "checkbox-marked-circle-outline", description: "A Fail suggests the outcome" },
  number: { icon: "numeric", description: "A reading or a count, with a unit and limits" },
  text: { icon: "text", description: "Notes, references and descriptions" },
  bool: { icon: "toggle-switch-outline", description: "A fact that is neither pass nor fail" },
  select: { icon: "format-list-bulleted", description: "One answer from your list" },
  date: { icon: "calendar-outline", description: "A day from the calendar" },
  photo: { icon: "camera-outline", description: "A named photo, such as Before or After" },
  signature: { icon: "draw", description: "Signed on the screen" },
  section: { icon: "format-title", description: "Groups the fields below it" },
};

export function formatFrequency(dayCount) {
  const option = FREQUENCY_OPTIONS.find(({ value }) => value === dayCount);
  return option?.label ?? `Every ${formatCount(dayCount, "day")}`;
}

export function formatFieldCount({ fields }) {
  return formatCount(fields.filter((field) => field.type !== "section").length, "field");
}

export function getFieldTitle(field) {
  return field.label.trim() || "Untitled field";
}

export function describeField(field) {
  const details = [
    FIELD_TYPE_LABELS[field.type],
    field.unit,
    field.required && "Required",
    field.show_when && "Conditional",
  ];
  return details.filter(Boolean).join(" · ");
}

export function describeLinkQuantity(link, fields) {
  const field = fields.find(({ key }) => key === link.field_key);
  return field ? `Quantity from "${getFieldTitle(field)}"` : `Quantity ${link.quantity}`;
}
