import { STARTER_TEMPLATES } from "@threadmark/domain";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createCompany, createMember, createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

const NEW_FIELDS = [{ key: "gap", label: "Gap", type: "number" }];

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

function buildNextVersion(changes) {
  return {
    template_family_id: scenario.template.template_family_id,
    expected_version: 1,
    template: { ...scenario.template, fields: NEW_FIELDS, ...changes },
  };
}

function publishNewTemplate(template) {
  const input = { template_family_id: null, expected_version: 0, template };
  return runCommandAs(scenario.admin, "publishTemplate", input);
}

function publishNextVersion(changes) {
  return runCommandAs(scenario.admin, "publishTemplate", buildNextVersion(changes));
}

function setArchived(archived) {
  const { template_family_id } = scenario.template;
  return runCommandAs(scenario.admin, "setTemplateArchived", { template_family_id, archived });
}

describe("publishTemplate", () => {
  test("starts a new family at version 1", async () => {
    const { template_id } = await publishNewTemplate(STARTER_TEMPLATES.at(-1));
    expect(await readDocument("templates", template_id)).toMatchObject({
      template_family_id: template_id,
      version: 1,
      is_current: true,
      published_by_name: "Priya Shah",
    });
  });

  test("a new version leaves the earlier one's fields as they were", async () => {
    expect(await publishNextVersion()).toMatchObject({ version: 2 });
    expect(await readDocument("templates", scenario.template.id)).toMatchObject({
      fields: scenario.template.fields,
      is_current: false,
    });
  });

  test("of two admins publishing at once, one is told of the other's version", async () => {
    const results = await Promise.allSettled([publishNextVersion(), publishNextVersion()]);
    expect(results.map((result) => result.reason?.code ?? "published").sort()).toEqual([
      "published",
      "template_version_conflict",
    ]);
  });

  test("writes an audit event", async () => {
    const { template_id } = await publishNextVersion();
    expect(await listDocuments("auditEvents", { entity_id: template_id })).toMatchObject([
      { action: "template.published", before: { version: 1 }, after: { version: 2 } },
    ]);
  });

  test("refuses a template with no fields", async () => {
    await expect(publishNextVersion({ fields: [] })).rejects.toMatchObject({
      code: "invalid_input",
    });
  });

  test("refuses a name that its discipline already has", async () => {
    await expect(
      publishNewTemplate({ ...scenario.template, name: "routine DOOR check" }),
    ).rejects.toMatchObject({ code: "name_in_use" });
  });
});

describe("setTemplateArchived", () => {
  test("an archived template takes no new version", async () => {
    await setArchived(true);
    await expect(publishNextVersion()).rejects.toMatchObject({ code: "template_archived" });
  });

  test("a restored template takes a new version", async () => {
    await setArchived(true);
    await setArchived(false);
    expect(await publishNextVersion()).toMatchObject({ version: 2 });
  });

  test("refuses to restore a template whose name has been taken", async () => {
    await setArchived(true);
    await publishNewTemplate(scenario.template);
    await expect(setArchived(false)).rejects.toMatchObject({ code: "name_in_use" });
  });
});

describe.each(["publishTemplate", "setTemplateArchived"])("%s", (name) => {
  const runAs = (member) => runCommandAs(member, name, { ...buildNextVersion(), archived: true });

  test.each(["site_admin", "operative", "guest"])("refuses a %s", async (role) => {
    await expect(runAs(await scenario.addMember(role))).rejects.toMatchObject({
      code: "permission_denied",
    });
  });

  test("refuses a signed-out caller", async () => {
    await expect(runAs(null)).rejects.toMatchObject({ code: "signed_out" });
  });

  test("hides the template from another company's admin", async () => {
    const outsider = await createMember(await createCompany(), { role: "company_admin" });
    await expect(runAs(outsider)).rejects.toMatchObject({ code: "not_found" });
  });

  test("refuses a lapsed company", async () => {
    await writeDocument("companies", { id: scenario.company.id, subscription_status: "lapsed" });
    await expect(runAs(scenario.admin)).rejects.toMatchObject({ code: "subscription_lapsed" });
  });
});
