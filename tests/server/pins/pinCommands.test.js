import { sortBy } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { getInstantInDays } from "../../support/documentBuilders.js";
import { listDocuments, readDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

let scenario;
let operative;

beforeAll(async () => {
  scenario = await createScenario();
  operative = await scenario.addMember("operative");
});

async function listPinEvents(pin) {
  return sortBy(await listDocuments("auditEvents", { pin_id: pin.id }), ["sequence"]);
}

describe("movePin", () => {
  test("moves a colleague's pin and records both positions", async () => {
    const pin = await scenario.addPin({ x: 0.5, y: 0.5 });
    await runCommandAs(operative, "movePin", { pin_id: pin.id, x: 0.25, y: 0.75 });
    expect(await readDocument("pins", pin.id)).toMatchObject({ x: 0.25, y: 0.75 });
    expect((await listPinEvents(pin)).at(-1)).toMatchObject({
      action: "pin.moved",
      actor_id: operative.user_id,
      before: { x: 0.5, y: 0.5 },
      after: { x: 0.25, y: 0.75 },
    });
  });

  test("a replayed request does not undo a later move", async () => {
    const pin = await scenario.addPin();
    const options = { requestId: randomUUID() };
    await runCommandAs(operative, "movePin", { pin_id: pin.id, x: 0.1, y: 0.1 }, options);
    await runCommandAs(scenario.admin, "movePin", { pin_id: pin.id, x: 0.9, y: 0.9 });
    await runCommandAs(operative, "movePin", { pin_id: pin.id, x: 0.1, y: 0.1 }, options);
    expect(await readDocument("pins", pin.id)).toMatchObject({ x: 0.9, y: 0.9 });
  });

  test("refuses a position outside the plan", async () => {
    const pin = await scenario.addPin();
    await expect(
      runCommandAs(operative, "movePin", { pin_id: pin.id, x: 1.01, y: 0.5 }),
    ).rejects.toMatchObject({ code: "invalid_input" });
  });

  test("works on an expired drawing", async () => {
    const { admin, addPin } = await createScenario({
      drawing: { expires_at: getInstantInDays(-10) },
    });
    const pin = await addPin();
    await runCommandAs(admin, "movePin", { pin_id: pin.id, x: 0.1, y: 0.2 });
    expect(await readDocument("pins", pin.id)).toMatchObject({ x: 0.1, y: 0.2 });
  });
});

describe("updatePin", () => {
  test("changes only the fields that it is given", async () => {
    const pin = await scenario.addPin({ description: "Flat 13 entrance" });
    await runCommandAs(operative, "updatePin", { pin_id: pin.id, asset_ref: " FD-499 " });
    expect(await readDocument("pins", pin.id)).toMatchObject({
      asset_ref: "FD-499",
      description: "Flat 13 entrance",
    });
  });

  test("cannot set the status", async () => {
    const pin = await scenario.addPin();
    await runCommandAs(operative, "updatePin", {
      pin_id: pin.id,
      description: "Lobby",
      status: "compliant",
    });
    expect((await readDocument("pins", pin.id)).status).toBe("not_inspected");
  });

  test("records no event when nothing differs", async () => {
    const pin = await scenario.addPin();
    await runCommandAs(operative, "updatePin", { pin_id: pin.id, asset_ref: pin.asset_ref });
    expect((await listPinEvents(pin)).map((event) => event.action)).not.toContain("pin.updated");
  });

  test("refuses a blank reference", async () => {
    const pin = await scenario.addPin();
    await expect(
      runCommandAs(operative, "updatePin", { pin_id: pin.id, asset_ref: "  " }),
    ).rejects.toMatchObject({ code: "invalid_input" });
  });
});

describe("setPinArchived", () => {
  test("takes the pin out of the drawing's totals until it is restored", async () => {
    const { admin, drawing, addPin } = await createScenario();
    const pin = await addPin();
    const readPinCount = async () =>
      (await readDocument("pinSummaries", drawing.id)).counts.not_inspected?.none ?? 0;

    await runCommandAs(admin, "setPinArchived", { pin_id: pin.id, archived: true });
    expect(await readPinCount()).toBe(0);
    await runCommandAs(admin, "setPinArchived", { pin_id: pin.id, archived: false });
    expect(await readPinCount()).toBe(1);
  });

  test("extends the pin's audit chain", async () => {
    const pin = await scenario.addPin();
    await runCommandAs(operative, "setPinArchived", { pin_id: pin.id, archived: true });
    await runCommandAs(operative, "setPinArchived", { pin_id: pin.id, archived: false });
    expect((await listPinEvents(pin)).map((event) => event.action)).toEqual([
      "pin.created",
      "pin.archived",
      "pin.restored",
    ]);
  });
});

describe("refusals", () => {
  const COMMANDS = [
    ["movePin", { x: 0.1, y: 0.1 }],
    ["updatePin", { asset_ref: "FD-499" }],
    ["setPinArchived", { archived: true }],
  ];
  let pin;
  beforeAll(async () => {
    pin = await scenario.addPin();
  });

  const withMember = (role, overrides) => async () => [
    await scenario.addMember(role, overrides),
    pin,
  ];
  const withScenario = (options) => async () => {
    const { admin, addPin } = await createScenario(options);
    return [admin, await addPin()];
  };

  test.each([
    ["a signed-out caller", "signed_out", async () => [null, pin]],
    ["another company's admin", "not_found", async () => [(await createScenario()).admin, pin]],
    ["a guest", "permission_denied", withMember("guest")],
    [
      "an operative without the drawing",
      "permission_denied",
      withMember("operative", { drawing_ids: [] }),
    ],
    [
      "an operative who may not edit pins",
      "permission_denied",
      withMember("operative", { permissions: { can_edit_pins: false } }),
    ],
    [
      "an admin of another site",
      "permission_denied",
      withMember("site_admin", { permissions: { site_ids: [] } }),
    ],
    [
      "a lapsed company",
      "subscription_lapsed",
      withScenario({ company: { subscription_status: "lapsed" } }),
    ],
    ["an archived drawing", "parent_archived", withScenario({ drawing: { archived: true } })],
  ])("every pin command refuses %s with %s", async (_description, code, createRequest) => {
    const [member, targetPin] = await createRequest();
    for (const [name, input] of COMMANDS) {
      await expect(
        runCommandAs(member, name, { pin_id: targetPin.id, ...input }),
      ).rejects.toMatchObject({ code });
    }
  });
});
