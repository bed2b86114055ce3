import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Sets the DateTimeField named `label` to a calendar date or an "HH:mm" time. */
export async function pickDateTime(label, value) {
  fireEvent.press(await screen.findByRole("button", { name: label }));
  const date = new Date(value.includes(":") ? `2026-01-14T${value}` : `${value}T12:00`);
  fireEvent(await screen.findByTestId("date-time-picker"), "valueChange", {}, date);
  if (Platform.OS === "ios")
    fireEvent.press(screen.getAllByRole("button", { name: "Done" }).at(-1));
}
