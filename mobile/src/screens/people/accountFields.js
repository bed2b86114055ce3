/** TextField's props for the fields of an account, by name. */
export const ACCOUNT_FIELD_PROPS = {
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
