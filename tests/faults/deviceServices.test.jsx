import DateTimeField from "@threadmark/mobile/src/components/inputs/DateTimeField.jsx";
import { DateTimePickerContext } from "@threadmark/mobile/src/components/inputs/DateTimePickerContext.js";
import ThemeProvider from "@threadmark/mobile/src/components/ui/ThemeProvider.jsx";
import { createDeviceServices } from "@threadmark/mobile/src/services/createDeviceServices.js";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";
import { createTestDevice } from "../support/createTestDevice.js";
import { pickDateTime } from "../support/pickDateTime.js";

// The native halves of these libraries cannot load in Jest.
jest.mock("react-native-nfc-manager", () => ({
  __esModule: true,
  ...require("@threadmark/dev/standIns/createNfcStandIn.js").createNfcStandIn().library,
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-video", () => ({}));
jest.mock("expo-crypto/build/ExpoCrypto", () => ({ randomUUID: () => "native-uuid" }));

beforeEach(() => jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true));
afterEach(() => jest.restoreAllMocks());

describe("the phone's services", () => {
  test("create an id natively, without the global crypto that Hermes lacks", () => {
    const descriptor = Object.getOwnPropertyDescriptor(globalThis, "crypto");
    delete globalThis.crypto;
    try {
      expect(createDeviceServices().createId()).toBe("native-uuid");
    } finally {
      Object.defineProperty(globalThis, "crypto", descriptor);
    }
  });

  test("remove an earlier launch's camera files, and keep the stored photos", () => {
    const [cachedFile, storedFile] = [Paths.cache, Paths.document].map((parent) => {
      new Directory(parent, "Camera").create();
      const file = new File(parent, "Camera", "photo.jpg");
      file.create();
      return file;
    });
    createDeviceServices();
    expect([cachedFile.exists, storedFile.exists]).toEqual([false, true]);
  });

  test("each have a counterpart on the test device, with the same methods", () => {
    const { storage, CameraView, VideoPlayer, DateTimePicker, ...services } =
      createDeviceServices();
    const testDevice = createTestDevice();
    const listMethods = (source) =>
      Object.keys(services).map((name) => [name, Object.keys(source[name]).sort()]);
    expect(listMethods(testDevice)).toEqual(listMethods(services));
  });
});

describe.each(["ios", "android"])("the date and time field on %s", (platform) => {
  function renderField(props) {
    jest.replaceProperty(Platform, "OS", platform);
    const onChange = jest.fn();
    render(
      <DateTimePickerContext value={createTestDevice().DateTimePicker}>
        <ThemeProvider>
          <DateTimeField label="When" onChange={onChange} {...props} />
        </ThemeProvider>
      </DateTimePickerContext>,
    );
    return onChange;
  }

  test.each([
    ["date", "2027-03-28"],
    ["time", "01:30"],
  ])("gives back the chosen %s on a clock change", async (mode, value) => {
    const onChange = renderField({ mode, value: null });
    await pickDateTime("When", value);
    expect(onChange.mock.calls).toEqual([[value]]);
  });

  test("can be cleared", async () => {
    const onChange = renderField({ value: "2027-01-08", isClearable: true });
    fireEvent.press(await screen.findByText("8 Jan 2027"));
    const picker = await screen.findByTestId("date-time-picker");
    if (platform === "android") fireEvent(picker, "neutralButtonPress");
    else fireEvent.press(screen.getByText("Clear"));
    expect(onChange.mock.calls).toEqual([[null]]);
  });
});
