import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";

const FIELD_PROPS = {
  display_name: {
    label: "Your name",
    help: "It appears on the records that you make.",
    autoCapitalize: "words",
    autoComplete: "name",
  },
  current_password: { label: "Your password", password: true, autoComplete: "current-password" },
  new_password: {
    label: "New password",
    help: "8 characters or more.",
    password: true,
    autoComplete: "new-password",
  },
};

/** A text field for each key of `schema`. */
export default function AccountFields({ control, schema }) {
  return Object.keys(schema.shape).map((name) => (
    <ControlledTextField key={name} control={control} name={name} {...FIELD_PROPS[name]} />
  ));
}
