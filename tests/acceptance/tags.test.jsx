import { getTagId, LABEL_SHEETS } from "@threadmark/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { decodePrintedLabel } from "../support/decodePrintedLabel.js";
import { readDocument } from "../support/emulatorClient.js";
import { createDrawing, createScenario } from "../support/fixtures.js";
import { getPinParams } from "../support/historyFormActions.js";
import { storePlan } from "../support/planActions.js";
import { renderAppAs } from "../support/renderApp.jsx";
import { runCommandAs } from "../support/runCommandAs.js";
import { createTag, scanQrCode } from "../support/scanActions.js";
import { pressButton, pressText, typeInto } from "../support/screenActions.js";
import { waitUntil } from "../support/waitUntil.js";

const FIRST_LABEL_AREA = { ...LABEL_SHEETS.L7160, x: 7.2, y: 15.1 };

/** FD-401 has the tag TAG-1, and FD-402 has none. */
async function signInToTaggedDrawing(role = "operative") {
  const scenario = await createScenario();
  const [member, taggedPin, otherPin] = await Promise.all([
    scenario.addMember(role),
    scenario.addPin({ asset_ref: "FD-401" }),
    scenario.addPin({ asset_ref: "FD-402" }),
  ]);
  await createTag(taggedPin, "TAG-1");
  const phone = await renderAppAs(member);
  const readPinId = async (code) =>
    (await readDocument("tags", getTagId(scenario.company.id, code)))?.pin_id;
  return { scenario, phone, taggedPin, otherPin, readPinId };
}

async function openScanner(role) {
  const context = await signInToTaggedDrawing(role);
  await pressButton(/Scan tag/);
  return context;
}

async function expectPinDetail(assetRef) {
  expect(await screen.findByRole("heading", { name: assetRef })).toBeOnTheScreen();
}

async function downloadSite({ phone, scenario: { site, drawing } }) {
  await storePlan(drawing);
  phone.navigate("Site", { site_id: site.id });
  await pressButton("Download");
  await screen.findByText("Ready to work offline");
  phone.goBack();
}

describe("check 9", () => {
  test("scanning the QR code of an attached tag opens its pin", async () => {
    const { phone } = await openScanner();
    await scanQrCode(phone, "TAG-1");
    await expectPinDetail("FD-401");
  });

  test('scanning an unknown code offers "Attach to a pin", which attaches it', async () => {
    const { phone, otherPin, readPinId } = await openScanner();
    await scanQrCode(phone, "NEW-9");

    await pressButton("Attach to a pin");
    await pressText("FD-402");
    await pressButton("Attach tag");

    await expectPinDetail("FD-402");
    expect(await waitUntil(() => readPinId("NEW-9"))).toBe(otherPin.id);
  });
});

describe("scanning", () => {
  test("ten callbacks at once open the pin once, and scanning works after going back", async () => {
    const { phone } = await openScanner();
    await scanQrCode(phone, "https://labels.example/t/tag-1", 10);
    await expectPinDetail("FD-401");
    expect(phone.controls.hapticSignals).toEqual(["success"]);

    phone.goBack();
    await scanQrCode(phone, "NEW-9");

    expect(await screen.findByText("Unknown tag")).toBeOnTheScreen();
  });

  test("a guest is not offered to attach an unknown code", async () => {
    const { phone } = await openScanner("guest");
    await scanQrCode(phone, "NEW-9");
    await screen.findByText("Unknown tag");
    expect(screen.queryByText("Attach to a pin")).toBeNull();
  });

  test("a tag on a drawing that the user cannot see says so", async () => {
    const { phone, scenario } = await openScanner();
    const hiddenDrawing = await createDrawing(scenario.floor);
    await createTag(await scenario.addPin({ drawing_id: hiddenDrawing.id }), "HIDDEN-1");
    await scanQrCode(phone, "HIDDEN-1");
    expect(await screen.findByText("No access to this pin")).toBeOnTheScreen();
  });

  test("with the camera denied, the reason is shown and a typed code opens the pin", async () => {
    const { phone } = await signInToTaggedDrawing();
    phone.controls.setCameraPermission(false);
    await pressButton(/Scan tag/);
    await screen.findByText(/uses the camera to read the QR code/);

    await pressButton("Enter code");
    await typeInto("Label code", " tag - 1");
    await pressButton("Find pin");

    await expectPinDetail("FD-401");
  });
});

describe("NFC", () => {
  test("a read that the app's backgrounding ended does not spoil the next", async () => {
    const { phone, otherPin } = await openScanner();
    const { controls } = phone;
    await createTag(otherPin, "04A31B225C6180", "nfc");
    await pressButton("Read NFC");
    await waitUntil(controls.isNfcListening);
    act(() => controls.setForeground(false));
    await waitUntil(() => !controls.isNfcListening() && !screen.queryByText("Ready to read"));
    act(() => controls.setForeground(true));

    await pressButton("Read NFC");
    await waitUntil(controls.isNfcListening);
    controls.presentNfcTag({ id: "04A31B225C6180" });

    await expectPinDetail("FD-402");
  });

  test("leaving the screen closes the request", async () => {
    const { phone } = await openScanner();
    await pressButton("Read NFC");
    await waitUntil(phone.controls.isNfcListening);
    phone.goBack();
    expect(await waitUntil(() => !phone.controls.isNfcListening())).toBe(true);
  });

  test.each([
    ["off", /NFC is switched off/],
    ["denied", /needs NFC to read the tag/],
  ])("when %s, it says why and offers manual entry", async (availability, message) => {
    const { phone } = await signInToTaggedDrawing();
    phone.controls.setNfcAvailability(availability);
    await pressButton(/Scan tag/);
    await pressButton("Read NFC");
    await screen.findByText(message);
    await pressButton("Enter code instead");
    expect(await screen.findByLabelText("Label code")).toBeOnTheScreen();
  });
});

