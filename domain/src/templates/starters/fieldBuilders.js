// Each interval is the shortest span of its calendar period, so a due date never falls late.
export const FREQUENCY_DAYS = {
  weekly: 7,
  monthly: 28,
  quarterly: 89,
  sixMonthly: 180,
  yearly: 365,
  fiveYearly: 1825,
};

export const OPTIONAL = { required: false };

const DEFAULT_SETTINGS = {
  required: true,
  help: "",
  options: [],
  unit: "",
  min: null,
  max: null,
  show_when: null,
};

function buildField(type, key, label, settings) {
  return { key, label, type, ...DEFAULT_SETTINGS, ...settings };
}

// A field is required unless its `settings` say otherwise.
export const buildCheck = (key, label, settings) => buildField("check", key, label, settings);
export const buildNumber = (key, label, settings) => buildField("number", key, label, settings);
export const buildText = (key, label, settings) => buildField("text", key, label, settings);
export const buildBool = (key, label, settings) => buildField("bool", key, label, settings);
export const buildDate = (key, label, settings) => buildField("date", key, label, settings);
export const buildPhoto = (key, label, settings) => buildField("photo", key, label, settings);

export function buildSelect(key, label, options, settings) {
  return buildField("select", key, label, { options, ...settings });
}

export function buildSection(key, label, settings) {
  return buildField("section", key, label, { ...OPTIONAL, ...settings });
}

export function buildSignature(label) {
  return buildField("signature", "signature", label);
}

export function buildNotes() {
  return buildText("notes", "Notes", OPTIONAL);
}

export function buildCondition(fieldKey, ...values) {
  return { show_when: { field_key: fieldKey, values } };
}
