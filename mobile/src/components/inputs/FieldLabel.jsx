import AppText from "../ui/AppText.jsx";

const NO_BREAK_SPACE = "\u00a0";

export default function FieldLabel({ label, required = false, variant = "label" }) {
  return (
    <AppText variant={variant} aria-label={required ? `${label}, required` : undefined}>
      {required ? `${label}${NO_BREAK_SPACE}*` : label}
    </AppText>
  );
}
