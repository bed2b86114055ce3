import { randomUUID } from "node:crypto";
import { buildFloor, getInstantInDays } from "../../support/documentBuilders.js";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createDrawing, createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";
import { waitUntil } from "../../support/waitUntil.js";

const PLAN = {
  file_id: "2",
  plan_extension: "png",
  original_extension: "pdf",
  width_px: 4096,
  height_px: 2731,
  size_bytes: 900_000,
};

/** A scenario with a `target` drawing on level 5, and a valid input for each command. */
async function createDrawingScenario({ target: targetOverrides, ...options } = {}) {
  const scenario = await createScenario(options);
  const { building, floor, drawing, admin, company } = scenario;
  const upperFloor = await writeDocument("floors", buildFloor(building, { level: 5 }));
  const target = await createDrawing(upperFloor, targetOverrides);
  const inputs = {
    createDrawing: { drawing_id: randomUUID(), floor_id: floor.id, name: "Fire plan", plan: PLAN },
    replaceDrawingPlan: {
      drawing_id: drawing.id,
      expected_revision_number: 1,
      revision_note: "As built",
      plan: PLAN,
    },
    copyPins: {
      drawing_id: drawing.id,
      target_drawing_id: target.id,
      disciplines: ["fire_doors"],
      renumbers_references: true,
      copies_descriptions: false,
    },
  };
  const run = (name, { member = admin, input, now } = {}) =>
    runCommandAs(member, name, { ...inputs[name], ...input }, { companyId: company.id, now });
  return { ...scenario, target, run };
}

describe("createDrawing", () => {
  test("a site admin's new drawing lasts 30 days, under derived paths", async () => {
    const { run, addMember, company } = await createDrawingScenario();
    const member = await addMember("site_admin");

    const { id } = await run("createDrawing", { member, now: "2027-01-10T09:00:00.000Z" });

    expect(await readDocument("drawings", id)).toMatchObject({
      file_path: `${company.id}/drawings/${id}/plan-2.png`,
      original_path: `${company.id}/drawings/${id}/original-2.pdf`,
      uploaded_by: member.user_id,
      expires_at: "2027-02-09T09:00:00.000Z",
    });
  });

  test("it writes an empty summary and an audit event", async () => {
    const { run } = await createDrawingScenario();

    const { id } = await run("createDrawing");

    expect(await readDocument("pinSummaries", id)).toMatchObject({ level: "drawing", counts: {} });
    expect(await listDocuments("auditEvents", { entity_id: id })).toMatchObject([
      { action: "drawing.created" },
    ]);
  });

  test("a name that the floor already has is refused", async () => {
    const { run, drawing } = await createDrawingScenario();

    const result = run("createDrawing", { input: { name: drawing.name } });

    await expect(result).rejects.toMatchObject({ code: "name_in_use" });
  });

  test("a second request for one drawing id leaves the first drawing", async () => {
    const { run } = await createDrawingScenario();
    await run("createDrawing");

    const result = run("createDrawing", { input: { name: "Fire strategy" } });

    await expect(result).rejects.toMatchObject({ code: "already_uploaded" });
  });

  test("a floor of an archived building is refused", async () => {
    const { run } = await createDrawingScenario({ building: { archived: true } });

    await expect(run("createDrawing")).rejects.toMatchObject({ code: "parent_archived" });
  });
});

describe("replaceDrawingPlan", () => {
  test("it keeps the earlier revision and the expiry", async () => {
    const { run, drawing } = await createDrawingScenario();

    await run("replaceDrawingPlan");

    expect(await readDocument("drawings", drawing.id)).toMatchObject({
      revision_number: 2,
      width_px: 4096,
      expires_at: drawing.expires_at,
      earlier_revisions: [{ revision_number: 1, file_path: drawing.file_path, width_px: 1200 }],
    });
  });

  test("the second of two admins who replace one revision is refused", async () => {
    const { run } = await createDrawingScenario();
    await run("replaceDrawingPlan");

    await expect(run("replaceDrawingPlan")).rejects.toMatchObject({
      code: "drawing_revision_conflict",
    });
  });
});

describe("copyPins", () => {
  test("a copy keeps the position and none of the inspection state", async () => {
    const { run, addPin, target } = await createDrawingScenario();
    await addPin({ x: 0.2, y: 0.7, status: "defect", next_due: "2027-03-01" });

    await run("copyPins");

    expect(await listDocuments("pins", { drawing_id: target.id })).toMatchObject([
      {
        floor_id: target.floor_id,
        x: 0.2,
        y: 0.7,
        asset_ref: "FD-501",
        description: "",
        status: "not_inspected",
        next_due: null,
      },
    ]);
  });

  test("a copy is counted in the target's summary", async () => {
    const { run, addPin, target } = await createDrawingScenario();
    await addPin();

    await run("copyPins");

    const readCounts = async () => (await readDocument("pinSummaries", target.id)).counts;
    expect(await waitUntil(async () => (await readCounts()).not_inspected)).toEqual({ none: 1 });
  });

  test("copying again adds nothing", async () => {
    const { run, addPin } = await createDrawingScenario();
    await addPin();
    await run("copyPins");

    expect(await run("copyPins")).toEqual({ pin_count: 0 });
  });

  test("an expired target is refused", async () => {
    const { run } = await createDrawingScenario({ target: { expires_at: getInstantInDays(-1) } });

    await expect(run("copyPins")).rejects.toMatchObject({ code: "drawing_expired" });
  });

  test("another company's drawing is refused as a target", async () => {
    const { run } = await createDrawingScenario();
    const { drawing } = await createScenario();

    const result = run("copyPins", { input: { target_drawing_id: drawing.id } });

    await expect(result).rejects.toMatchObject({ code: "not_found" });
  });
});

describe("access", () => {
  let scenario;
  let lapsedScenario;

  beforeAll(async () => {
    scenario = await createDrawingScenario();
    lapsedScenario = await createDrawingScenario({ company: { subscription_status: "lapsed" } });
  });

  describe.each(["createDrawing", "replaceDrawingPlan", "copyPins"])("%s", (name) => {
    test.each([
      ["a signed-out caller", "signed_out", () => null],
      ["another company's admin", "permission_denied", () => lapsedScenario.admin],
      ["an operative", "permission_denied", () => scenario.addMember("operative")],
      ["a guest", "permission_denied", () => scenario.addMember("guest")],
      [
        "another site's admin",
        "permission_denied",
        () => scenario.addMember("site_admin", { permissions: { site_ids: [] } }),
      ],
    ])("refuses %s", async (_description, code, getMember) => {
      await expect(scenario.run(name, { member: await getMember() })).rejects.toMatchObject({
        code,
      });
    });

    test("refuses a lapsed company", async () => {
      await expect(lapsedScenario.run(name)).rejects.toMatchObject({ code: "subscription_lapsed" });
    });
  });
});
