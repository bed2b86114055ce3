import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Text } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { DateTimePickerContext } from "../inputs/DateTimePickerContext.js";
import ThemeProvider from "../ui/ThemeProvider.jsx";
import TemplateField from "./TemplateField.jsx";

const LABEL = "Question";
const LONG_OPTIONS = ["A", "B", "C", "D", "E", "F", "G"];

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));
const pressChoice = (choice) =>
  fireEvent.press(screen.getByRole("radio", { name: `${LABEL}: ${choice}` }));
const typeText = (text) => fireEvent.changeText(screen.getByLabelText(LABEL), text);
const queryChoice = (choice) =>
  screen.queryByRole("radio", { name: `${LABEL}: ${choice}`, checked: true });

function StatefulField({ initialValue, onChange, ...fieldProps }) {
  const [value, setValue] = useState(initialValue);
  function handleChange(nextValue) {
    setValue(nextValue);
    onChange(nextValue);
  }
  return <TemplateField value={value} onChange={handleChange} {...fieldProps} />;
}

/** Resolves with the `onChange` mock. */
async function renderField(settings, initialValue, fieldProps) {
  const onChange = jest.fn();
  const field = { key: "question", label: LABEL, ...settings };
  render(
    <GestureHandlerRootView>
      <DateTimePickerContext value={Text}>
        <ThemeProvider>
          <StatefulField {...{ field, initialValue, onChange }} {...fieldProps} />
        </ThemeProvider>
      </DateTimePickerContext>
    </GestureHandlerRootView>,
  );
  await screen.findByText(LABEL);
  return onChange;
}

function describeChoice(settings, [value, text], [nextValue, nextText]) {
  return {
    settings,
    value,
    text,
    nextValue,
    clearedValue: null,
    queryAnswer: () => queryChoice(text),
    change: () => pressChoice(nextText),
    clear: () => pressChoice(text),
  };
}

function describeTyped(settings, [value, text], nextValue) {
  return {
    settings,
    value,
    text,
    nextValue,
    clearedValue: "",
    queryAnswer: () => screen.queryByDisplayValue(value),
    change: () => typeText(nextValue),
    clear: () => typeText(""),
  };
}

function pickOption(option) {
  const picker = () => screen.UNSAFE_queryByProps({ prompt: LABEL });
  if (!picker()) pressButton(LABEL);
  fireEvent(picker(), "valueChange", option);
}

const FIELD_CASES = {
  text: describeTyped({ type: "text" }, ["Loose hinge", "Loose hinge"], "Bent hinge"),
  number: describeTyped({ type: "number", unit: "mm" }, ["0", "0 mm"], "3,5"),
  check: describeChoice({ type: "check" }, ["fail", "Fail"], ["na", "N/A"]),
  bool: describeChoice({ type: "bool" }, [false, "No"], [true, "Yes"]),
  "short select": describeChoice(
    { type: "select", options: ["FD30", "FD60"] },
    ["FD30", "FD30"],
    ["FD60", "FD60"],
  ),
  "long select": {
    settings: { type: "select", options: LONG_OPTIONS },
    value: "B",
    text: "B",
    nextValue: "G",
    clearedValue: null,
    queryAnswer: () =>
      screen.queryByText("B") ?? screen.UNSAFE_queryByProps({ selectedValue: "B" }),
    change: () => pickOption("G"),
    clear: () => pickOption(""),
  },
  date: {
    settings: { type: "date" },
    value: "2027-01-08",
    text: "8 Jan 2027",
    nextValue: "2027-03-28",
    clearedValue: null,
    queryAnswer: () => screen.queryByText("8 Jan 2027"),
    change() {
      pressButton(LABEL);
      fireEvent(screen.getByTestId("date-time-picker"), "valueChange", {}, new Date(2027, 2, 28));
      if (screen.queryByText("Done")) pressButton("Done");
    },
    clear() {
      pressButton(LABEL);
      if (screen.queryByText("Clear")) pressButton("Clear");
      else fireEvent(screen.getByTestId("date-time-picker"), "neutralButtonPress");
    },
  },
  signature: {
    settings: { type: "signature" },
    value: ["M1 1L9 9"],
    text: "Signed",
    nextValue: ["M10 20L10 20L600 0"],
    clearedValue: null,
    queryAnswer: () => screen.queryByRole("img", { name: LABEL }),
    change() {
      pressButton("Sign again");
      const events = [
        { x: 10, y: 20 },
        { x: 10, y: 20 },
        { x: 700, y: -5 },
      ];
      act(() => fireGestureHandler(getByGestureTestId("signature"), events));
      pressButton("Save signature");
    },
    clear: () => pressButton("Clear"),
  },
};

describe.each(Object.entries(FIELD_CASES))("a %s field", (_name, fieldCase) => {
  const { settings, value, queryAnswer } = fieldCase;

  test("starts empty", async () => {
    await renderField(settings);
    expect(queryAnswer()).toBeNull();
  });

  test("shows a prefilled answer", async () => {
    await renderField(settings, value);
    expect(queryAnswer()).not.toBeNull();
  });

  test("reports a change", async () => {
    const onChange = await renderField(settings, value);
    fieldCase.change();
    expect(onChange).toHaveBeenLastCalledWith(fieldCase.nextValue);
  });

  test("can be cleared", async () => {
    const onChange = await renderField(settings, value);
    fieldCase.clear();
    expect(onChange).toHaveBeenLastCalledWith(fieldCase.clearedValue);
  });

  test("shows its answer and no control when read-only", async () => {
    await renderField(settings, value, { readOnly: true });
    expect(screen.getByText(fieldCase.text)).toBeOnTheScreen();
    expect(screen.queryAllByRole(/button|radio/)).toEqual([]);
    expect(screen.queryByDisplayValue(/./)).toBeNull();
  });
});

describe("a photo field", () => {
  const renderPhotos = (field) => <Text>Photos of {field.key}</Text>;

  test("shows the screen's photos and its error", async () => {
    await renderField({ type: "photo" }, undefined, { renderPhotos, error: "Add a photo" });
    expect(screen.getByText("Photos of question")).toBeOnTheScreen();
    expect(screen.getByText("Add a photo")).toBeOnTheScreen();
  });

  test("counts its photos when read-only", async () => {
    await renderField({ type: "photo" }, ["a", "b"], { renderPhotos, readOnly: true });
    expect(screen.getByText("2 photos")).toBeOnTheScreen();
  });
});

describe("a number as it is typed", () => {
  const GAP = { type: "number", unit: "mm", min: "2", max: "4" };

  test("keeps a trailing comma", async () => {
    await renderField(GAP, "1");
    typeText("1,");
    expect(screen.getByDisplayValue("1,")).toBeOnTheScreen();
  });

  test("is flagged outside its limits", async () => {
    await renderField(GAP, "4,5");
    expect(screen.getByText("Above the 4 mm limit")).toBeOnTheScreen();
  });

  test("offers both readings of 1,234", async () => {
    const onChange = await renderField(GAP, "1,234");
    expect(screen.getByText("Do you mean 1234 or 1.234?")).toBeOnTheScreen();
    pressButton("1.234 mm");
    expect(onChange).toHaveBeenLastCalledWith("1.234");
  });

  test("can be made negative without a minus key", async () => {
    const onChange = await renderField(GAP, "3");
    pressButton(`Change the sign of ${LABEL}`);
    expect(onChange).toHaveBeenLastCalledWith("-3");
  });
});
