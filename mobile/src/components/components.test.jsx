import { AppError } from "@threadmark/domain";
import {
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from "@testing-library/react-native";
import FormDialog from "./dialogs/FormDialog.jsx";
import SelectField from "./inputs/SelectField.jsx";
import TextField from "./inputs/TextField.jsx";
import Button from "./ui/Button.jsx";
import ListBody from "./ui/ListBody.jsx";
import ListRow from "./ui/ListRow.jsx";
import Screen from "./ui/Screen.jsx";
import ThemeProvider from "./ui/ThemeProvider.jsx";

function renderInScreen(element, screenProps) {
  render(
    <ThemeProvider>
      <Screen title="Sites" {...screenProps}>
        {element}
      </Screen>
    </ThemeProvider>,
  );
  return screen.findAllByText("Sites", { includeHiddenElements: true });
}

function renderList(list, rows = []) {
  const renderRow = (row) => <ListRow title={row.name} />;
  return renderInScreen(
    <ListBody list={list} rows={rows} renderRow={renderRow} empty={{ title: "No sites yet" }} />,
  );
}

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

test("a list that is not stored on an offline phone is not shown as empty", async () => {
  await renderList({ status: "unavailable" });
  expect(screen.getByText("Not on this phone yet")).toBeOnTheScreen();
  expect(screen.queryByText("No sites yet")).toBeNull();
});

test("Retry refreshes a list that failed", async () => {
  const refresh = jest.fn();
  await renderList({ status: "error", error: new AppError("timeout", "timed out"), refresh });
  pressButton("Retry");
  expect(refresh).toHaveBeenCalledTimes(1);
});

test("a list that failed keeps its stored rows beside the error", async () => {
  const error = new AppError("timeout", "timed out");
  await renderList({ status: "error", error }, [{ id: "1", name: "Riverside" }]);
  expect(screen.getByText("Riverside")).toBeOnTheScreen();
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
});

test("a loading button ignores a second press", async () => {
  const onPress = jest.fn();
  await renderInScreen(<Button label="Submit" loading onPress={onPress} />);
  pressButton("Submit");
  expect(onPress).not.toHaveBeenCalled();
});

test("an overflow menu item runs its action", async () => {
  const onPress = jest.fn();
  await renderInScreen(null, { menuItems: [false, { label: "Archive", onPress }] });
  pressButton("More options");
  pressButton("Archive");
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a dirty form dialog is dismissed only after Discard", async () => {
  const onDismiss = jest.fn();
  await renderInScreen(<FormDialog visible isDirty title="Add site" onDismiss={onDismiss} />);
  pressButton("Cancel");
  expect(onDismiss).not.toHaveBeenCalled();
  pressButton("Discard");
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("a screen is hidden from screen readers only while a sheet covers it", async () => {
  await renderInScreen(null, { menuItems: [{ label: "Archive", onPress: jest.fn() }] });
  const menuButton = screen.getByRole("button", { name: "More options" });
  pressButton("More options");
  expect(isHiddenFromAccessibility(menuButton)).toBe(true);
  pressButton("Close");
  expect(isHiddenFromAccessibility(menuButton)).toBe(false);
});

test("a dialog under another dialog is hidden from screen readers", async () => {
  await renderInScreen(<FormDialog visible isDirty title="Add site" />);
  pressButton("Cancel");
  expect(screen.getByRole("heading")).toHaveTextContent("Discard your changes?");
});

test("a text field shows its value when the parent rejects the typed text", async () => {
  await renderInScreen(<TextField label="Quantity" value="12" onChangeText={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText("Quantity"), "12x");
  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("12");
});

test("a long select field is narrowed by search", async () => {
  const options = Array.from({ length: 40 }, (_, index) => ({
    value: index,
    label: `Floor ${index}`,
  }));
  const onChange = jest.fn();
  await renderInScreen(<SelectField label="Floor" options={options} onChange={onChange} />);
  pressButton("Floor");
  fireEvent.changeText(screen.getByLabelText("Search"), "37");
  fireEvent.press(screen.getByRole("radio"));
  expect(onChange).toHaveBeenCalledWith(37, options[37]);
});
