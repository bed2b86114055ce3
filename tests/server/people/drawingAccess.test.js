import { MAX_DRAWINGS_PER_MEMBER } from "@threadmark/domain";
import { range } from "es-toolkit";
import { buildBuilding, buildDrawing, buildFloor } from "../../support/documentBuilders.js";
import { listDocuments, readDocument, writeDocuments } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

let scenario;
let siteAdmin;
let drawings;

beforeAll(async () => {
  scenario = await createScenario();
  const { site, building, floor, drawing } = scenario;
  siteAdmin = await scenario.addMember("site_admin", { display_name: "Tom Hale" });
  const addedDrawings = {
    sameFloor: buildDrawing(floor),
    sameBuilding: buildDrawing(buildFloor(building)),
    sameSite: buildDrawing(buildFloor(buildBuilding(site))),
    archived: buildDrawing(floor, { archived: true }),
  };
  await writeDocuments("drawings", Object.values(addedDrawings));
  drawings = { first: drawing, ...addedDrawings };
});

function addOperative(overrides) {
  return scenario.addMember("operative", { drawing_ids: [], ...overrides });
}

function changeAccess(name, member, scope, actor = siteAdmin) {
  const input = { user_id: member.user_id, site_id: scenario.site.id, ...scope };
  return runCommandAs(actor, name, input);
}

async function listGrantedKeys(member) {
  const { drawing_ids } = await readDocument("memberships", member.id);
  return Object.keys(drawings).filter((key) => drawing_ids.includes(drawings[key].id));
}

test.each([
  ["drawing_id", ["first"]],
  ["floor_id", ["first", "sameFloor"]],
  ["building_id", ["first", "sameFloor", "sameBuilding"]],
  ["site_id", ["first", "sameFloor", "sameBuilding", "sameSite"]],
])("a grant by %s covers the drawings in use there", async (field, expectedKeys) => {
  const operative = await addOperative();

  await changeAccess("grantDrawingAccess", operative, { [field]: drawings.first[field] });

  expect(await listGrantedKeys(operative)).toEqual(expectedKeys);
});

test("a repeated grant keeps the first granter", async () => {
  const operative = await addOperative();
  const scope = { drawing_id: drawings.first.id };

  await changeAccess("grantDrawingAccess", operative, scope);
  await changeAccess("grantDrawingAccess", operative, scope, scenario.admin);

  expect(await listDocuments("drawingAccess", { user_id: operative.user_id })).toMatchObject([
    { granted_by: siteAdmin.user_id, granted_by_name: "Tom Hale", granted_at: expect.any(String) },
  ]);
});

test("revoking a floor covers its archived drawings and no other floor", async () => {
  const operative = await addOperative({ drawing_ids: [drawings.archived.id] });
  await changeAccess("grantDrawingAccess", operative);

  await changeAccess("revokeDrawingAccess", operative, { floor_id: scenario.floor.id });

  expect(await listGrantedKeys(operative)).toEqual(["sameBuilding", "sameSite"]);
  expect(await listDocuments("drawingAccess", { user_id: operative.user_id })).toHaveLength(2);
});

test("a drawing of another site is not granted through the admin's own site", async () => {
  const elsewhere = buildDrawing(scenario.floor, { site_id: "another-site" });
  await writeDocuments("drawings", [elsewhere]);
  const operative = await addOperative();

  await changeAccess("grantDrawingAccess", operative, { drawing_id: elsewhere.id });

  expect((await readDocument("memberships", operative.id)).drawing_ids).toEqual([]);
});

test("a site admin cannot grant to an operative who is off the site", async () => {
  const operative = await addOperative({ permissions: { site_ids: [] } });

  const result = changeAccess("grantDrawingAccess", operative);

  await expect(result).rejects.toMatchObject({ code: "member_not_on_site" });
});

test("a company admin's grant adds the operative to the site", async () => {
  const operative = await addOperative({ permissions: { site_ids: [] } });

  await changeAccess("grantDrawingAccess", operative, {}, scenario.admin);

  const { permissions } = await readDocument("memberships", operative.id);
  expect(permissions.site_ids).toEqual([scenario.site.id]);
});

test("a guest takes no grants", async () => {
  const result = changeAccess("grantDrawingAccess", await scenario.addMember("guest"));

  await expect(result).rejects.toMatchObject({ code: "member_not_operative" });
});

test("a grant past the limit is refused", async () => {
  const operative = await addOperative({ drawing_ids: range(MAX_DRAWINGS_PER_MEMBER).map(String) });

  const result = changeAccess("grantDrawingAccess", operative);

  await expect(result).rejects.toMatchObject({ code: "too_many_drawing_grants" });
});
