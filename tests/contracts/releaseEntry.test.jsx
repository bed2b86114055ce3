import { cleanupAsync, render, screen } from "@testing-library/react-native";
import "@threadmark/mobile/index.js";
import { isPlainObject, omit } from "es-toolkit";
import { registerRootComponent } from "expo";
import { createTestDevice } from "../support/createTestDevice.js";

// The release's entry point and the real libraries' JavaScript, over mocks of their native modules.
// Every other phone test runs on the test device.

jest.mock("expo-constants", () => {
  const { getApiSettings } = require("@threadmark/dev/getApiSettings.js");
  const { getTestPorts } = require("@threadmark/dev/runner/backendSettings.js");
  const actual = jest.requireActual("expo-constants");
  const extra = { firebase: getApiSettings(getTestPorts()), desktopUrl: "https://reports.example" };
  const expoConfig = { version: "1.0.0", extra };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
// jest-expo has no native mock for these.
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-notifications", () => ({ setNotificationHandler() {} }));
jest.mock("expo-video", () => ({}));
jest.mock("react-native-nfc-manager", () => ({ NfcAdapter: {}, NfcTech: {} }));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

const [[Root]] = registerRootComponent.mock.calls;
const { services } = Root().props;

afterAll(async () => {
  await cleanupAsync();
  await services.api.close();
});

test("the release opens on Sign in", async () => {
  render(<Root />);

  expect(await screen.findByLabelText("E-mail", {}, { timeout: 30_000 })).toBeOnTheScreen();
});

test("the release has every service function that the test device has", () => {
  const missingNames = Object.entries(
    omit(createTestDevice(), ["controls", "reminderControls"]),
  ).flatMap(([name, service]) => {
    if (!isPlainObject(service)) return services[name] ? [] : [name];
    return Object.keys(service)
      .filter((key) => typeof services[name]?.[key] !== typeof service[key])
      .map((key) => `${name}.${key}`);
  });

  expect(missingNames).toEqual([]);
});
