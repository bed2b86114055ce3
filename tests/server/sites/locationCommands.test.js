import { applyPinCreation } from "@threadmark/functions/src/pins/applyPinCreation.js";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

const SITE_DETAILS = { name: "Depot", address: "" };

function archiveLocation(member, collection, { id }, archived = true) {
  return runCommandAs(member, "setLocationArchived", { collection, id, archived });
}

async function createScenarioWithPin() {
  const scenario = await createScenario();
  await applyPinCreation((await scenario.addPin()).id);
  return scenario;
}

test("a site that a site admin creates joins their sites", async () => {
  const siteAdmin = await (await createScenario()).addMember("site_admin");

  const { id } = await runCommandAs(siteAdmin, "createSite", SITE_DETAILS);

  expect((await readDocument("memberships", siteAdmin.id)).permissions.site_ids).toContain(id);
});

test("a repeated request creates one site", async () => {
  const { admin, company } = await createScenario();

  await runCommandAs(admin, "createSite", SITE_DETAILS, { requestId: "same" });
  await runCommandAs(admin, "createSite", SITE_DETAILS, { requestId: "same" });

  expect(await listDocuments("sites", { company_id: company.id, name: "Depot" })).toHaveLength(1);
});

test("a name that is in use under the same parent is refused", async () => {
  const { admin, site, building } = await createScenario();

  const result = runCommandAs(admin, "createBuilding", { site_id: site.id, name: building.name });

  await expect(result).rejects.toMatchObject({ code: "name_in_use" });
});

test("an edit records who changed what", async () => {
  const { admin, building } = await createScenario();

  await runCommandAs(admin, "updateLocation", {
    collection: "buildings",
    id: building.id,
    details: { name: "Ash House" },
  });

  expect(await listDocuments("auditEvents", { entity_id: building.id })).toMatchObject([
    {
      action: "building.updated",
      actor_name: "Priya Shah",
      before: { name: "Alder House" },
      after: { name: "Ash House" },
    },
  ]);
});

test("archiving a floor takes its pins out of the site's figures", async () => {
  const { admin, site, floor } = await createScenarioWithPin();

  await archiveLocation(admin, "floors", floor);

  expect((await readDocument("pinSummaries", site.id)).counts).toEqual({});
});

test("restoring a floor brings its pins back into the site's figures", async () => {
  const { admin, site, floor } = await createScenarioWithPin();
  await archiveLocation(admin, "floors", floor);

  await archiveLocation(admin, "floors", floor, false);

  expect((await readDocument("pinSummaries", site.id)).counts).toEqual({
    not_inspected: { none: 1 },
  });
});

test("restoring a building leaves its archived floor out of the figures", async () => {
  const { admin, site, building, floor } = await createScenarioWithPin();
  await archiveLocation(admin, "floors", floor);
  await archiveLocation(admin, "buildings", building);

  await archiveLocation(admin, "buildings", building, false);

  expect((await readDocument("pinSummaries", site.id)).counts).toEqual({});
});

describe.each([
  ["createSite", () => SITE_DETAILS],
  ["createBuilding", ({ site }) => ({ site_id: site.id, name: "Birch Court" })],
  ["createFloor", ({ building }) => ({ building_id: building.id, name: "Floor 5", level: 5 })],
  ["updateLocation", ({ site }) => ({ collection: "sites", id: site.id, details: SITE_DETAILS })],
  ["setLocationArchived", ({ site }) => ({ collection: "sites", id: site.id, archived: true })],
])("%s refuses", (name, getInput) => {
  async function getRefusalCode(getCaller) {
    const scenario = await createScenario();
    const options = { companyId: scenario.company.id };
    const error = await runCommandAs(
      await getCaller(scenario),
      name,
      getInput(scenario),
      options,
    ).catch((caught) => caught);
    return error?.code;
  }

  test.each([
    ["someone signed out", () => null, "signed_out"],
    ["another company's admin", async () => (await createScenario()).admin, "permission_denied"],
    ["a guest", (scenario) => scenario.addMember("guest"), "permission_denied"],
    ["an operative", (scenario) => scenario.addMember("operative"), "permission_denied"],
  ])("%s", async (_actor, getCaller, expectedCode) => {
    expect(await getRefusalCode(getCaller)).toBe(expectedCode);
  });

  test("the admin of a lapsed company", async () => {
    async function lapseCompany({ company, admin }) {
      await writeDocument("companies", { id: company.id, subscription_status: "lapsed" });
      return admin;
    }
    expect(await getRefusalCode(lapseCompany)).toBe("subscription_lapsed");
  });

  if (name !== "createSite") {
    test("a site admin of other sites", async () => {
      const addOutsider = (scenario) =>
        scenario.addMember("site_admin", { permissions: { site_ids: [] } });
      expect(await getRefusalCode(addOutsider)).toBe("permission_denied");
    });
  }
});
