import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";

const EMAIL_RULES = {
  required: "Enter your e-mail",
  pattern: { value: /^\s*\S+@\S+\s*$/, message: "Enter a whole e-mail address" },
};

export default function EmailField(fieldProps) {
  return (
    <ControlledTextField
      name="email"
      label="E-mail"
      rules={EMAIL_RULES}
      placeholder="name@company.example"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
