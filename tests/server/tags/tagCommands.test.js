import { getTagId, listAttachedTags } from "@threadmark/domain";
import { sortBy } from "es-toolkit";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createDrawing, createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

let scenario;
let operative;
let sequenceNumber = 0;

beforeAll(async () => {
  scenario = await createScenario();
  operative = await scenario.addMember("operative");
});

const createCode = () => `TAG-${(sequenceNumber += 1)}`;
const readTag = (code, { company } = scenario) => readDocument("tags", getTagId(company.id, code));

function attachTag(member, code, pin, expectedPin = null, options) {
  const input = { code, kind: "qr", pin_id: pin.id, expected_pin_id: expectedPin?.id ?? null };
  return runCommandAs(member, "attachTag", input, options);
}

async function createTaggedPin(overrides) {
  const [code, pin] = [createCode(), await scenario.addPin(overrides)];
  await attachTag(scenario.admin, code, pin);
  return { code, pin };
}

async function listTagActions(pin) {
  const events = await listDocuments("auditEvents", { pin_id: pin.id, entity_collection: "tags" });
  return sortBy(events, ["sequence"]).map((event) => event.action);
}

async function listDrawingCodes({ drawing_id }) {
  return listAttachedTags(await listDocuments("tags", { drawing_id })).map(({ code }) => code);
}

describe("attachTag", () => {
  test("stores the normalised code in the pin's scope", async () => {
    const pin = await scenario.addPin();
    await attachTag(operative, " 7k4 m2q ", pin);
    expect(await readTag("7K4M2Q")).toMatchObject({
      code: "7K4M2Q",
      kind: "qr",
      pin_id: pin.id,
      drawing_id: pin.drawing_id,
    });
  });

  test("records one event when the same tag is attached twice", async () => {
    const { code, pin } = await createTaggedPin();
    await attachTag(operative, code, pin);
    expect(await listTagActions(pin)).toEqual(["tag.attached"]);
  });

  test("names the pin that already has the code, and leaves it there", async () => {
    const { code, pin } = await createTaggedPin({ asset_ref: "FD-77" });
    await expect(attachTag(operative, code, await scenario.addPin())).rejects.toMatchObject({
      code: "tag_in_use",
      details: { pin_id: pin.id, asset_ref: "FD-77" },
    });
    expect((await readTag(code)).pin_id).toBe(pin.id);
  });

  test("moves a tag from the expected pin, on both pins' chains", async () => {
    const { code, pin } = await createTaggedPin();
    const newPin = await scenario.addPin();
    await attachTag(operative, code, newPin, pin);
    expect((await readTag(code)).pin_id).toBe(newPin.id);
    expect(await listTagActions(pin)).toEqual(["tag.attached", "tag.moved"]);
    expect(await listTagActions(newPin)).toEqual(["tag.attached"]);
  });

  test("leaves a tombstone in the drawing that a tag moves out of", async () => {
    const { drawing_id } = await createDrawing(scenario.floor);
    const { code, pin } = await createTaggedPin({ drawing_id });
    await attachTag(scenario.admin, code, await scenario.addPin(), pin);
    expect(await listDocuments("tags", { drawing_id })).toMatchObject([{ code, pin_id: null }]);
  });

  test("keeps a tag that moves within its drawing in that drawing's list", async () => {
    const { code, pin } = await createTaggedPin();
    await attachTag(operative, code, await scenario.addPin(), pin);
    expect(await listDrawingCodes(pin)).toContain(code);
  });

  test("neither moves nor names a tag on a drawing that the caller cannot see", async () => {
    const hiddenDrawing = await createDrawing(scenario.floor);
    const { code, pin } = await createTaggedPin({ drawing_id: hiddenDrawing.id });
    const error = await attachTag(operative, code, await scenario.addPin(), pin).catch(
      (reason) => reason,
    );
    expect([error.code, error.details]).toEqual(["tag_restricted", {}]);
  });

  test("lets another company use the same code", async () => {
    const { code, pin } = await createTaggedPin();
    const otherScenario = await createScenario();
    await attachTag(otherScenario.admin, code, await otherScenario.addPin());
    expect((await readTag(code)).pin_id).toBe(pin.id);
  });

  test("refuses an archived pin", async () => {
    const pin = await scenario.addPin({ archived: true });
    await expect(attachTag(operative, createCode(), pin)).rejects.toMatchObject({
      code: "tag_pin_archived",
    });
  });
});

describe("detachTag", () => {
  test("frees the code and records it", async () => {
    const { code, pin } = await createTaggedPin();
    await runCommandAs(operative, "detachTag", { code, pin_id: pin.id });
    expect(await readTag(code)).toBeNull();
    expect(await listTagActions(pin)).toEqual(["tag.attached", "tag.detached"]);
  });

  test("leaves a tag that is now on another pin", async () => {
    const { code, pin } = await createTaggedPin();
    await runCommandAs(operative, "detachTag", { code, pin_id: (await scenario.addPin()).id });
    expect((await readTag(code)).pin_id).toBe(pin.id);
  });
});

describe("issuePinLabels", () => {
  const issueLabels = (pins) =>
    runCommandAs(operative, "issuePinLabels", { pin_ids: pins.map((pin) => pin.id) });

  test("reprints the code that a pin already has", async () => {
    const { code, pin } = await createTaggedPin();
    expect(await issueLabels([pin])).toEqual([{ pin_id: pin.id, code }]);
  });

  test("gives each pin its own code", async () => {
    const labels = await issueLabels([await scenario.addPin(), await scenario.addPin()]);
    expect(new Set(labels.map(({ code }) => code)).size).toBe(2);
  });

  test("attaches a new QR code to a pin that has only an NFC tag", async () => {
    const pin = await scenario.addPin();
    const input = { code: "04A31B225C6180", kind: "nfc", pin_id: pin.id, expected_pin_id: null };
    await runCommandAs(operative, "attachTag", input);
    const [label] = await issueLabels([pin]);
    expect(await readTag(label.code)).toMatchObject({ kind: "qr", pin_id: pin.id });
  });
});

describe.each([
  ["attachTag", (pin) => ({ code: "A-1", kind: "qr", pin_id: pin.id, expected_pin_id: null })],
  ["detachTag", (pin) => ({ code: "A-1", pin_id: pin.id })],
  ["issuePinLabels", (pin) => ({ pin_ids: [pin.id] })],
])("%s refuses", (name, buildInput) => {
  let pin;
  beforeAll(async () => {
    pin = await scenario.addPin();
  });

  async function createLapsedAdmin() {
    const { company, admin } = await createScenario();
    await writeDocument("companies", { id: company.id, subscription_status: "lapsed" });
    return admin;
  }

  test.each([
    ["a signed-out caller", "signed_out", () => null],
    ["another company's admin", "not_found", async () => (await createScenario()).admin],
    ["a guest", "permission_denied", () => scenario.addMember("guest")],
    [
      "an operative without the drawing",
      "permission_denied",
      () => scenario.addMember("operative", { drawing_ids: [] }),
    ],
    [
      "an operative who may not edit pins",
      "permission_denied",
      () => scenario.addMember("operative", { permissions: { can_edit_pins: false } }),
    ],
    [
      "another site's admin",
      "permission_denied",
      () => scenario.addMember("site_admin", { permissions: { site_ids: [] } }),
    ],
    ["a lapsed company", "subscription_lapsed", createLapsedAdmin],
  ])("%s", async (_, code, createCaller) => {
    await expect(runCommandAs(await createCaller(), name, buildInput(pin))).rejects.toMatchObject({
      code,
    });
  });
});