describe("attaching", () => {
  test("a code in use asks whether to move it", async () => {
    const { phone, otherPin, readPinId } = await signInToTaggedDrawing();
    phone.navigate("ScanTag", getPinParams(otherPin));
    await scanQrCode(phone, "TAG-1");
    await screen.findByText(/This tag is on FD-401/);

    await pressButton("Move tag");

    expect(await waitUntil(async () => (await readPinId("TAG-1")) === otherPin.id)).toBe(true);
  });

  test("a tag can be removed from its pin", async () => {
    const { phone, taggedPin, readPinId } = await signInToTaggedDrawing();
    phone.navigate("ScanTag", getPinParams(taggedPin));
    await pressButton("1 tag on this pin");
    await pressButton("Remove QR TAG-1");
    await pressButton("Remove tag");
    expect(await waitUntil(async () => (await readPinId("TAG-1")) === undefined)).toBe(true);
  });
});

describe("offline", () => {
  async function attachOffline(context, code) {
    await downloadSite(context);
    context.phone.goOffline();
    context.phone.navigate("ScanTag", getPinParams(context.otherPin));
    await scanQrCode(context.phone, code);
    await screen.findByText("Tag attached to FD-402");
  }

  test("a downloaded tag opens its pin after a restart", async () => {
    const { phone, scenario } = await signInToTaggedDrawing();
    await downloadSite({ phone, scenario });
    phone.goOffline();
    await phone.restart();
    await pressButton(/Scan tag/);
    await scanQrCode(phone, "TAG-1");
    await expectPinDetail("FD-401");
  });

  test("a code that is not downloaded is not called unknown", async () => {
    const { phone } = await openScanner();
    phone.goOffline();
    await scanQrCode(phone, "TAG-1");
    expect(await screen.findByText("Not in your downloaded data")).toBeOnTheScreen();
  });

  test("a tag that is still queued opens its pin", async () => {
    const context = await signInToTaggedDrawing();
    await attachOffline(context, "NEW-9");
    await pressButton(/Scan tag/);
    await scanQrCode(context.phone, "NEW-9");
    await expectPinDetail("FD-402");
  });

  test("a code that a colleague used meanwhile asks at sync whether to move it", async () => {
    const context = await signInToTaggedDrawing();
    await attachOffline(context, "NEW-9");
    await createTag(context.taggedPin, "NEW-9");

    context.phone.goOnline();
    await screen.findByText(/but it is already on FD-401/);
    await pressButton("Move to FD-402");

    expect(
      await waitUntil(async () => (await context.readPinId("NEW-9")) === context.otherPin.id),
    ).toBe(true);
  });
});

describe("labels", () => {
  const decodeFirstLabel = ({ controls }, uri) =>
    decodePrintedLabel(String(controls.readUri(uri)), FIRST_LABEL_AREA);

  test("a printed label decodes to a code that opens its pin", async () => {
    const { phone, otherPin } = await signInToTaggedDrawing();
    phone.navigate("PrintLabels", { site_id: otherPin.site_id, drawing_id: otherPin.drawing_id });
    await screen.findByText("2 labels on 1 sheet");
    fireEvent.press(screen.getByRole("switch", { name: "Only pins with no label yet" }));
    await pressButton("Print");
    const code = await decodeFirstLabel(
      phone,
      await waitUntil(() => phone.controls.printedUris[0]),
    );

    phone.navigate("ScanTag");
    await scanQrCode(phone, code);

    await expectPinDetail("FD-402");
  });

  test("one pin's label is a reprint of its code", async () => {
    const { phone, taggedPin } = await signInToTaggedDrawing();
    phone.navigate("PrintLabels", getPinParams(taggedPin));
    await screen.findByText("These are reprints, so labels already in place keep working.");

    await pressButton("Print");

    const uri = await waitUntil(() => phone.controls.printedUris[0]);
    expect(await decodeFirstLabel(phone, uri)).toBe("TAG-1");
  });

  test("a pin whose tag a colleague detaches needs a label again", async () => {
    const { phone, scenario, taggedPin } = await signInToTaggedDrawing();
    phone.navigate("PrintLabels", { site_id: taggedPin.site_id, drawing_id: taggedPin.drawing_id });
    await screen.findByText("2 labels on 1 sheet");
    fireEvent.press(screen.getByRole("switch", { name: "Only pins with no label yet" }));
    await screen.findByText("1 label on 1 sheet");

    await runCommandAs(scenario.admin, "detachTag", { code: "TAG-1", pin_id: taggedPin.id });

    expect(await screen.findByText("2 labels on 1 sheet")).toBeOnTheScreen();
  });

  test("a blank batch is shared offline, with new codes each time", async () => {
    const { phone } = await openScanner();
    phone.goOffline();
    await pressButton("Print labels");
    const codes = [];
    for (const index of [0, 1]) {
      await pressButton("Share PDF");
      const { uri } = await waitUntil(() => phone.controls.sharedFiles[index]);
      codes.push(await decodeFirstLabel(phone, uri));
    }
    expect(codes[0]).toMatch(/^\w{9}$/);
    expect(codes[1]).not.toBe(codes[0]);
  });
});
