import { fireEvent, screen } from "@testing-library/react-native";

// Each waits for its control, as a user would. `scope` is `screen` or the result of `within`.

export async function pressButton(name, scope = screen) {
  fireEvent.press(await scope.findByRole("button", { name, disabled: false }));
}

export async function pressText(text, scope = screen) {
  fireEvent.press(await scope.findByText(text));
}

export async function typeInto(label, text, scope = screen) {
  fireEvent.changeText(await scope.findByLabelText(label), text);
}
