import { kebabCase } from "es-toolkit";

/** The palette of the pages, the charts and the PDF. Style sheets read it as `var(--kebab-case)`. */
export const COLORS = {
  primary: "#2563EB",
  primaryText: "#1D4ED8",
  primaryTint: "#EFF6FF",
  primarySoft: "#93C5FD",
  success: "#15803D",
  successText: "#166534",
  successTint: "#E8F5E9",
  danger: "#DC2626",
  dangerText: "#C62828",
  dangerTint: "#FFEBEE",
  warning: "#B45309",
  warningText: "#92400E",
  warningTint: "#FEF3C7",
  neutral: "#64748B",
  neutralText: "#374151",
  neutralTint: "#F1F5F9",
  navy: "#0F1729",
  navyRaised: "#1E2B4D",
  navyText: "#CBD5E1",
  gold: "#FBBF24",
  page: "#F8FAFC",
  card: "#FFFFFF",
  border: "#E5E7EB",
  inputBorder: "#8591A3",
  text: "#111827",
  secondaryText: "#4B5563",
};

export const STATUS_TONES = {
  not_inspected: "primary",
  compliant: "success",
  defect: "danger",
  remedial_done: "warning",
};

export const OUTCOME_TONES = {
  pass: "success",
  fail: "danger",
  remedial: "warning",
  no_access: "neutral",
};

/** In the order of `listStatusShares`. */
export const STATUS_SHARE_COLORS = [
  COLORS.success,
  COLORS.neutral,
  COLORS.warning,
  COLORS.danger,
  COLORS.primarySoft,
];

export function applyColorVariables(element) {
  for (const [name, color] of Object.entries(COLORS)) {
    element.style.setProperty(`--${kebabCase(name)}`, color);
  }
}
