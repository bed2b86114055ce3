import AppText from "../ui/AppText.jsx";

export default function FieldLabel({ label, required = false, variant = "label" }) {
  return (
    <AppText variant={variant} aria-label={required ? `${label}, required` : undefined}>
      {required ? `${label} *` : label}
    </AppText>
  );
}
